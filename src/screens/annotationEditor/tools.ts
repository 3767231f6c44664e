import type { IconName } from '../../components/icons/iconSymbols';
import type { Calibration, LayerType } from '../../models/annotation';
import { PALETTES, TILE_COLORS } from '../../theme/tokens';

export type Tool = 'select' | LayerType | 'calibrate';

export const TOOL_DETAILS: Record<Tool, { name: string; icon: IconName; hint: string }> = {
  select: {
    name: 'Select',
    icon: 'select',
    hint: 'Tap a mark to select it, or drag it to move it.',
  },
  pen: { name: 'Pen', icon: 'pen', hint: 'Draw with one finger. Zoom and move with two.' },
  arrow: { name: 'Arrow', icon: 'arrow', hint: 'Drag towards what the arrow should point at.' },
  circle: { name: 'Circle', icon: 'circle', hint: 'Drag outwards from the centre.' },
  text: { name: 'Text', icon: 'text', hint: 'Tap where the label should go.' },
  ruler: { name: 'Ruler', icon: 'ruler', hint: 'Drag from one end to the other.' },
  outline: { name: 'Outline', icon: 'outline', hint: 'Trace around the area.' },
  redaction: {
    name: 'Redact',
    icon: 'redact',
    hint: 'Drag a box over eyes or a tattoo. It stays on in exported images and PDFs.',
  },
  calibrate: {
    name: 'Set scale',
    icon: 'calibrate',
    hint: 'Drag between two marks on a ruler in the photo, as far apart as you can.',
  },
};

export const SWATCHES = [
  { name: 'Yellow', color: PALETTES.light.active },
  { name: 'Orange', color: TILE_COLORS.orange },
  { name: 'Red', color: PALETTES.light.destructive },
  { name: 'Purple', color: TILE_COLORS.purple },
  { name: 'Blue', color: PALETTES.light.action },
  { name: 'Green', color: TILE_COLORS.green },
  { name: 'White', color: '#FFFFFF' },
  { name: 'Black', color: '#000000' },
] as const;

export const STROKE_WIDTHS = [
  { name: 'Fine', width: 2 },
  { name: 'Medium', width: 4 },
  { name: 'Thick', width: 6 },
  { name: 'Extra thick', width: 10 },
] as const;

export function getToolHint(tool: Tool, calibration: Calibration | null): string {
  const { hint } = TOOL_DETAILS[tool];
  if (calibration && tool === 'calibrate')
    return 'Drag an end to adjust it. Then measure with Ruler or Outline.';
  if (!calibration && (tool === 'ruler' || tool === 'outline'))
    return `${hint} Set the scale to see its size.`;
  return hint;
}
