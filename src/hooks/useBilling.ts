import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Product } from '../platform/types';
import { purchaseSubscription, restorePurchases } from '../services/subscription/billing';
import { useServices } from './useServices';

export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices().platform;
  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts(), gcTime: 0 });
}

export type StoreRequest = { type: 'purchase'; productId: string } | { type: 'restore' };

/** The result is true when the subscription is active afterwards. */
export function useStoreRequest(): UseMutationResult<boolean, Error, StoreRequest> {
  const context = useServices();
  return useMutation({
    mutationFn: (request: StoreRequest) =>
      request.type === 'purchase'
        ? purchaseSubscription(context, request.productId)
        : restorePurchases(context),
  });
}
