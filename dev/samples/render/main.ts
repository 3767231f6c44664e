/**
 * Renders the sample photos. Run with `npx tsx dev/samples/render/main.ts [pattern]`, where
 * `pattern` is a regular expression that selects photos by name.
 */
import path from 'node:path';
import sharp from 'sharp';
import { PHOTO_CATALOG, type PhotoDescription } from '../photoCatalog';
import { SCENES } from './scenes';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'photos');

async function renderPhoto(photo: PhotoDescription): Promise<void> {
  const { width, height, pose, pixelsPerMillimeter } = photo;
  const center = `${width * (0.5 + pose.offsetX)} ${height * (0.5 + pose.offsetY)}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" color-interpolation-filters="sRGB">
    <g transform="translate(${center}) rotate(${pose.rotationDegrees}) scale(${pixelsPerMillimeter})">${SCENES[photo.subject](photo)}</g>
  </svg>`;
  // The JPEGs are baseline, as a camera's are.
  await sharp(Buffer.from(svg))
    .jpeg({ quality: 74, trellisQuantisation: true, quantisationTable: 3 })
    .toFile(path.join(OUTPUT_DIRECTORY, `${photo.name}.jpg`));
}

const namePattern = new RegExp(process.argv[2] ?? '');
void Promise.all(PHOTO_CATALOG.filter((photo) => namePattern.test(photo.name)).map(renderPhoto));
