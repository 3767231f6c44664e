import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppMark } from '../../components/brand/AppMark';
import { Button } from '../../components/buttons/Button';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Text } from '../../components/text/Text';
import { formatDate, getLocalDate } from '../../models/dates';
import { FREE_ITEM_CAP, type Entitlement } from '../../models/subscription';
import type { Plan } from '../../services/subscription/plan';
import { openPaywall } from '../../stores/paywallStore';

interface PlanSummaryProps {
  plan: Plan;
  entitlement: Entitlement | null;
}

export function PlanSummary({ plan, entitlement }: PlanSummaryProps): ReactElement {
  const { isSubscribed, activeItemCount } = plan;
  const expiryDate = entitlement?.expiresAt
    ? formatDate(getLocalDate(entitlement.expiresAt))
    : null;
  const subscribedDetail = expiryDate ? `Active until ${expiryDate}` : 'Active';

  return (
    <View className="gap-3 rounded-card bg-card px-4 py-3.5">
      <View className="flex-row items-center gap-3">
        <AppMark size={44} />
        <View className="flex-1">
          <Text variant="headline">{isSubscribed ? 'Sameframe Pro' : 'Free plan'}</Text>
          <Text variant="subhead" tone="secondary">
            {isSubscribed ? subscribedDetail : `${activeItemCount} of ${FREE_ITEM_CAP} items used`}
          </Text>
        </View>
        <Button
          size="small"
          variant="proTinted"
          label={isSubscribed ? 'Details' : 'Upgrade'}
          onPress={() => openPaywall('upgrade')}
        />
      </View>
      {!isSubscribed && (
        <ProgressBar
          label="Free items used"
          progress={Math.min(activeItemCount / FREE_ITEM_CAP, 1)}
        />
      )}
      {!isSubscribed && expiryDate && (
        <Text variant="footnote" tone="secondary">
          {`Sameframe Pro ended on ${expiryDate}. Nothing was deleted.`}
        </Text>
      )}
    </View>
  );
}
