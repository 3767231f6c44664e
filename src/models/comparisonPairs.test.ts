import { getCaptions } from './comparison';
import { chooseDefaultPair, listComparablePhotos } from './comparisonPairs';
import { MILLISECONDS_PER_DAY } from './dates';
import type { MediaPreview } from './records';

const LOCATION_NAMES = new Map([
  ['arm', 'Left forearm'],
  ['arm-duplicate', 'Left forearm'],
  ['back', 'Upper back'],
]);

function createPhoto(
  id: string,
  day: number,
  locationId = 'arm',
  viewName: string | null = null,
): MediaPreview {
  return {
    id,
    visitId: `visit-${day}`,
    locationId,
    procedureId: 'excision',
    kind: 'photo',
    thumbUri: null,
    rotationDegrees: 0,
    durationSec: null,
    capturedAt: day * MILLISECONDS_PER_DAY,
    utcOffsetMinutes: 0,
    viewName,
    isAnnotated: false,
  };
}

function choosePairIds(photos: MediaPreview[], requiredId?: string): string[] | null {
  const pair = chooseDefaultPair(photos, LOCATION_NAMES, requiredId);
  return pair && [pair.mediaAId, pair.mediaBId];
}

describe('chooseDefaultPair', () => {
  const series = [createPhoto('first', 1), createPhoto('middle', 2), createPhoto('last', 3)];

  it('takes the oldest and the newest photo of one location', () => {
    expect(choosePairIds([createPhoto('older', 0, 'back'), ...series])).toEqual(['first', 'last']);
  });

  it('keeps to one view when views are set', () => {
    const photos = [
      createPhoto('overview', 1, 'arm', 'Overview'),
      createPhoto('before', 1, 'arm', 'Detail'),
      createPhoto('after', 2, 'arm', 'Detail'),
    ];

    expect(choosePairIds(photos)).toEqual(['before', 'after']);
  });

  it('prefers two visits to two shots of one visit', () => {
    expect(
      choosePairIds([...series, createPhoto('shot', 4, 'back'), createPhoto('retake', 4, 'back')]),
    ).toEqual(['first', 'last']);
  });

  it('treats two locations with one name as the same', () => {
    expect(choosePairIds([...series, createPhoto('synced', 4, 'arm-duplicate')])).toEqual([
      'first',
      'synced',
    ]);
  });

  it('falls back to photos of different locations', () => {
    expect(choosePairIds([createPhoto('arm', 1), createPhoto('back', 2, 'back')])).toEqual([
      'arm',
      'back',
    ]);
  });

  it.each([
    ['first', ['first', 'last']],
    ['middle', ['first', 'middle']],
  ])('includes the required photo %s', (requiredId, expected) => {
    expect(choosePairIds(series, requiredId)).toEqual(expected);
  });

  it('returns null for one photo', () => {
    expect(choosePairIds([createPhoto('only', 1)])).toBeNull();
  });
});

it('listComparablePhotos leaves out videos', () => {
  const photo = createPhoto('photo', 1);
  const items = [photo, { ...createPhoto('video', 1), kind: 'video' as const }];

  expect(
    listComparablePhotos([
      { id: 'visit', date: '1970-01-02', note: null, isRecovered: false, items },
    ]),
  ).toEqual([photo]);
});

it('getCaptions calls the earlier photo Before after a swap', () => {
  expect(getCaptions({ a: createPhoto('later', 1), b: createPhoto('earlier', 0) })).toMatchObject({
    a: { title: 'After' },
    b: { title: 'Before', detail: '1 Jan 1970 · 1 day earlier' },
  });
});
