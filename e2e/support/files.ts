import { readFile } from 'node:fs/promises';

import type { FileChooser, Page } from '@playwright/test';
import sharp from 'sharp';

import type { Size } from '../../src/models/geometry';

/** An export renders at full resolution before its download starts. */
const DOWNLOAD_TIMEOUT_MILLISECONDS = 120_000;

export interface DownloadedFile {
  fileName: string;
  path: string;
  bytes: Buffer;
}

export interface Pixels extends Size {
  /** RGB bytes, row by row. */
  data: Buffer;
  getColor(x: number, y: number): [red: number, green: number, blue: number];
}

/** Returns the file that `action` shares or saves. */
export async function readDownload(
  page: Page,
  action: () => Promise<unknown>,
): Promise<DownloadedFile> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: DOWNLOAD_TIMEOUT_MILLISECONDS }),
    action(),
  ]);
  const path = await download.path();
  return { fileName: download.suggestedFilename(), path, bytes: await readFile(path) };
}

/** Answers the photo or document picker that `action` opens. */
export async function chooseFiles(
  page: Page,
  action: () => Promise<unknown>,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  await fileChooser.setFiles(files);
}

/** `image` is an encoded image or its path. */
export async function readPixels(image: Buffer | string): Promise<Pixels> {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    width: info.width,
    height: info.height,
    data,
    getColor(x, y) {
      const offset = (Math.floor(y) * info.width + Math.floor(x)) * info.channels;
      return [data.readUInt8(offset), data.readUInt8(offset + 1), data.readUInt8(offset + 2)];
    },
  };
}
