import type { Queryable, Transaction } from '../../db/database';
import { readSettings } from '../../db/queries/settings';
import { readLibraryTotals } from '../../db/queries/totals';
import { AppError } from '../../models/errors';
import { FREE_ITEM_CAP, isEntitlementActive } from '../../models/subscription';
import type { ServiceContext } from '../context';

export interface Plan {
  isSubscribed: boolean;
  activeItemCount: number;
  /** How many more items fit; `Infinity` with the subscription. */
  remainingCapacity: number;
}

export async function readPlan(queryable: Queryable, now: number): Promise<Plan> {
  const { entitlement } = await readSettings(queryable);
  const { activeItemCount } = await readLibraryTotals(queryable);
  const isSubscribed = isEntitlementActive(entitlement, now);
  const remainingCapacity = isSubscribed ? Infinity : Math.max(FREE_ITEM_CAP - activeItemCount, 0);
  return { isSubscribed, activeItemCount, remainingCapacity };
}

export function getPlan({ database, platform }: ServiceContext): Promise<Plan> {
  return readPlan(database.reader, platform.clock.getTime());
}

/** Call it in the transaction that adds the items, so that two saves cannot share the last slot. */
export async function assertCapacity(transaction: Transaction, itemCount: number): Promise<void> {
  const { remainingCapacity } = await readPlan(transaction, transaction.now);
  if (itemCount > remainingCapacity) {
    throw new AppError(
      'free-cap-reached',
      `itemCount ${itemCount} exceeds remainingCapacity ${remainingCapacity}`,
    );
  }
}

/** Changing one record is always free; changing several at once needs the subscription. */
export async function assertBatchAllowed(
  transaction: Transaction,
  recordCount: number,
): Promise<void> {
  if (recordCount > 1 && !(await readPlan(transaction, transaction.now)).isSubscribed) {
    throw new AppError('subscription-required', `recordCount ${recordCount} needs a subscription`);
  }
}
