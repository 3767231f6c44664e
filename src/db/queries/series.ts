import type { Series } from '../../models/series';
import type { Queryable } from '../database';
import { customSeries } from '../schema/library';

/** Returns the user's own series, oldest first. */
export function selectCustomSeries(queryable: Queryable): Promise<Series[]> {
  const { id, name, viewNames, createdAt } = customSeries;
  return queryable.select({ id, name, viewNames }).from(customSeries).orderBy(createdAt, id);
}
