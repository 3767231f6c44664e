import type { Queryable } from '../database';
import { libraryTotals } from '../schema/device';

type LibraryTotals = typeof libraryTotals.$inferSelect;

export async function readLibraryTotals(queryable: Queryable): Promise<LibraryTotals> {
  const totals = await queryable.select().from(libraryTotals).get();
  if (!totals) throw new Error('library_totals has no row');
  return totals;
}
