import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { CheckboxMark } from '../../components/inputs/CheckboxMark';
import { Text } from '../../components/text/Text';
import type { Product } from '../../platform/types';
import { formatPrice } from './formatPrice';

interface PlanCardProps {
  product: Product;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanCard({ product, isSelected, onPress }: PlanCardProps): ReactElement {
  const isYearly = product.period === 'year';
  const title = isYearly ? 'Yearly' : 'Monthly';
  const price = formatPrice(product.price, product.currencyCode);
  const detail = isYearly
    ? `${formatPrice(product.price / 12, product.currencyCode)} a month`
    : 'Billed monthly';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${title}, ${price}, ${detail}`}
      haptic="selection"
      onPress={onPress}
      className={clsx(
        'flex-1 gap-1 rounded-card border-2 bg-card p-3',
        isSelected ? 'border-pro' : 'border-separator',
      )}
    >
      <View className="flex-row items-center justify-between">
        <Text variant="subhead" weight="semibold" className="shrink">
          {title}
        </Text>
        <CheckboxMark isChecked={isSelected} variant="pro" />
      </View>
      <Text variant="title2">{price}</Text>
      <Text variant="footnote" tone="secondary">
        {detail}
      </Text>
    </Touchable>
  );
}
