import type { ViewStyle } from 'react-native';

import { SHADOWS } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';

interface ButtonAppearance {
  className: string;
  tone: Tone;
  style?: ViewStyle;
}

const APPEARANCES = {
  filled: { className: 'bg-action', tone: 'white' },
  tinted: { className: 'bg-action-tint', tone: 'action' },
  gray: { className: 'bg-fill', tone: 'action' },
  plain: { className: '', tone: 'action' },
  card: { className: 'bg-card', tone: 'label', style: SHADOWS.control },
  glass: { className: 'border border-glass-border bg-glass', tone: 'white' },
  capture: { className: 'bg-capture', tone: 'black' },
  pro: { className: 'bg-pro', tone: 'white' },
  proTinted: { className: 'bg-pro-tint', tone: 'pro' },
  destructive: { className: 'bg-destructive', tone: 'white' },
} satisfies Record<string, ButtonAppearance>;

export type ButtonVariant = keyof typeof APPEARANCES;

export function getButtonAppearance(variant: ButtonVariant): ButtonAppearance {
  return APPEARANCES[variant];
}
