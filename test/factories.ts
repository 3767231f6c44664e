import sharp from 'sharp';

import type { ConsentScope } from '../src/models/consent';
import { createCaptureTime, getLocalDate } from '../src/models/dates';
import { getDefaultTagId } from '../src/models/derivedIds';
import { getTemporaryPath } from '../src/models/filePaths';
import type { MediaItem } from '../src/models/records';
import { selectMediaItem } from '../src/db/queries/mediaItems';
import type { ServiceContext } from '../src/services/context';
import { recordConsent } from '../src/services/consent/consent';
import { storeMediaItem, type NewMediaItem } from '../src/services/media/storeMediaItem';
import { createPatient } from '../src/services/patients/patients';
import { refreshEntitlement } from '../src/services/subscription/billing';
import type { TestContext } from './createTestContext';

export const LEFT_FOREARM_ID = getDefaultTagId('location', 'Left forearm');
export const EXCISION_ID = getDefaultTagId('procedure', 'Excision');

export function createTestPatient(
  context: ServiceContext,
  displayName = 'Chiara Bellini',
): Promise<string> {
  return createPatient(context, { displayName });
}

/** Writes a JPEG of random noise, so no two have the same bytes. Returns its temporary path. */
export async function writeTestPhoto(
  { platform }: Pick<ServiceContext, 'platform'>,
  width = 64,
  height = 48,
): Promise<string> {
  const path = getTemporaryPath(`${platform.crypto.createUuid()}.jpg`);
  const pixels = await platform.crypto.getRandomBytes(width * height * 3);
  const jpeg = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();
  await platform.files.writeBytes(path, jpeg);
  return path;
}

/** Saves a photo in today's visit, for a new patient unless `overrides` names one. */
export async function createTestPhoto(
  context: ServiceContext,
  overrides: Partial<NewMediaItem> = {},
): Promise<MediaItem> {
  const { width = 64, height = 48, capturedAt = context.platform.clock.getTime() } = overrides;
  const { id } = await storeMediaItem(context, {
    patientId: overrides.patientId ?? (await createTestPatient(context)),
    temporaryPath: overrides.temporaryPath ?? (await writeTestPhoto(context, width, height)),
    visit: { date: getLocalDate(capturedAt) },
    locationId: LEFT_FOREARM_ID,
    procedureId: EXCISION_ID,
    kind: 'photo',
    fileExtension: 'jpg',
    width,
    height,
    ...createCaptureTime(capturedAt),
    ...overrides,
  });
  await context.thumbnailMutex.waitForUnlock();
  const item = await selectMediaItem(context.database.reader, id);
  if (!item) throw new Error(`Media item ${id} was not saved`);
  return item;
}

/** Saves `count` photos for one patient. */
export async function createTestPhotos(
  context: ServiceContext,
  count: number,
  overrides: Partial<NewMediaItem> = {},
): Promise<MediaItem[]> {
  const patientId = overrides.patientId ?? (await createTestPatient(context));
  const items: MediaItem[] = [];
  while (items.length < count)
    items.push(await createTestPhoto(context, { ...overrides, patientId }));
  return items;
}

/** Starts or removes a yearly subscription in the store, and caches the store's answer. */
export function setSubscribed(context: TestContext, isActive: boolean): Promise<void> {
  context.platform.billing.setSubscriptionActive(isActive);
  return refreshEntitlement(context);
}

/** Records a consent that the patient signed today. */
export function recordTestConsent(
  context: ServiceContext,
  patientId: string,
  scope: ConsentScope,
): Promise<void> {
  return recordConsent(context, patientId, {
    scope,
    date: getLocalDate(context.platform.clock.getTime()),
    signerName: 'Test signer',
    relationship: 'Patient',
    signature: [
      [
        { x: 10, y: 10 },
        { x: 90, y: 40 },
      ],
    ],
  });
}
