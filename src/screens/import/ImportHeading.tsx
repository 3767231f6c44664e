import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';

const APPEARANCES = {
  action: { icon: 'photos', className: 'bg-action-tint' },
  success: { icon: 'checkCircle', className: 'bg-success-tint' },
  warning: { icon: 'warning', className: 'bg-warning-tint' },
} as const;

interface ImportHeadingProps {
  tone: keyof typeof APPEARANCES;
  title: string;
  detail: string;
}

export function ImportHeading({ tone, title, detail }: ImportHeadingProps): ReactElement {
  const { icon, className } = APPEARANCES[tone];
  return (
    <View aria-live="polite" className="items-center gap-1 px-4">
      <View className={clsx('mb-2 h-16 w-16 items-center justify-center rounded-full', className)}>
        <Icon name={icon} size={32} tone={tone} />
      </View>
      <Text role="heading" variant="title3" className="text-center">
        {title}
      </Text>
      {!!detail && (
        <Text variant="subhead" tone="secondary" className="text-center">
          {detail}
        </Text>
      )}
    </View>
  );
}
