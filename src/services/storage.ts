import { readLibraryTotals } from '../db/queries/totals';
import type { ServiceContext } from './context';

export interface StorageUsage {
  /** The originals on this device, those in the trash included. */
  usedByteCount: number;
  freeByteCount: number | null;
}

export async function getStorageUsage({
  database,
  platform,
}: ServiceContext): Promise<StorageUsage> {
  const { storedByteCount } = await readLibraryTotals(database.reader);
  return { usedByteCount: storedByteCount, freeByteCount: await platform.files.getFreeByteCount() };
}
