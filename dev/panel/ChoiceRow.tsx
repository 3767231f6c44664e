import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../src/components/buttons/Button';
import { Text } from '../../src/components/text/Text';

interface ChoiceRowProps<Value> {
  title: string;
  choices: readonly (readonly [label: string, value: Value])[];
  /** Omitted in a row of actions. */
  selectedValue?: Value;
  onSelect: (value: Value) => unknown;
}

export function ChoiceRow<Value>({
  title,
  choices,
  selectedValue,
  onSelect,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <View role="group" aria-label={title} className="px-4 pb-1.5 pt-2.5">
      <Text variant="footnote" tone="secondary">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-1.5">
        {choices.map(([label, value]) => (
          <Button
            key={label}
            label={label}
            size="small"
            variant={value === selectedValue ? 'filled' : 'gray'}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </View>
  );
}
