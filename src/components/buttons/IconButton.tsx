import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import type { Tone } from '../../theme/tones';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/iconSymbols';
import { getButtonAppearance, type ButtonVariant } from './buttonVariants';
import { Touchable, type ControlProps } from './Touchable';

interface IconButtonProps extends ControlProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: ButtonVariant;
  /** Replaces the variant's icon colour. */
  tone?: Tone;
  /** Makes the button a toggle. An active icon is yellow on glass and blue elsewhere. */
  isActive?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'card',
  tone,
  isActive,
  className,
  ...controlProps
}: IconButtonProps): ReactElement {
  const appearance = getButtonAppearance(variant);
  const isGlass = variant === 'glass';
  const activeTone = isGlass ? 'active' : 'action';

  return (
    <Touchable
      aria-label={label}
      isSelected={isActive}
      className={clsx(
        'items-center justify-center rounded-full',
        isGlass ? 'h-12 w-12' : 'h-11 w-11',
        appearance.className,
        className,
      )}
      style={appearance.style}
      {...controlProps}
    >
      <Icon
        name={icon}
        size={icon === 'back' ? 18 : 23}
        tone={isActive ? activeTone : (tone ?? appearance.tone)}
      />
    </Touchable>
  );
}
