import { clsx } from 'clsx';
import { useState, type ReactElement, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useIsDark, useThemeColors } from '../../theme/ThemeProvider';
import { FONT_FAMILIES, MAX_FONT_SCALE, TYPE_SCALE } from '../../theme/tokens';

export interface TextInputProps extends NativeTextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<NativeTextInput>;
}

/** A borderless input in the app's type. Autofill is off: patient details are not the user's. */
export function TextInput({
  value,
  onChangeText,
  className,
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const colors = useThemeColors();
  const isDark = useIsDark();
  // Inside an overlay `value` arrives one commit after the keystroke. Rendering the stale value
  // would move the caret and cancel IME composition, so the input shows its own copy meanwhile.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  return (
    <NativeTextInput
      autoComplete="off"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE.content}
      placeholderTextColor={colors.secondary}
      {...inputProps}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        onChangeText(nextText);
      }}
      className={clsx('min-w-0 px-0 web:outline-none', className)}
      style={[
        {
          color: colors.label,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: TYPE_SCALE.body.fontSize,
          letterSpacing: TYPE_SCALE.body.letterSpacing,
        },
        style,
      ]}
    />
  );
}
