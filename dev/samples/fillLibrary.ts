import dayjs from 'dayjs';

import { createCaptureTime, getLocalDate } from '../../src/models/dates';
import { getDefaultTagId } from '../../src/models/derivedIds';
import type { Size } from '../../src/models/geometry';
import type { ServiceContext } from '../../src/services/context';
import { storeMediaItem } from '../../src/services/media/storeMediaItem';
import { createPatient } from '../../src/services/patients/patients';
import { getPlan } from '../../src/services/subscription/plan';
import { fetchSamplePhoto } from './samplePhotoUris';
import { findPatientId, writeTemporaryJpeg } from './sampleRecords';

const PATIENT_NAME = 'Zoe Whitfield';
const PHOTO_EDGE_LENGTH = 400;
const PHOTOS_PER_VISIT = 10;

async function createSmallPhoto(context: ServiceContext): Promise<Size & { bytes: Uint8Array }> {
  const { files, images } = context.platform;
  const originalPath = await writeTemporaryJpeg(
    context,
    await fetchSamplePhoto('backMole-0-close-up'),
  );
  const { path, ...size } = await images.resizeImage(originalPath, PHOTO_EDGE_LENGTH);
  const bytes = await files.readBytes(path);
  await Promise.all([files.deleteFile(originalPath), files.deleteFile(path)]);
  return { ...size, bytes };
}

/** Adds small photos to weekly visits of one patient until the library has `itemCount` items. */
export async function fillLibrary(context: ServiceContext, itemCount: number): Promise<void> {
  const { activeItemCount } = await getPlan(context);
  if (activeItemCount >= itemCount) {
    return;
  }
  const patientId =
    (await findPatientId(context, PATIENT_NAME)) ??
    (await createPatient(context, { displayName: PATIENT_NAME }));
  const { bytes, ...size } = await createSmallPhoto(context);
  const now = dayjs(context.platform.clock.getTime());

  for (let index = activeItemCount; index < itemCount; index++) {
    const capturedAt =
      now.subtract(1 + Math.floor(index / PHOTOS_PER_VISIT), 'week').valueOf() + index;
    await storeMediaItem(context, {
      temporaryPath: await writeTemporaryJpeg(context, bytes),
      patientId,
      visit: { date: getLocalDate(capturedAt) },
      locationId: getDefaultTagId('location', 'Upper back'),
      procedureId: getDefaultTagId('procedure', 'Mole monitoring'),
      kind: 'photo',
      fileExtension: 'jpg',
      isExemptFromCap: true,
      ...size,
      ...createCaptureTime(capturedAt),
    });
  }
  await context.thumbnailMutex.waitForUnlock();
}
