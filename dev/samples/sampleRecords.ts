import { and, eq, isNull } from 'drizzle-orm';

import { patients } from '../../src/db/schema/library';
import { getTemporaryPath } from '../../src/models/filePaths';
import type { ServiceContext } from '../../src/services/context';

export async function findPatientId(
  context: ServiceContext,
  displayName: string,
): Promise<string | undefined> {
  const patient = await context.database.reader
    .select({ id: patients.id })
    .from(patients)
    .where(and(eq(patients.displayName, displayName), isNull(patients.deletedAt)))
    .get();
  return patient?.id;
}

/** Returns the path of the new file. */
export async function writeTemporaryJpeg(
  { platform }: ServiceContext,
  bytes: Uint8Array,
): Promise<string> {
  const path = getTemporaryPath(`${platform.crypto.createUuid()}.jpg`);
  await platform.files.writeBytes(path, bytes);
  return path;
}
