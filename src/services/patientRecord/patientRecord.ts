import { selectComparedPhotos } from '../../db/queries/comparisons';
import { selectTotalByteCount } from '../../db/queries/mediaItems';
import type { ComparedPhoto } from '../../models/comparison';
import { AppError } from '../../models/errors';
import type { PatientProfile } from '../../models/patient';
import type { Comparison, Consent } from '../../models/records';
import { mapTagNames } from '../../models/tags';
import { normalizeText } from '../../models/text';
import type { TimelineVisit } from '../../models/timeline';
import { getClinicProfile } from '../clinic';
import { listComparisons } from '../comparisons/comparisons';
import { listConsents } from '../consent/consent';
import type { ServiceContext } from '../context';
import { getPatient } from '../patients/patients';
import { listTags } from '../tags/tags';
import { getTimeline } from '../visits/visits';

export interface RecordItem extends ComparedPhoto {
  /** Counts from 1 through the whole record. The PDF prints it, and the file name starts with it. */
  number: number;
  location: string | null;
  procedure: string | null;
  archivePath: string;
}

export interface RecordVisit extends Pick<TimelineVisit, 'id' | 'date' | 'note'> {
  items: RecordItem[];
}

/** Everything about a patient that is not in the trash. */
export interface PatientRecord {
  patient: PatientProfile;
  clinicName: string | null;
  /** Oldest first. */
  visits: RecordVisit[];
  comparisons: Comparison[];
  /** Newest first. */
  consents: Consent[];
}

export interface RecordSummary {
  patientName: string;
  visitCount: number;
  photoCount: number;
  videoCount: number;
  byteCount: number;
}

/** Keeps only ASCII letters and digits, so the result is a valid name on every file system. */
function createSlug(text: string): string {
  return (normalizeText(text).match(/[a-z0-9]+/g) ?? []).join('-');
}

async function getExistingPatient(context: ServiceContext, id: string): Promise<PatientProfile> {
  const patient = await getPatient(context, id);
  if (!patient) throw new AppError('not-found', `Patient ${id} does not exist`);
  return patient;
}

export async function getPatientRecord(
  context: ServiceContext,
  patientId: string,
): Promise<PatientRecord> {
  const patient = await getExistingPatient(context, patientId);
  const timeline = (await getTimeline(context, patientId)).reverse();
  const mediaIds = timeline.flatMap((visit) => visit.items.map((item) => item.id));
  const itemsById = await selectComparedPhotos(context.database.reader, mediaIds);
  const locationNames = mapTagNames(await listTags(context, 'location'));
  const procedureNames = mapTagNames(await listTags(context, 'procedure'));

  let itemCount = 0;
  function createRecordItem(item: ComparedPhoto, visitDate: string): RecordItem {
    const number = ++itemCount;
    const location = locationNames.get(item.locationId) ?? null;
    const baseName = createSlug(`${String(number).padStart(4, '0')} ${location ?? ''}`);
    return {
      ...item,
      number,
      location,
      procedure: procedureNames.get(item.procedureId) ?? null,
      archivePath: `originals/${createSlug(visitDate)}/${baseName}.${item.fileExtension}`,
    };
  }

  return {
    patient,
    clinicName: (await getClinicProfile(context)).clinicName,
    visits: timeline.map(({ id, date, note, items }) => ({
      id,
      date,
      note,
      items: items
        .flatMap((preview) => itemsById.get(preview.id) ?? [])
        .map((item) => createRecordItem(item, date)),
    })),
    comparisons: (await listComparisons(context, patientId)).map((summary) => summary.comparison),
    consents: await listConsents(context, patientId),
  };
}

export function getRecordItems(visits: RecordVisit[]): RecordItem[] {
  return visits.flatMap((visit) => visit.items);
}

export function sumByteCounts(items: RecordItem[]): number {
  return items.reduce((sum, item) => sum + item.byteCount, 0);
}

export async function getRecordSummary(
  context: ServiceContext,
  patientId: string,
): Promise<RecordSummary> {
  const patient = await getExistingPatient(context, patientId);
  const visits = await getTimeline(context, patientId);
  const items = visits.flatMap((visit) => visit.items);
  const photoCount = items.filter((item) => item.kind === 'photo').length;
  return {
    patientName: patient.displayName,
    visitCount: visits.length,
    photoCount,
    videoCount: items.length - photoCount,
    byteCount: await selectTotalByteCount(
      context.database.reader,
      items.map((item) => item.id),
    ),
  };
}
