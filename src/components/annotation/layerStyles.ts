import type { PathProps } from 'react-native-svg';

import type { AnnotationLayer } from '../../models/annotation';

export const REDACTION_COLOR = '#000000';

const HALO_UNITS = 2;
const LIGHT_LUMA = 140;

/** Takes a `#RRGGBB` color. */
export function isLightColor(color: string): boolean {
  const readChannel = (offset: number) => parseInt(color.slice(offset, offset + 2), 16);
  return 0.299 * readChannel(1) + 0.587 * readChannel(3) + 0.114 * readChannel(5) > LIGHT_LUMA;
}

/** Returns a layer's paths from back to front: a contrasting halo keeps the stroke visible on any skin. */
export function getPathStyles({ type, color, width }: AnnotationLayer, unit: number): PathProps[] {
  if (type === 'redaction') return [{ fill: REDACTION_COLOR }];
  // An outline is not filled, because a tint would falsify the color of the tissue.
  const lineStyle = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return [
    {
      ...lineStyle,
      stroke: isLightColor(color) ? 'black' : 'white',
      strokeOpacity: 0.45,
      strokeWidth: (width + HALO_UNITS) * unit,
    },
    {
      ...lineStyle,
      testID: `${type}-stroke`,

      stroke: color,
      strokeWidth: width * unit,
    },
  ];
}
