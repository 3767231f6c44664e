import fs from 'node:fs';

import { createTestContext } from '../../../test/createTestContext';
import { readStoredFile, runImport } from '../../../test/media/importHelpers';
import {
  CLIP_PATH,
  createAppleMetadata,
  createBox,
  createMovie,
  VIDEO_SAMPLE,
  type MovieOptions,
} from '../../../test/media/movieFixtures';
import { readVideoMetadata } from '../media/videoMetadata';

const LOCATION = '+48.8584+002.2945/';
const ANDROID_USER_DATA = createBox('udta', createBox('©xyz', '\0\x12\x15\xc7', LOCATION));

it.each<[string, MovieOptions]>([
  ['a ©xyz box', { movieBoxes: [ANDROID_USER_DATA] }],
  ['a ©xyz box of a track', { trackBoxes: [ANDROID_USER_DATA] }],
  [
    'Apple’s keys',
    { brand: 'qt  ', movieBoxes: [createAppleMetadata({ 'location.ISO6709': LOCATION })] },
  ],
  ['a timed metadata track', { metadataSample: LOCATION }],
  ['a top-level XMP box', { trailer: createBox('uuid', Buffer.alloc(16, 1), LOCATION) }],
  ['a box that an editor freed', { movieBoxes: [createBox('free', LOCATION)] }],
  ['data after the last box', { trailer: Buffer.from(`\0\0\0\0\0\0\0\0${LOCATION}`) }],
])('blanks a location in %s and moves no sample', async (_description, options) => {
  const context = await createTestContext();
  const source = createMovie(options);

  const { items } = await runImport(context, { 'video.mp4': source });

  const stored = await readStoredFile(context, items[0]?.fileUri);
  expect([source.includes(LOCATION), stored.includes(LOCATION)]).toEqual([true, false]);
  expect([stored.length, stored.indexOf(VIDEO_SAMPLE)]).toEqual([
    source.length,
    source.indexOf(VIDEO_SAMPLE),
  ]);
  expect(await readVideoMetadata(context.platform, items[0]?.fileUri ?? '')).toMatchObject({
    width: 640,
    durationSec: 1,
  });
});

it('blanks the loci box of an encoded clip and changes nothing before it', async () => {
  const context = await createTestContext();
  const source = fs.readFileSync(CLIP_PATH);
  const userDataOffset = source.indexOf('udta');

  const { items } = await runImport(context, { 'clip.mp4': source });

  const stored = await readStoredFile(context, items[0]?.fileUri);
  expect([source.includes('loci'), stored.includes('loci')]).toEqual([true, false]);
  expect(stored.subarray(0, userDataOffset)).toEqual(source.subarray(0, userDataOffset));
});
