import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/text/Text';
import type { Side } from '../../models/comparison';

/** The letter that tells which side of the comparison a photo is on. */
export function SideMark({ side }: { side: Side }): ReactElement {
  return (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-action">
      <Text variant="footnote" weight="semibold" tone="white" allowFontScaling={false}>
        {side.toUpperCase()}
      </Text>
    </View>
  );
}
