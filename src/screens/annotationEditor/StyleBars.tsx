import { clsx } from 'clsx';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Toolbar } from '../../components/buttons/Toolbar';
import { Touchable } from '../../components/buttons/Touchable';
import { STROKE_WIDTHS, SWATCHES } from './tools';
import type { Editor } from './useEditor';

interface StyleBarProps {
  editor: Editor;
  isDisabled: boolean;
}

function StyleOption({ className, ...props }: ComponentProps<typeof Touchable>): ReactElement {
  return (
    <Touchable
      haptic="selection"
      className={clsx('h-11 w-11 items-center justify-center rounded-full', className)}
      {...props}
    />
  );
}

export function ColorBar({ editor, isDisabled }: StyleBarProps): ReactElement {
  const selectedColor = isDisabled ? null : editor.style.color;
  return (
    <Toolbar label="Colour">
      {SWATCHES.map(({ name, color }) => (
        <StyleOption
          key={name}
          aria-label={name}
          isSelected={color === selectedColor}
          isDisabled={isDisabled}
          onPress={() => editor.changeStyle({ color })}
        >
          <View
            className={clsx(
              'rounded-full border-2 p-[3px]',
              color === selectedColor ? 'border-white' : 'border-transparent',
            )}
          >
            <View
              className="h-[26px] w-[26px] rounded-full border border-white/30"
              style={{ backgroundColor: color }}
            />
          </View>
        </StyleOption>
      ))}
    </Toolbar>
  );
}

export function WidthBar({ editor, isDisabled }: StyleBarProps): ReactElement {
  const selectedWidth = isDisabled ? null : editor.style.width;
  return (
    <Toolbar label="Line width and text size">
      {STROKE_WIDTHS.map(({ name, width }) => (
        <StyleOption
          key={name}
          aria-label={name}
          isSelected={width === selectedWidth}
          isDisabled={isDisabled}
          onPress={() => editor.changeStyle({ width })}
          className={clsx(width === selectedWidth && 'bg-raised')}
        >
          <View
            className={clsx(
              'w-[22px] rounded-full',
              width === selectedWidth ? 'bg-active' : 'bg-white',
            )}
            style={{ height: width }}
          />
        </StyleOption>
      ))}
    </Toolbar>
  );
}
