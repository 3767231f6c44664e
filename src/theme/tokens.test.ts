import { PALETTES, type Palette } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** Returns the RGB channels of `color` drawn over the opaque `background`. */
function blendChannels(color: string, background: number[] = [255, 255, 255]): number[] {
  if (color.startsWith('#')) {
    return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
  }
  const components = color.match(/[\d.]+/g)!.map(Number);
  const alpha = components[3];
  return background.map((channel, index) => components[index] * alpha + channel * (1 - alpha));
}

function getLuminance(channels: number[]): number {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** A translucent background is drawn over white, its worst case. */
function getContrast(textColor: string, backgroundColor: string): number {
  const background = blendChannels(backgroundColor);
  const luminances = [getLuminance(blendChannels(textColor, background)), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const ACCENTS = ['action', 'capture', 'destructive', 'pro', 'success', 'warning'] as const;

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  function findLowContrastBackgrounds(textColor: string, backgrounds: (keyof Palette)[]): string[] {
    return backgrounds.filter(
      (background) => getContrast(textColor, palette[background]) < MIN_TEXT_CONTRAST,
    );
  }

  it.each(['label', 'secondary'] as const)(
    'has readable %s text on backgrounds and tints',
    (name) => {
      const tints = ACCENTS.map((accent) => `${accent}Tint` as const);

      expect(
        findLowContrastBackgrounds(palette[name], ['page', 'card', 'fill', 'field', ...tints]),
      ).toEqual([]);
    },
  );

  it.each(ACCENTS)('has readable %s text on backgrounds and on its tint', (accent) => {
    expect(
      findLowContrastBackgrounds(palette[`${accent}Text`], [
        'page',
        'card',
        'fill',
        `${accent}Tint`,
      ]),
    ).toEqual([]);
  });

  it('has readable white text on filled controls and glass', () => {
    expect(
      findLowContrastBackgrounds('#FFFFFF', ['action', 'destructive', 'pro', 'glass']),
    ).toEqual([]);
  });

  it('has readable black text on mint and yellow', () => {
    expect(findLowContrastBackgrounds('#000000', ['capture', 'active'])).toEqual([]);
  });
});
