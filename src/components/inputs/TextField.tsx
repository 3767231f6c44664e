import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE } from '../../theme/tokens';
import { Text } from '../text/Text';
import { FieldError } from './FieldError';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Puts the label above the input, as multiline fields and large text always do. */
  isStacked?: boolean;
}

/** A form row for a `ListGroup`. */
export function TextField({
  label,
  error,
  isStacked = false,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isLabelAbove = isStacked || inputProps.multiline || fontScale > MAX_FONT_SCALE.control;

  return (
    <View className={clsx('px-4', className)}>
      <View className={isLabelAbove ? 'pt-2.5' : 'flex-row items-center gap-3'}>
        <Text
          aria-hidden
          variant={isLabelAbove ? 'footnote' : 'body'}
          tone={isLabelAbove ? 'secondary' : 'label'}
          className={clsx(!isLabelAbove && 'min-w-[124px] max-w-[50%]')}
        >
          {label}
        </Text>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          className={clsx(
            !isLabelAbove && 'min-h-[50px] flex-1',
            isLabelAbove && (inputProps.multiline ? 'min-h-24 pb-3 pt-1' : '-mt-1.5 min-h-11'),
          )}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
