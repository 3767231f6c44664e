import { createRepeatPlan, type RepeatSource } from './shotPlan';

const LOCATION_NAMES = new Map([
  ['arm', 'Left forearm'],
  ['arm-from-second-device', 'Left forearm'],
  ['back', 'Back'],
]);

function createPhoto(
  id: string,
  visitId: string,
  overrides: Partial<RepeatSource> = {},
): RepeatSource {
  return {
    id,
    visitId,
    locationId: 'arm',
    procedureId: 'excision',
    viewName: null,
    referenceMediaId: null,
    guide: 'none',
    cameraFacing: null,
    flashMode: null,
    ...overrides,
  };
}

function listReferenceIds(photos: RepeatSource[]): unknown[] {
  return createRepeatPlan(photos, 'last', LOCATION_NAMES).views.map(
    (view) => view.settings.referenceMediaId,
  );
}

it('replays the photos of the visit in order, each with its settings', () => {
  const settings = { guide: 'grid', cameraFacing: 'front', flashMode: 'on' } as const;
  const photos = [
    createPhoto('other', 'first'),
    createPhoto('a', 'last', { viewName: 'Detail', ...settings }),
    createPhoto('b', 'last', { locationId: 'back' }),
  ];

  expect(createRepeatPlan(photos, 'last', LOCATION_NAMES).views).toMatchObject([
    { label: 'Detail', viewName: 'Detail', settings: { ...settings, tags: { locationId: 'arm' } } },
    {
      label: 'Photo 2',
      viewName: null,
      settings: { cameraFacing: 'back', tags: { locationId: 'back' } },
    },
  ]);
});

it('takes the first photo of the location and view as the reference', () => {
  const photos = [
    createPhoto('other-site', 'first', { viewName: 'Detail', locationId: 'back' }),
    createPhoto('baseline', 'first', { viewName: 'Detail', locationId: 'arm-from-second-device' }),
    createPhoto('middle', 'second', { viewName: 'Detail' }),
    createPhoto('latest', 'last', { viewName: 'Detail', referenceMediaId: 'middle' }),
  ];

  expect(listReferenceIds(photos)).toEqual(['baseline']);
});

it('follows the references of a photo without a view name', () => {
  const photos = [
    createPhoto('unrelated', 'first'),
    createPhoto('baseline', 'first', { referenceMediaId: 'trashed' }),
    createPhoto('middle', 'second', { referenceMediaId: 'baseline' }),
    createPhoto('latest', 'last', { referenceMediaId: 'middle' }),
  ];

  expect(listReferenceIds(photos)).toEqual(['baseline']);
});

it('gives two lesions with one location and view name their own references', () => {
  const photos = [
    createPhoto('a', 'last', { viewName: 'Detail' }),
    createPhoto('b', 'last', { viewName: 'Detail' }),
  ];

  expect(listReferenceIds(photos)).toEqual(['a', 'b']);
});

it('stops at a cycle of references', () => {
  const photos = [
    createPhoto('a', 'first', { referenceMediaId: 'b' }),
    createPhoto('b', 'last', { referenceMediaId: 'a' }),
  ];

  expect(listReferenceIds(photos)).toEqual(['a']);
});
