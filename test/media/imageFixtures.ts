import sharp from 'sharp';

import type { Size } from '../../src/models/geometry';

type Pipeline = ReturnType<typeof sharp>;
type Color = [red: number, green: number, blue: number];

export const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

export const UPRIGHT_SIZE = { width: 240, height: 180 };

/** Top left, top right, bottom left, bottom right. */
export const UPRIGHT_QUADRANTS = ['red', 'green', 'blue', 'yellow'];

const QUADRANT_COLORS: Color[] = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [255, 255, 0],
];

/** For each orientation, the upright quadrant that lies in each quadrant of the stored pixels. */
const STORED_QUADRANTS = [
  [0, 1, 2, 3],
  [1, 0, 3, 2],
  [3, 2, 1, 0],
  [2, 3, 0, 1],
  [0, 2, 1, 3],
  [1, 3, 0, 2],
  [3, 1, 2, 0],
  [2, 0, 3, 1],
];

const GPS_TAGS = { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' };

interface ImageOptions {
  orientation?: number;
  /** Tags of the Exif IFD, such as `DateTimeOriginal`. */
  exif?: Record<string, string>;
}

/** Four coloured quadrants with a GPS position, stored as a camera held at `orientation` would. */
export function createQuadrantImage({ orientation = 1, exif = {} }: ImageOptions = {}): Pipeline {
  const pixels = STORED_QUADRANTS[orientation - 1]?.flatMap(
    (index) => QUADRANT_COLORS[index] ?? [],
  );
  const { width, height } = UPRIGHT_SIZE;
  const storedSize = orientation < 5 ? UPRIGHT_SIZE : { width: height, height: width };
  return sharp(Buffer.from(pixels ?? []), { raw: { width: 2, height: 2, channels: 3 } })
    .resize({ ...storedSize, fit: 'fill', kernel: 'nearest' })
    .withMetadata({ orientation })
    .withExif({ IFD2: exif, IFD3: GPS_TAGS });
}

export function createJpeg(options?: ImageOptions): Promise<Buffer> {
  return createQuadrantImage(options).jpeg().toBuffer();
}

/** A HEIF file with the `heic` brand. Its pixels are AV1, because sharp has no HEVC encoder. */
export async function createHeic(options?: ImageOptions): Promise<Buffer> {
  const bytes = await createQuadrantImage(options).avif({ effort: 0 }).toBuffer();
  bytes.write('heic', 8);
  return bytes;
}

/** A small JPEG whose header claims `size`. */
export async function createJpegClaimingSize({ width, height }: Size): Promise<Buffer> {
  const bytes = await createJpeg();
  const frameOffset = bytes.lastIndexOf(Buffer.of(0xff, 0xc0));
  bytes.writeUInt16BE(height, frameOffset + 5);
  bytes.writeUInt16BE(width, frameOffset + 7);
  return bytes;
}

/** Names the nearest colour in each quadrant of the pixels as stored, in `UPRIGHT_QUADRANTS` order. */
export async function readQuadrants(image: Uint8Array): Promise<(string | undefined)[]> {
  const pixels = await sharp(image).removeAlpha().resize(2, 2, { fit: 'fill' }).raw().toBuffer();
  return UPRIGHT_QUADRANTS.map((_name, quadrant) => {
    const distances = QUADRANT_COLORS.map((color) =>
      Math.hypot(
        ...color.map((value, channel) => value - pixels.readUInt8(quadrant * 3 + channel)),
      ),
    );
    return UPRIGHT_QUADRANTS[distances.indexOf(Math.min(...distances))];
  });
}
