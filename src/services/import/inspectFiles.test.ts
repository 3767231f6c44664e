import sharp from 'sharp';

import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { createTestPatient } from '../../../test/factories';
import {
  createHeic,
  createJpeg,
  createJpegClaimingSize,
  createQuadrantImage,
} from '../../../test/media/imageFixtures';
import { runImport, writePickedFiles } from '../../../test/media/importHelpers';
import { createMovie } from '../../../test/media/movieFixtures';
import { SKIP_REASONS, type ImportSelection } from '../../models/import';
import { moveToTrash } from '../trash/trash';
import { readImageMetadata } from './imageMetadata';
import { inspectFiles } from './inspectFiles';

const EXIF = { DateTimeOriginal: '2021:04:11 15:47:53', OffsetTimeOriginal: '-05:00' };
const CAPTURE_TIME = { capturedAt: Date.parse('2021-04-11T20:47:53Z'), utcOffsetMinutes: -300 };

let context: TestContext;
let patientId: string;

beforeEach(async () => {
  context = await createTestContext();
  patientId = await createTestPatient(context);
});

async function inspectContents(
  contentsByName: Record<string, Uint8Array>,
): Promise<ImportSelection> {
  return inspectFiles(context, patientId, await writePickedFiles(context, contentsByName));
}

it.each(['jpeg', 'png', 'webp', 'avif'] as const)(
  'reads the capture time of a %s file',
  async (format) => {
    const bytes = await createQuadrantImage({ exif: EXIF }).toFormat(format).toBuffer();

    const { candidates } = await inspectContents({ photo: bytes });

    expect(candidates).toMatchObject([{ kind: 'photo', captureTime: CAPTURE_TIME }]);
  },
);

it.each([
  ['jpeg', {}],
  ['png', {}],
  ['gif', {}],
  ['tiff', {}],
  ['avif', {}],
  ['webp', {}],
  ['webp', { lossless: true }],
] as const)('reads the size of a %s file %j from its header', async (format, options) => {
  const image = sharp({ create: { width: 300, height: 200, channels: 3, background: 'red' } });
  await context.platform.files.writeBytes(
    'tmp/image',
    await image.toFormat(format, options).toBuffer(),
  );

  expect(await readImageMetadata(context.platform.files, 'tmp/image')).toEqual({
    width: 300,
    height: 200,
    captureTime: null,
  });
});

it('takes the type from the content, not the name', async () => {
  const { candidates } = await inspectContents({
    'heic.jpg': await createHeic({ exif: EXIF }),
    'jpeg.mov': await createJpeg(),
    'movie.png': createMovie(),
  });

  expect(candidates).toMatchObject([
    { kind: 'photo', captureTime: CAPTURE_TIME },
    { kind: 'photo' },
    { kind: 'video' },
  ]);
});

it.each(['0000:00:00 00:00:00', 'not a date', '2099:01:01 10:00:00'])(
  'treats a photo dated "%s" as undated',
  async (DateTimeOriginal) => {
    const { candidates } = await inspectContents({
      photo: await createJpeg({ exif: { DateTimeOriginal } }),
    });

    expect(candidates).toMatchObject([{ captureTime: null }]);
  },
);

it('skips and deletes empty, truncated and foreign files', async () => {
  const contentsByName = {
    'empty.jpg': Buffer.alloc(0),
    'truncated.jpg': (await createJpeg()).subarray(0, -50),
    'truncated.mp4': createMovie().subarray(0, 30),
    'letter.jpg': Buffer.from('Dear colleague, please see this patient.'),
  };

  const { skippedFiles } = await inspectContents(contentsByName);

  expect(skippedFiles).toEqual(
    Object.keys(contentsByName).map((fileName) => ({
      fileName,
      reason: expect.stringContaining('damaged'),
    })),
  );
  expect(context.platform.files.listPaths()).toEqual([]);
});

it('accepts 100 megapixels and skips one row more', async () => {
  const { skippedFiles } = await inspectContents({
    'limit.jpg': await createJpegClaimingSize({ width: 10_000, height: 10_000 }),
    'over.jpg': await createJpegClaimingSize({ width: 10_000, height: 10_001 }),
  });

  expect(skippedFiles).toEqual([{ fileName: 'over.jpg', reason: SKIP_REASONS.tooManyPixels }]);
});

it('skips a file over 2 GB without reading it', async () => {
  jest.spyOn(context.platform.files, 'getByteCount').mockResolvedValue(2e9 + 1);
  const readBytes = jest.spyOn(context.platform.files, 'readBytes');

  const { skippedFiles } = await inspectContents({ 'long.mp4': createMovie() });

  expect(skippedFiles).toEqual([{ fileName: 'long.mp4', reason: SKIP_REASONS.tooManyBytes }]);
  expect(readBytes).not.toHaveBeenCalled();
});

it('names the files after the 200th', async () => {
  const entries = Array.from({ length: 201 }, (_, index) => [
    `${index + 1}.mp4`,
    createMovie({ paddingByteCount: index }),
  ]);

  const { skippedFiles } = await inspectContents(Object.fromEntries(entries));

  expect(skippedFiles).toEqual([{ fileName: '201.mp4', reason: SKIP_REASONS.tooManyFiles }]);
});

describe('duplicates', () => {
  const movie = createMovie({ metadataSample: 'changed by the import' });

  it('skips a photo and a video that the patient already has', async () => {
    await runImport(context, { 'a.jpg': await createJpeg(), 'a.mp4': movie }, { patientId });

    const { skippedFiles } = await inspectContents({ 'b.jpg': await createJpeg(), 'b.mp4': movie });

    expect(skippedFiles.map((file) => file.reason)).toEqual([
      SKIP_REASONS.duplicate,
      SKIP_REASONS.duplicate,
    ]);
  });

  it('skips the second copy in one selection', async () => {
    const { skippedFiles } = await inspectContents({ 'a.mp4': movie, 'b.mp4': movie });

    expect(skippedFiles).toEqual([{ fileName: 'b.mp4', reason: SKIP_REASONS.repeated }]);
  });

  it('accepts a file that only another patient has', async () => {
    await runImport(context, { 'a.mp4': movie });

    expect((await inspectContents({ 'a.mp4': movie })).candidates).toHaveLength(1);
  });

  it('accepts a file whose earlier copy is in the trash', async () => {
    const { items } = await runImport(context, { 'a.mp4': movie }, { patientId });
    await moveToTrash(
      context,
      items.map(({ id }) => ({ type: 'mediaItem', id })),
    );

    expect((await inspectContents({ 'a.mp4': movie })).candidates).toHaveLength(1);
  });
});
