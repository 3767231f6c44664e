import { PALETTES, type Palette } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** Returns the RGB channels of `color` drawn over the opaque `ground`. */
function blendChannels(color: string, ground: number[] = [255, 255, 255]): number[] {
  if (color.startsWith('#')) {
    return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
  }
  const components = color.match(/[\d.]+/g)!.map(Number);
  const alpha = components[3];
  return ground.map((channel, index) => components[index] * alpha + channel * (1 - alpha));
}

function getLuminance(channels: number[]): number {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** A translucent ground is drawn over white, its worst case. */
function getContrast(textColor: string, groundColor: string): number {
  const ground = blendChannels(groundColor);
  const luminances = [getLuminance(blendChannels(textColor, ground)), getLuminance(ground)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const ACCENTS = ['action', 'capture', 'destructive', 'pro', 'success', 'warning'] as const;

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  function findLowContrastGrounds(textColor: string, grounds: (keyof Palette)[]): string[] {
    return grounds.filter((ground) => getContrast(textColor, palette[ground]) < MIN_TEXT_CONTRAST);
  }

  it.each(['label', 'secondary'] as const)('has readable %s text on grounds and tints', (name) => {
    const tints = ACCENTS.map((accent) => `${accent}Tint` as const);

    expect(
      findLowContrastGrounds(palette[name], ['page', 'card', 'fill', 'field', ...tints]),
    ).toEqual([]);
  });

  it.each(ACCENTS)('has readable %s text on grounds and on its tint', (accent) => {
    expect(
      findLowContrastGrounds(palette[`${accent}Text`], ['page', 'card', 'fill', `${accent}Tint`]),
    ).toEqual([]);
  });

  it('has readable white text on filled controls and glass', () => {
    expect(findLowContrastGrounds('#FFFFFF', ['action', 'destructive', 'pro', 'glass'])).toEqual(
      [],
    );
  });

  it('has readable black text on mint and yellow', () => {
    expect(findLowContrastGrounds('#000000', ['capture', 'active'])).toEqual([]);
  });
});
