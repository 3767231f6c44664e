import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { OutlineName } from '../../models/builtInSeries';
import { OUTLINE_BOUNDS } from './outlinePaths';
import { OUTLINES } from './outlines';

const VIEW_BOX = `${OUTLINE_BOUNDS.x} ${OUTLINE_BOUNDS.y} ${OUTLINE_BOUNDS.width} ${OUTLINE_BOUNDS.height}`;

interface OutlineGlyphProps {
  outline: OutlineName;
  size: number;
  color: string;
}

/** A decorative miniature of an outline in a square of `size` points. */
export function OutlineGlyph({ outline, size, color }: OutlineGlyphProps): ReactElement {
  const { contour, features } = OUTLINES[outline];
  const unitsPerPoint = OUTLINE_BOUNDS.height / size;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
          <Path d={contour} strokeWidth={1.1 * unitsPerPoint} />
          <Path d={features} strokeWidth={0.8 * unitsPerPoint} />
        </G>
      </Svg>
    </View>
  );
}
