import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/iconSymbols';
import { Text } from '../text/Text';

interface IntroHeaderProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Opens a set-up step: what it is and why it is needed. */
export function IntroHeader({ icon, title, message }: IntroHeaderProps): ReactElement {
  return (
    <View className="max-w-[440px] items-center gap-1.5 self-center px-2">
      <View className="mb-1.5 h-16 w-16 items-center justify-center rounded-card bg-action-tint">
        <Icon name={icon} size={34} tone="action" />
      </View>
      <Text role="heading" variant="title2" className="text-center">
        {title}
      </Text>
      <Text variant="subhead" tone="secondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
