import dayjs from 'dayjs';

import { createCaptureTime, getLocalDate } from '../../src/models/dates';
import { getDefaultTagId } from '../../src/models/derivedIds';
import type { ServiceContext } from '../../src/services/context';
import { storeMediaItem } from '../../src/services/media/storeMediaItem';
import { createPatient } from '../../src/services/patients/patients';
import { createVisit } from '../../src/services/visits/visits';
import { PHOTO_CATALOG } from './photoCatalog';
import type { SamplePatient, SampleTreatment } from './samplePatients';
import { SAMPLE_PATIENTS } from './samplePatients';
import { fetchSamplePhoto } from './samplePhotoUris';
import { findPatientId, writeTemporaryJpeg } from './sampleRecords';

async function addTreatment(
  context: ServiceContext,
  patientId: string,
  { subject, location, procedure, visits }: SampleTreatment,
): Promise<void> {
  const now = dayjs(context.platform.clock.getTime());
  for (const [visitIndex, { daysAgo, note }] of visits.entries()) {
    const visitTime = now.subtract(daysAgo, 'day').valueOf();
    const visitId = await createVisit(context, patientId, { date: getLocalDate(visitTime), note });
    const photos = PHOTO_CATALOG.filter(
      (photo) => photo.subject === subject && photo.visitIndex === visitIndex,
    );
    for (const [photoIndex, { name, viewName, width, height }] of photos.entries()) {
      await storeMediaItem(context, {
        temporaryPath: await writeTemporaryJpeg(context, await fetchSamplePhoto(name)),
        patientId,
        visit: { id: visitId },
        locationId: getDefaultTagId('location', location),
        procedureId: getDefaultTagId('procedure', procedure),
        kind: 'photo',
        fileExtension: 'jpg',
        width,
        height,
        viewName,
        cameraFacing: 'back',
        flashMode: 'off',
        // A millisecond apart, which keeps the order of the views and stays on the visit's date.
        ...createCaptureTime(visitTime - photos.length + photoIndex),
      });
    }
  }
}

/** Resolves when the thumbnails exist. A patient who is already in the library is skipped. */
export async function loadSampleData(
  context: ServiceContext,
  patientNames?: string[],
): Promise<void> {
  const samplePatients: readonly SamplePatient[] = SAMPLE_PATIENTS.filter(
    ({ displayName }) => patientNames?.includes(displayName) ?? true,
  );
  for (const { treatment, ...patient } of samplePatients) {
    if (await findPatientId(context, patient.displayName)) {
      continue;
    }
    const patientId = await createPatient(context, patient);
    if (treatment) {
      await addTreatment(context, patientId, treatment);
    }
  }
  await context.thumbnailMutex.waitForUnlock();
}
