import type { Palette } from './tokens';

const TONE_COLOR_NAMES = {
  label: 'label',
  secondary: 'secondary',
  tertiary: 'tertiary',
  action: 'actionText',
  capture: 'captureText',
  active: 'active',
  destructive: 'destructiveText',
  pro: 'proText',
  success: 'successText',
  warning: 'warningText',
} as const satisfies Record<string, keyof Palette>;

/** The colour of text or an icon. `tertiary` is for icons only; `active` needs a dark background. */
export type Tone = keyof typeof TONE_COLOR_NAMES | 'white' | 'black';

export function getToneColor(palette: Palette, tone: Tone): string {
  return tone === 'white' || tone === 'black' ? tone : palette[TONE_COLOR_NAMES[tone]];
}
