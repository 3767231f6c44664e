import fs from 'node:fs';

import { createTestContext } from '../../../test/createTestContext';
import {
  CLIP_PATH,
  createAppleMetadata,
  createFragment,
  createMovie,
  MOVIE_EXTENDS_BOX,
} from '../../../test/media/movieFixtures';
import { readVideoMetadata, type VideoMetadata } from './videoMetadata';

const PATH = 'tmp/video';

async function readMetadataOf(bytes: Uint8Array): Promise<VideoMetadata> {
  const { platform } = await createTestContext();
  await platform.files.writeBytes(PATH, bytes);
  return readVideoMetadata(platform, PATH);
}

it('reads an encoded clip', async () => {
  expect(await readMetadataOf(fs.readFileSync(CLIP_PATH))).toMatchObject({
    width: 160,
    height: 120,
    durationSec: 2,
    fileExtension: 'mp4',
    creationTime: { capturedAt: Date.parse('2024-03-09T14:30:00Z') },
  });
});

it.each([
  [0, 640, 480],
  [90, 480, 640],
  [180, 640, 480],
  [270, 480, 640],
])('reports a track rotated by %i° as %i × %i', async (rotationDegrees, width, height) => {
  expect(await readMetadataOf(createMovie({ rotationDegrees }))).toMatchObject({ width, height });
});

it('recognizes QuickTime by its brand', async () => {
  expect((await readMetadataOf(createMovie({ brand: 'qt  ' }))).fileExtension).toBe('mov');
});

it('prefers Apple’s creation date, which has an offset, to the movie header', async () => {
  const movieBoxes = [
    createAppleMetadata({ make: 'Apple', creationdate: '2024-03-09T15:30:00+0100' }),
  ];

  const { creationTime } = await readMetadataOf(
    createMovie({ movieBoxes, creationTime: Date.UTC(2025, 0) }),
  );

  expect(creationTime).toEqual({
    capturedAt: Date.parse('2024-03-09T14:30:00Z'),
    utcOffsetMinutes: 60,
  });
});

it('reports no creation time for a zeroed movie header', async () => {
  expect((await readMetadataOf(createMovie())).creationTime).toBeNull();
});

it('adds the fragments to the duration', async () => {
  const trailer = Buffer.concat([createFragment(2), createFragment(4)]);

  const { durationSec } = await readMetadataOf(
    createMovie({ movieBoxes: [MOVIE_EXTENDS_BOX], trailer }),
  );

  expect(durationSec).toBe(7);
});

it('reads no media data on its way to a header at the end', async () => {
  const { platform } = await createTestContext();
  await platform.files.writeBytes(PATH, createMovie({ paddingByteCount: 5_000_000 }));
  const readBytes = jest.spyOn(platform.files, 'readBytes');

  await readVideoMetadata(platform, PATH);

  const lengths = readBytes.mock.calls.map(([, range]) => range?.length ?? Infinity);
  expect(Math.max(...lengths)).toBeLessThan(1000);
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('This is not a video.')],
  ['a file cut inside its header', createMovie().subarray(0, -20)],
  ['a sound recording', createMovie({ handler: 'soun' })],
])('refuses %s', async (_description, bytes) => {
  await expect(readMetadataOf(bytes)).rejects.toMatchObject({ code: 'unreadable-file' });
});
