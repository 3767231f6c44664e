import { isInList } from '../conditions';
import type { Queryable } from '../database';
import { tombstones } from '../schema/sync';

/** Returns those of `ids` that have a tombstone. */
export async function selectPurgedIds(queryable: Queryable, ids: string[]): Promise<Set<string>> {
  const rows = await queryable
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(isInList(tombstones.id, ids));
  return new Set(rows.map((row) => row.id));
}
