import { createActivityStore } from '../sync/activity';
import { createServerUrlSchema, getSyncStatus } from './sync';

it.each([
  [' Sync.Clinic.example/ ', 'https://sync.clinic.example'],
  ['HTTPS://clinic.example:8443/Sameframe/', 'https://clinic.example:8443/Sameframe'],
])('reads the server address "%s"', (address, expectedUrl) => {
  expect(createServerUrlSchema(false).parse(address)).toBe(expectedUrl);
});

it.each([
  '',
  'https://',
  'two words',
  'ftp://clinic.example',
  'user@clinic.example',
  'clinic.example?x=1',
])('refuses the server address "%s"', (address) => {
  expect(createServerUrlSchema(true).safeParse(address).success).toBe(false);
});

describe('getSyncStatus', () => {
  const BUSY_ACTIVITY = { ...createActivityStore().getState(), isBusy: true, completedCount: 2 };
  const EMPTY_BACKLOG = {
    recordCount: 0,
    uploadCount: 0,
    downloadCount: 0,
    refusedCount: 0,
    rejectedCount: 0,
    deferredCount: 0,
  };

  it('counts the sent part of a file toward the progress', () => {
    const activity = { ...BUSY_ACTIVITY, transferProgress: { video: 0.5 } };

    expect(getSyncStatus(activity, { ...EMPTY_BACKLOG, uploadCount: 2 }, true)).toEqual({
      state: 'syncing',
      progress: 0.625,
    });
  });

  it('is synced as soon as the backlog is empty', () => {
    expect(getSyncStatus(BUSY_ACTIVITY, EMPTY_BACKLOG, true)).toEqual({ state: 'synced' });
  });

  it('is syncing while a pull has further pages', () => {
    expect(getSyncStatus({ ...BUSY_ACTIVITY, hasMorePages: true }, EMPTY_BACKLOG, true)).toEqual({
      state: 'syncing',
      progress: null,
    });
  });
});
