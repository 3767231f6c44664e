const path = require('node:path');

const { FONT_FAMILIES, PALETTES, RADII, WIDTHS } = require('./src/theme/tokens.ts');

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function convertToPixels(sizes) {
  return mapEntries(sizes, ([name, size]) => [name, `${size}px`]);
}

/** `actionTint` becomes `bg-action-tint`. ThemeScope sets the variables. */
const colors = mapEntries(PALETTES.light, ([name]) => [
  name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
  `var(--color-${name})`,
]);

module.exports = {
  content: ['src/**/*.{ts,tsx}', 'dev/*.tsx', 'dev/!(node_modules|dist)/**/*.tsx'].map((pattern) =>
    path.join(__dirname, pattern),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Inter is a font family of its own, so `font-semibold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors,
      fontFamily: FONT_FAMILIES,
      borderRadius: convertToPixels(RADII),
      width: convertToPixels(WIDTHS),
      maxWidth: convertToPixels(WIDTHS),
    },
  },
};
