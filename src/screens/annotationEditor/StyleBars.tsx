import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Toolbar } from '../../components/buttons/Toolbar';
import { Touchable } from '../../components/buttons/Touchable';
import { STROKE_WIDTHS, SWATCHES } from './tools';
import type { Editor } from './useEditor';

const OPTION_CLASS_NAME = 'h-11 w-11 items-center justify-center rounded-full';

interface StyleBarProps {
  editor: Editor;
  isDisabled: boolean;
}

export function ColorBar({ editor, isDisabled }: StyleBarProps): ReactElement {
  return (
    <Toolbar label="Colour">
      {SWATCHES.map(({ name, color }) => {
        const isSelected = !isDisabled && color === editor.style.color;
        return (
          <Touchable
            key={name}
            aria-label={name}
            isSelected={isSelected}
            isDisabled={isDisabled}
            haptic="selection"
            onPress={() => editor.changeStyle({ color })}
            className={OPTION_CLASS_NAME}
          >
            <View
              className={clsx(
                'rounded-full border-2 p-[3px]',
                isSelected ? 'border-white' : 'border-transparent',
              )}
            >
              <View
                className="h-[26px] w-[26px] rounded-full border border-white/30"
                style={{ backgroundColor: color }}
              />
            </View>
          </Touchable>
        );
      })}
    </Toolbar>
  );
}

export function WidthBar({ editor, isDisabled }: StyleBarProps): ReactElement {
  return (
    <Toolbar label="Line width and text size">
      {STROKE_WIDTHS.map(({ name, width }) => {
        const isSelected = !isDisabled && width === editor.style.width;
        return (
          <Touchable
            key={name}
            aria-label={name}
            isSelected={isSelected}
            isDisabled={isDisabled}
            haptic="selection"
            onPress={() => editor.changeStyle({ width })}
            className={clsx(OPTION_CLASS_NAME, isSelected && 'bg-raised')}
          >
            <View
              className={clsx('w-[22px] rounded-full', isSelected ? 'bg-active' : 'bg-white')}
              style={{ height: width }}
            />
          </Touchable>
        );
      })}
    </Toolbar>
  );
}
