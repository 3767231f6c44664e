import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { FONT_FAMILIES, PALETTES } from '../../theme/tokens';

/** Font sizes are fractions of the drawing's width. */
const VARIANTS = {
  title: { sizeRatio: 0.021, fontFamily: FONT_FAMILIES.semibold, color: PALETTES.light.label },
  detail: { sizeRatio: 0.017, fontFamily: FONT_FAMILIES.regular, color: PALETTES.light.secondary },
  note: { sizeRatio: 0.017, fontFamily: FONT_FAMILIES.medium, color: PALETTES.light.label },
};

const LINE_HEIGHT_RATIO = 1.3;

interface ExportTextProps {
  variant: keyof typeof VARIANTS;
  drawingWidth: number;
  isTrailing?: boolean;
  children: string | null;
}

/** Follows neither the colour scheme nor the system text size, so every device exports the same. */
export function ExportText({
  variant,
  drawingWidth,
  isTrailing = false,
  children,
}: ExportTextProps): ReactElement | null {
  if (!children) return null;
  const { sizeRatio, ...style } = VARIANTS[variant];
  const fontSize = sizeRatio * drawingWidth;
  return (
    <Text
      allowFontScaling={false}
      style={{
        ...style,
        fontSize,
        lineHeight: LINE_HEIGHT_RATIO * fontSize,
        textAlign: isTrailing ? 'right' : 'left',
      }}
    >
      {children}
    </Text>
  );
}
