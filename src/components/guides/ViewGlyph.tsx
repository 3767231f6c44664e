import type { ReactElement } from 'react';

import { findBuiltInView } from '../../models/builtInSeries';
import { useThemeColors } from '../../theme/ThemeProvider';
import { Icon } from '../icons/Icon';
import { OutlineGlyph } from './OutlineGlyph';

/** The outline of a built-in view, or a generic symbol for any other. */
export function ViewGlyph({
  viewName,
  size,
}: {
  viewName: string | null;
  size: number;
}): ReactElement {
  const colors = useThemeColors();
  const outline = findBuiltInView(viewName ?? '')?.outline;
  if (!outline) return <Icon name="photo" size={size / 2} tone="secondary" />;
  return <OutlineGlyph outline={outline} size={size} color={colors.label} />;
}
