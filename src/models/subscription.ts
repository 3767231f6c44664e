export const FREE_ITEM_CAP = 50;

export type PaywallReason = 'cap' | 'batch' | 'watermark' | 'upgrade';

/** The store's last answer. */
export interface Entitlement {
  active: boolean;
  productId: string | null;
  expiresAt: number | null;
  checkedAt: number;
}

export function isEntitlementActive(entitlement: Entitlement | null, now: number): boolean {
  if (!entitlement?.active) return false;
  return entitlement.expiresAt === null || now < entitlement.expiresAt;
}
