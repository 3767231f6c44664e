import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Text } from '../../components/text/Text';
import { useProducts, useStoreRequest, type StoreRequest } from '../../hooks/useBilling';
import { getUserMessage, hasErrorCode } from '../../models/errors';
import { showToast } from '../../stores/toastStore';
import { formatPrice } from './formatPrice';
import { PlanCard } from './PlanCard';

const SUCCESS_MESSAGES = {
  purchase: 'Welcome to Sameframe Pro',
  restore: 'Sameframe Pro is restored',
};

const INACTIVE_MESSAGES = {
  purchase: 'The store has not confirmed the purchase yet. Sameframe Pro starts when it does.',
  restore: 'No active subscription was found for this store account.',
};

export function PlanChooser({ onSubscribe }: { onSubscribe: () => void }): ReactElement {
  const products = useProducts();
  const request = useStoreRequest();
  const [period, setPeriod] = useState('year');

  async function sendRequest(storeRequest: StoreRequest): Promise<void> {
    // A failure is shown below, from `request.error`.
    if (!(await request.mutateAsync(storeRequest).catch(() => false))) return;
    onSubscribe();
    showToast({ kind: 'success', message: SUCCESS_MESSAGES[storeRequest.type] });
  }

  if (products.isFetching) {
    return (
      <View accessible role="progressbar" aria-label="Loading plans" className="gap-4">
        <View className="flex-row gap-2.5">
          <Skeleton className="h-[104px] flex-1 rounded-card" />
          <Skeleton className="h-[104px] flex-1 rounded-card" />
        </View>
        <Skeleton className="h-[50px] rounded-full" />
      </View>
    );
  }

  const plans = [...(products.data ?? [])].sort((left, right) => right.price - left.price);
  const selectedPlan = plans.find((plan) => plan.period === period) ?? plans[0];
  if (!selectedPlan) {
    return (
      <View className="gap-4">
        <Banner
          variant="warning"
          icon="offline"
          title="The store could not be reached"
          message="Check your connection and try again. Your records are not affected."
        />
        <Button
          size="large"
          variant="pro"
          icon="retry"
          label="Retry"
          onPress={() => products.refetch()}
        />
      </View>
    );
  }

  const { productId, price, currencyCode } = selectedPlan;
  return (
    <View className="gap-4">
      <View role="radiogroup" aria-label="Plan" className="flex-row gap-2.5">
        {plans.map((plan) => (
          <PlanCard
            key={plan.productId}
            product={plan}
            isSelected={plan === selectedPlan}
            onPress={() => setPeriod(plan.period)}
          />
        ))}
      </View>
      {request.error && (
        <Banner
          variant={hasErrorCode(request.error, 'purchase-cancelled') ? 'neutral' : 'destructive'}
          message={getUserMessage(request.error)}
        />
      )}
      {request.data === false && (
        <Banner variant="neutral" message={INACTIVE_MESSAGES[request.variables.type]} />
      )}
      <View className="gap-1.5">
        <Button
          size="large"
          variant="pro"
          label={`Buy for ${formatPrice(price, currencyCode)} a ${selectedPlan.period}`}
          isDisabled={request.isPending && request.variables.type === 'restore'}
          onPress={() => sendRequest({ type: 'purchase', productId })}
        />
        <Button
          variant="plain"
          label="Restore purchases"
          isDisabled={request.isPending && request.variables.type === 'purchase'}
          onPress={() => sendRequest({ type: 'restore' })}
        />
        <Text variant="caption" tone="secondary" className="text-center">
          Renews until cancelled. If it ends, nothing is deleted.
        </Text>
      </View>
    </View>
  );
}
