import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppMark } from '../../components/brand/AppMark';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Icon } from '../../components/icons/Icon';
import type { IconName } from '../../components/icons/iconSymbols';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/text/Text';
import { usePlan } from '../../hooks/useSettings';
import { FREE_ITEM_CAP, type PaywallReason } from '../../models/subscription';
import { closePaywall, usePaywallStore } from '../../stores/paywallStore';
import { useThemeColors } from '../../theme/ThemeProvider';
import { PlanChooser } from './PlanChooser';

const REASON_TEXTS: Record<PaywallReason, string> = {
  cap: `That needs more than the ${FREE_ITEM_CAP} free photos and videos.`,
  batch: 'Selecting several items at once is part of Pro.',
  watermark: 'Exports without the watermark are part of Pro.',
  upgrade: 'The same view, every visit, without limits.',
};

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'infinity',
    title: 'Unlimited photos and videos',
    detail: 'Keep every visit of every patient.',
  },
  { icon: 'selectMany', title: 'Organize many at once', detail: 'Move or retag a whole visit.' },
  { icon: 'photo', title: 'No watermark', detail: 'Clean exports for the chart.' },
];

function PaywallContent({ reason }: { reason: PaywallReason }): ReactElement {
  const colors = useThemeColors();
  const { data: plan } = usePlan();

  function getExplanation(): string {
    if (plan?.isSubscribed) return 'Your subscription is active. Thank you.';
    const isFull = reason === 'cap' && plan?.remainingCapacity === 0;
    return isFull
      ? `You have used all ${FREE_ITEM_CAP} free photos and videos.`
      : REASON_TEXTS[reason];
  }

  return (
    <View className="grow gap-6 px-5 pb-6 pt-9">
      <LinearGradient
        colors={[colors.proTint, colors.page]}
        className="absolute inset-x-0 top-0 h-[260px]"
      />
      <IconButton
        icon="close"
        label="Close"
        onPress={closePaywall}
        className="absolute left-4 top-4 z-10"
      />
      <View className="items-center">
        <AppMark size={76} />
        <Text role="heading" variant="title1" className="mt-3.5 text-center">
          Sameframe Pro
        </Text>
        <Text variant="subhead" tone="secondary" className="mt-1 text-center">
          {getExplanation()}
        </Text>
      </View>
      <View className="gap-4">
        {BENEFITS.map(({ icon, title, detail }) => (
          <View key={title} className="flex-row items-center gap-3.5">
            <View className="h-[42px] w-[42px] items-center justify-center rounded-input bg-pro-tint">
              <Icon name={icon} tone="pro" />
            </View>
            <View className="flex-1">
              <Text variant="headline">{title}</Text>
              <Text variant="subhead" tone="secondary">
                {detail}
              </Text>
            </View>
          </View>
        ))}
      </View>
      {plan?.isSubscribed ? (
        <Button size="large" variant="pro" label="Done" onPress={closePaywall} />
      ) : (
        <PlanChooser onSubscribe={closePaywall} />
      )}
    </View>
  );
}

/** Opens over the current screen, so closing it returns there. */
export function PaywallSheet(): ReactNode {
  const reason = usePaywallStore((state) => state.reason);
  useEffect(() => closePaywall, []);
  if (!reason) return null;
  return (
    <Sheet title="Sameframe Pro" hasHeader={false} onClose={closePaywall}>
      <PaywallContent reason={reason} />
    </Sheet>
  );
}
