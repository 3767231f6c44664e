import { hasErrorCode } from '../../models/errors';
import { isEntitlementActive } from '../../models/subscription';
import type { StoreEntitlement } from '../../platform/types';
import type { ServiceContext } from '../context';
import { updateSettings } from '../settings';

/** Returns true when the cached answer grants the subscription now. */
async function cacheEntitlement(
  context: ServiceContext,
  answer: StoreEntitlement,
): Promise<boolean> {
  const entitlement = { ...answer, checkedAt: context.platform.clock.getTime() };
  await updateSettings(context, { entitlement });
  return isEntitlementActive(entitlement, entitlement.checkedAt);
}

/** While the store is unreachable, the cached entitlement stays until it expires. */
export async function refreshEntitlement(context: ServiceContext): Promise<void> {
  try {
    await cacheEntitlement(context, await context.platform.billing.getEntitlement());
  } catch (error) {
    if (!hasErrorCode(error, 'store-unreachable')) throw error;
  }
}

export async function purchaseSubscription(
  context: ServiceContext,
  productId: string,
): Promise<boolean> {
  return cacheEntitlement(context, await context.platform.billing.purchase(productId));
}

/** Returns false when the store has no active subscription to restore. */
export async function restorePurchases(context: ServiceContext): Promise<boolean> {
  return cacheEntitlement(context, await context.platform.billing.restore());
}
