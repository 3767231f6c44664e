import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../icons/Icon';

const VARIANT_CLASSES = {
  action: { checked: 'border-action bg-action', unchecked: 'border-tertiary' },
  pro: { checked: 'border-pro bg-pro', unchecked: 'border-tertiary' },
  photo: { checked: 'border-white bg-action', unchecked: 'border-white bg-black/25' },
};

interface CheckboxMarkProps {
  isChecked: boolean;
  variant?: keyof typeof VARIANT_CLASSES;
  className?: string;
}

/** Draws a round checkbox. The row or tile that contains it is the control. */
export function CheckboxMark({
  isChecked,
  variant = 'action',
  className,
}: CheckboxMarkProps): ReactElement {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-full border-[1.5px]',
        VARIANT_CLASSES[variant][isChecked ? 'checked' : 'unchecked'],
        className,
      )}
    >
      {isChecked && <Icon name="check" size={15} tone="white" />}
    </View>
  );
}
