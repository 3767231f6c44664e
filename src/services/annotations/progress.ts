import { selectCalibratedAnnotations } from '../../db/queries/annotations';
import { measureLayer } from '../../models/measurement';
import { groupPhotosByLocation, type LocationProgress } from '../../models/progress';
import type { ServiceContext } from '../context';
import { listTags } from '../tags/tags';
import { getTimeline } from '../visits/visits';

/** Returns each location at which the patient has photos, with what was measured on them. */
export async function getProgress(
  context: ServiceContext,
  patientId: string,
): Promise<LocationProgress[]> {
  const annotations = await selectCalibratedAnnotations(context.database.reader, patientId);
  const measurementsByMediaId = new Map(
    annotations.map(({ mediaId, layers, calibration }) => [
      mediaId,
      layers.flatMap((layer) => measureLayer(layer, calibration) ?? []),
    ]),
  );
  return groupPhotosByLocation(
    await getTimeline(context, patientId),
    await listTags(context, 'location'),
    measurementsByMediaId,
  );
}
