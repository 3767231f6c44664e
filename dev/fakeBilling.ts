import dayjs from 'dayjs';

import { AppError } from '../src/models/errors';
import type { Billing, Clock, Product, StoreEntitlement } from '../src/platform/types';

const STORAGE_KEY = 'sameframe.fakeBilling';

export const MONTHLY_PRODUCT: Product = {
  productId: 'sameframe.pro.monthly',
  period: 'month',
  price: 9.99,
  currencyCode: 'USD',
};

const YEARLY_PRODUCT: Product = {
  productId: 'sameframe.pro.yearly',
  period: 'year',
  price: 79.99,
  currencyCode: 'USD',
};

const PRODUCTS = [MONTHLY_PRODUCT, YEARLY_PRODUCT];

/** `cancel` and `failure` apply to purchases; `unreachable` applies to every call. */
export type BillingOutcome = 'success' | 'cancel' | 'failure' | 'unreachable';

export interface FakeBilling extends Billing {
  getOutcome(): BillingOutcome;
  setOutcome(outcome: BillingOutcome): void;
  isSubscriptionActive(): boolean;
  /** True starts a yearly subscription now. False removes any subscription and its history. */
  setSubscriptionActive(isActive: boolean): void;
  /** Makes the current subscription expire now. */
  lapseSubscription(): void;
}

interface BillingStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

interface BillingState {
  outcome: BillingOutcome;
  subscription: { productId: string; expiresAt: number } | null;
}

/** A store that never renews: a subscription lapses when `clock` passes its expiry. */
export function createFakeBilling(clock: Clock, storage?: BillingStorage): FakeBilling {
  const savedState = storage?.getItem(STORAGE_KEY);
  let state: BillingState = savedState
    ? JSON.parse(savedState)
    : { outcome: 'success', subscription: null };

  function updateState(changes: Partial<BillingState>): void {
    state = { ...state, ...changes };
    storage?.setItem(STORAGE_KEY, JSON.stringify(state));
  }

  function startSubscription({ productId, period }: Product): void {
    const expiresAt = dayjs(clock.getTime()).add(1, period).valueOf();
    updateState({ subscription: { productId, expiresAt } });
  }

  function isSubscriptionActive(): boolean {
    return state.subscription !== null && state.subscription.expiresAt > clock.getTime();
  }

  function assertReachable(): void {
    if (state.outcome === 'unreachable') {
      throw new AppError('store-unreachable', 'The billing outcome is "unreachable"');
    }
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    assertReachable();
    return {
      active: isSubscriptionActive(),
      productId: state.subscription?.productId ?? null,
      expiresAt: state.subscription?.expiresAt ?? null,
    };
  }

  return {
    async getProducts() {
      assertReachable();
      return PRODUCTS;
    },
    async purchase(productId) {
      assertReachable();
      if (state.outcome === 'cancel') {
        throw new AppError('purchase-cancelled', 'The billing outcome is "cancel"');
      }
      if (state.outcome === 'failure') {
        throw new AppError('purchase-failed', 'The billing outcome is "failure"');
      }
      const product = PRODUCTS.find((candidate) => candidate.productId === productId);
      if (!product) {
        throw new AppError('purchase-failed', `productId "${productId}" is unknown`);
      }
      startSubscription(product);
      return getEntitlement();
    },
    restore: getEntitlement,
    getEntitlement,
    getOutcome: () => state.outcome,
    setOutcome: (outcome) => updateState({ outcome }),
    isSubscriptionActive,
    setSubscriptionActive(isActive) {
      if (isActive) startSubscription(YEARLY_PRODUCT);
      else updateState({ subscription: null });
    },
    lapseSubscription() {
      if (state.subscription) {
        updateState({ subscription: { ...state.subscription, expiresAt: clock.getTime() } });
      }
    },
  };
}
