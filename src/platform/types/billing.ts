export interface Product {
  productId: string;
  period: 'month' | 'year';
  /** In major units of `currencyCode`, such as 9.99. */
  price: number;
  currencyCode: string;
}

export interface StoreEntitlement {
  active: boolean;
  productId: string | null;
  /** Milliseconds since the epoch. */
  expiresAt: number | null;
}

/**
 * The app store. Every method rejects with `AppError('store-unreachable')` when the store does not
 * answer; `purchase` also rejects with `purchase-cancelled` or `purchase-failed`.
 */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<StoreEntitlement>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}
