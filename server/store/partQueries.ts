import { and, eq, inArray } from 'drizzle-orm';

import type { Database } from './database';
import { fileDeletions, parts } from './schema';

export async function listPartNames(
  database: Database,
  accountId: string,
  recordId: string,
): Promise<string[]> {
  const rows = await database
    .select({ name: parts.name })
    .from(parts)
    .where(and(eq(parts.accountId, accountId), eq(parts.recordId, recordId)));
  return rows.map((row) => row.name);
}

/** Returns the byte count of the part that it replaced, or 0. */
export async function savePart(
  database: Database,
  part: typeof parts.$inferInsert,
): Promise<number> {
  const [replacedPart] = await database
    .delete(parts)
    .where(
      and(
        eq(parts.accountId, part.accountId),
        eq(parts.recordId, part.recordId),
        eq(parts.name, part.name),
      ),
    )
    .returning({ byteCount: parts.byteCount });
  await database.insert(parts).values(part);
  return replacedPart?.byteCount ?? 0;
}

/** Returns the total byte count of the deleted parts. */
export async function deleteParts(
  database: Database,
  accountId: string,
  recordIds: string[],
): Promise<number> {
  const deletedParts = await database
    .delete(parts)
    .where(and(eq(parts.accountId, accountId), inArray(parts.recordId, recordIds)))
    .returning({ byteCount: parts.byteCount });
  return deletedParts.reduce((total, part) => total + part.byteCount, 0);
}

export async function queueFileDeletions(database: Database, directories: string[]): Promise<void> {
  await database
    .insert(fileDeletions)
    .values(directories.map((directory) => ({ directory })))
    .onConflictDoNothing();
}
