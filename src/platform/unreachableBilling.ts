import { AppError } from '../models/errors';
import type { Billing } from './types';

async function rejectAsUnreachable(): Promise<never> {
  throw new AppError('store-unreachable', 'No app store is attached to this build');
}

/** The billing of a build without a store. It never grants an entitlement. */
export const unreachableBilling: Billing = {
  getProducts: rejectAsUnreachable,
  purchase: rejectAsUnreachable,
  restore: rejectAsUnreachable,
  getEntitlement: rejectAsUnreachable,
};
