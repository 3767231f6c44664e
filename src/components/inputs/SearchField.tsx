import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  /** Read by screen readers. */
  label: string;
  /** The colour behind the field. */
  background?: 'card' | 'page';
}

export function SearchField({
  label,
  background = 'page',
  className,
  ...inputProps
}: SearchFieldProps): ReactElement {
  return (
    <View className={clsx('min-h-11 flex-row items-center gap-2 pl-3', className)}>
      <View
        className={clsx(
          'absolute inset-x-0 inset-y-0.5 rounded-full',
          background === 'card' ? 'bg-field' : 'bg-fill',
        )}
      />
      <Icon name="search" size={20} tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        className="relative min-h-11 flex-1"
      />
      {inputProps.value !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={() => inputProps.onChangeText('')}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon name="clear" size={18} tone="tertiary" />
        </Touchable>
      )}
    </View>
  );
}
