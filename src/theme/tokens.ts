// tailwind.config.js loads this module in Node, so it imports nothing.

/** A `…Text` colour is readable on the backgrounds and on its `…Tint`; the bare colour is a fill. */
const LIGHT_PALETTE = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  fill: '#E7E7EC',
  field: '#F2F2F7',
  separator: '#E5E5EA',
  label: '#000000',
  secondary: 'rgba(60,60,67,0.76)',
  tertiary: '#8E8E93',
  action: '#0071EB',
  actionText: '#0062CE',
  actionTint: '#E0EEFF',
  capture: '#00C7BE',
  captureText: '#00716C',
  captureTint: '#D9F7F5',
  active: '#FFCC00',
  destructive: '#DE2A1F',
  destructiveText: '#C41E14',
  destructiveTint: '#FFE9E7',
  pro: '#8944AB',
  proText: '#8944AB',
  proTint: '#F4E8FA',
  success: '#34C759',
  successText: '#1B7233',
  successTint: '#E0F6E5',
  warning: '#FF9500',
  warningText: '#965200',
  warningTint: '#FFF1DB',
  glass: 'rgba(44,44,46,0.88)',
  glassBorder: 'rgba(255,255,255,0.12)',
  scrim: 'rgba(0,0,0,0.4)',
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  page: '#000000',
  card: '#1C1C1E',
  raised: '#48484A',
  fill: '#2C2C2E',
  field: '#2C2C2E',
  separator: '#38383A',
  label: '#FFFFFF',
  secondary: 'rgba(235,235,245,0.64)',
  actionText: '#5CABFF',
  actionTint: '#102C4D',
  capture: '#63E6E2',
  captureText: '#63E6E2',
  captureTint: '#103836',
  active: '#FFD60A',
  destructiveText: '#FF8178',
  destructiveTint: '#431815',
  proText: '#D68FFA',
  proTint: '#361E44',
  success: '#30D158',
  successText: '#4CD96F',
  successTint: '#13351C',
  warning: '#FF9F0A',
  warningText: '#FFB340',
  warningTint: '#3D2A0B',
  scrim: 'rgba(0,0,0,0.6)',
};

export const PALETTES = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
  /** Dark overlays are one step lighter, so that they stand out from a black screen. */
  darkElevated: {
    ...DARK_PALETTE,
    page: '#1C1C1E',
    card: '#2C2C2E',
    raised: '#5A5A5E',
    fill: '#38383A',
    field: '#38383A',
    separator: '#444446',
  },
};

/** Backgrounds of the glyph tiles in list rows; the same in light and dark. */
export const TILE_COLORS = {
  blue: '#007AFF',
  indigo: '#5856D6',
  cyan: '#32ADE6',
  teal: '#00A39B',
  green: '#34C759',
  orange: '#FF9500',
  red: '#FF3B30',
  pink: '#FF2D55',
  purple: '#8944AB',
  gray: '#8E8E93',
};

export const GRADIENTS = {
  brand: ['#0A84FF', '#00C7BE'],
  avatar: ['#A9A9B0', '#74747B'],
} as const;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPE_SCALE = {
  largeTitle: { fontSize: 34, lineHeight: 41, letterSpacing: -1 },
  title1: { fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  title2: { fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  title3: { fontSize: 20, lineHeight: 25, letterSpacing: -0.45 },
  headline: { fontSize: 17, lineHeight: 22, letterSpacing: -0.35 },
  body: { fontSize: 17, lineHeight: 22, letterSpacing: -0.35 },
  subhead: { fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  footnote: { fontSize: 13, lineHeight: 18, letterSpacing: -0.08 },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0 },
};

/** Text follows the system size up to 200%; text in bars and capsules, up to 140%. */
export const MAX_FONT_SCALE = { content: 2, control: 1.4 };

export const RADII = { sheet: 24, card: 16, input: 12, thumbnail: 10 };

export const WIDTHS = { sidebar: 360, sheet: 560, content: 720 };

export const SHADOWS = {
  control: { boxShadow: '0 1px 5px rgba(0,0,0,0.1)' },
  thumb: { boxShadow: '0 1px 4px rgba(0,0,0,0.3)' },
  floating: { boxShadow: '0 4px 16px rgba(0,0,0,0.12)' },
  overlay: { boxShadow: '0 10px 40px rgba(0,0,0,0.22)' },
};

export const MOTION_DURATION_MS = 240;
