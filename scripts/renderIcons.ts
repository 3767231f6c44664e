/** Renders the app icon, splash emblem and favicon. Run with `npx tsx scripts/renderIcons.ts`. */
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

/** Android may mask everything outside a centred circle of 66/108 of an adaptive icon's width. */
const ADAPTIVE_MARK_SCALE = 0.68;

function drawTile(cornerRadius: number): string {
  return `<linearGradient id="tile" x2="1" y2="1">
      <stop stop-color="#0A84FF"/><stop offset="1" stop-color="#00C7BE"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#tile)"/>`;
}

function drawMark(scale = 1): string {
  return `<g transform="translate(50 50) scale(${scale})" fill="none" stroke="#FFF" stroke-width="5.6">
      <rect x="-28" y="-28" width="44" height="44" rx="11" opacity="0.5"/>
      <rect x="-16" y="-16" width="44" height="44" rx="11"/>
    </g>`;
}

const ICONS = [
  { fileName: 'icon.png', size: 1024, isOpaque: true, content: drawTile(0) + drawMark() },
  { fileName: 'adaptive-icon.png', size: 1024, content: drawMark(ADAPTIVE_MARK_SCALE) },
  { fileName: 'adaptive-background.png', size: 1024, isOpaque: true, content: drawTile(0) },
  { fileName: 'splash-icon.png', size: 1024, content: drawTile(22.5) + drawMark() },
  { fileName: 'favicon.png', size: 96, content: drawTile(22.5) + drawMark(1.1) },
];

async function renderIcons(): Promise<void> {
  for (const { fileName, size, isOpaque, content } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`;
    const image = sharp(Buffer.from(svg));
    await (isOpaque ? image.removeAlpha() : image).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void renderIcons();
