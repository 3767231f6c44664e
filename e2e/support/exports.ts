import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { extractImages, extractText, getDocumentProxy, getMeta } from 'unpdf';

import { getAnnotationId } from '../../src/models/derivedIds';
import { getButton } from './comparisons';
import type { Device } from './device';
import { readDownload, readPixels, type DownloadedFile, type Pixels } from './files';

type Color = ReturnType<Pixels['getColor']>;

export const COLOR_OF_A: Color = [220, 40, 40];
export const COLOR_OF_B: Color = [240, 220, 60];

/** Of a patch in photo A, which `redactPatch` hides. */
export const PATCH_COLOR: Color = [0, 255, 0];

const JPEG_TOLERANCE = 12;

export function isSameColor(actual: Color, expected: Color): boolean {
  return actual.every((value, index) => Math.abs(value - (expected[index] ?? 0)) <= JPEG_TOLERANCE);
}

export function containsColor({ width, height, getColor }: Pixels, color: Color): boolean {
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) if (isSameColor(getColor(x, y), color)) return true;
  }
  return false;
}

async function listPhotos(dev: Device['dev']) {
  const rows = await dev.executeQuery(
    'select id, file_uri, thumb_uri, width, height from media_items order by captured_at',
  );
  return rows.map(([id, fileUri, thumbUri, width, height]) => ({
    id: String(id),
    paths: [String(fileUri), String(thumbUri)],
    width: Number(width),
    height: Number(height),
  }));
}

/** Replaces the files of the library's two photos with flat colours, so each pixel shows its source. */
export async function paintPhotos({ page, dev }: Device): Promise<void> {
  await page.evaluate(() => window.sameframeDev.getContext().thumbnailMutex.waitForUnlock());
  for (const [index, { paths, width, height }] of (await listPhotos(dev)).entries()) {
    const patch = `<rect x="10%" y="30%" width="10%" height="10%" fill="rgb(${PATCH_COLOR})" />`;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="rgb(${index === 0 ? COLOR_OF_A : COLOR_OF_B})" />
      ${index === 0 ? patch : ''}
    </svg>`;
    const bytes = [...(await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer())];
    for (const path of paths) {
      await page.evaluate(
        (file) =>
          window.sameframeDev
            .getContext()
            .platform.files.writeBytes(file.path, new Uint8Array(file.bytes)),
        { path, bytes },
      );
    }
  }
}

export async function redactPatch(dev: Device['dev']): Promise<void> {
  const [photo] = await listPhotos(dev);
  if (!photo) throw new Error('The library has no photo');
  const points = [
    { x: 0.1 * photo.width, y: 0.3 * photo.height },
    { x: 0.2 * photo.width, y: 0.4 * photo.height },
  ];
  await dev.executeQuery(
    `insert or replace into annotations (id, updated_at, change_id, media_id, layers) values (?, 0, 'test', ?, ?)`,
    [
      getAnnotationId(photo.id),
      photo.id,
      JSON.stringify([{ type: 'redaction', points, color: '#000000', width: 2 }]),
    ],
  );
}

/** In the open Export sheet, chooses `format` and returns the shared file. */
export async function exportFile(page: Page, format: 'PNG' | 'PDF'): Promise<DownloadedFile> {
  await page.getByRole('radio', { name: format }).click();
  return readDownload(page, () => getButton(page, `Export ${format}`).click());
}

interface PdfContent {
  pageCount: number;
  text: string;
  /** The document information, as JSON. */
  metadata: string;
  images: Pixels[];
}

export async function readPdf(bytes: Uint8Array): Promise<PdfContent> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const images: Pixels[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    for (const { data, ...raw } of await extractImages(pdf, pageNumber)) {
      images.push(await readPixels(await sharp(data, { raw }).png().toBuffer()));
    }
  }
  const { text } = await extractText(pdf, { mergePages: true });
  return {
    pageCount: pdf.numPages,
    text,
    metadata: JSON.stringify((await getMeta(pdf)).info),
    images,
  };
}
