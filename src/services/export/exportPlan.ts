import { selectComparedPhotos } from '../../db/queries/comparisons';
import { getScaleNote } from '../../models/alignment';
import { getCaptions, SIDES, type ComparedPhoto } from '../../models/comparison';
import { isPurposeAllowed } from '../../models/consent';
import { formatDate, getCaptureDate } from '../../models/dates';
import { AppError } from '../../models/errors';
import type {
  ExportCaption,
  ExportContent,
  ExportDrawing,
  ExportHeader,
  ExportRequest,
} from '../../models/export';
import { formatPatientIdentifiers } from '../../models/patient';
import type { MediaItem } from '../../models/records';
import { findTagById, type Tag } from '../../models/tags';
import { getClinicProfile } from '../clinic';
import { getComparedPhotos } from '../comparisons/comparisons';
import { getConsentScope } from '../consent/consent';
import type { ServiceContext } from '../context';
import { getPatient } from '../patients/patients';
import { getPlan } from '../subscription/plan';
import { listTags } from '../tags/tags';

export type ExportPlan = { hasConsent: boolean } & (
  { kind: 'drawings'; drawings: ExportDrawing[] } | { kind: 'video'; video: MediaItem }
);

function getItems(content: ExportContent): ComparedPhoto[] {
  return content.kind === 'photo' ? [content.photo] : [content.photos.a, content.photos.b];
}

async function readContents(
  context: ServiceContext,
  { subject, options }: ExportRequest,
): Promise<ExportContent[]> {
  const { mode, showsAnnotations } = options;
  if (subject.kind === 'media') {
    const { mediaId } = subject;
    const photo = (await selectComparedPhotos(context.database.reader, [mediaId])).get(mediaId);
    if (!photo) throw new AppError('not-found', `Media item ${mediaId} is trashed or purged`);
    return [{ kind: 'photo', photo, showsAnnotations }];
  }
  return Promise.all(
    subject.views.map(async (view) => ({
      kind: 'comparison' as const,
      view: { ...view, mode: mode ?? view.mode, showsAnnotations },
      photos: await getComparedPhotos(context, view),
    })),
  );
}

/** Returns, for example, "Left forearm · Close-up". */
function formatLocation(items: MediaItem[], locations: Tag[]): string | null {
  const descriptions = items.map(({ locationId, viewName }) =>
    [findTagById(locations, locationId)?.name, viewName].filter(Boolean).join(' · '),
  );
  return [...new Set(descriptions)].join(' / ') || null;
}

function createCaptions(content: ExportContent): ExportCaption[] {
  if (content.kind === 'photo') {
    return [{ side: 'a', title: 'Taken', detail: formatDate(getCaptureDate(content.photo)) }];
  }
  const captions = getCaptions(content.photos);
  return SIDES.map((side) => ({
    side,
    title: captions[side].title,
    detail: captions[side].detail,
  }));
}

/** Decides what an export shows. The preview and the file are both drawn from the result. */
export async function getExportPlan(
  context: ServiceContext,
  request: ExportRequest,
): Promise<ExportPlan> {
  const { patientId, options } = request;
  const contents = await readContents(context, request);
  const items = contents.flatMap(getItems);
  const patient = await getPatient(context, patientId);
  // Otherwise one patient's name and consent would cover another's photo.
  if (!patient || items.length === 0 || items.some((item) => item.patientId !== patientId)) {
    throw new AppError('not-found', `The subject does not belong to patient ${patientId}`);
  }

  const hasConsent = isPurposeAllowed(await getConsentScope(context, patientId), options.purpose);
  const video = items.find((item) => item.kind === 'video');
  if (video) return { kind: 'video', video, hasConsent };

  const { isSubscribed } = await getPlan(context);
  const locations = await listTags(context, 'location');
  const { clinicName } = await getClinicProfile(context);
  const showsIdentifiers = options.showsIdentifiers && options.purpose === 'care';

  const drawings = contents.map((content): ExportDrawing => {
    const header: ExportHeader = {
      clinicName: options.format === 'pdf' ? clinicName : null,
      location: options.showsLabels ? formatLocation(getItems(content), locations) : null,
      patient: showsIdentifiers
        ? { name: patient.displayName, identifiers: formatPatientIdentifiers(patient) }
        : null,
    };
    return {
      content,
      header: Object.values(header).some(Boolean) ? header : null,
      captions: options.showsLabels ? createCaptions(content) : [],
      scaleNote: content.kind === 'comparison' ? getScaleNote(content.photos, content.view) : null,
      hasWatermark: !isSubscribed,
    };
  });
  return { kind: 'drawings', drawings, hasConsent };
}
