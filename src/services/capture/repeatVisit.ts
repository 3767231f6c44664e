import { selectRepeatSources } from '../../db/queries/repeatSources';
import { createRepeatPlan, type ShotPlan } from '../../models/shotPlan';
import { mapTagNames } from '../../models/tags';
import type { ServiceContext } from '../context';
import { listTags } from '../tags/tags';

/** Returns null when the visit has no photos. */
export async function getRepeatPlan(
  context: ServiceContext,
  patientId: string,
  visitId: string,
): Promise<ShotPlan | null> {
  const photos = await selectRepeatSources(context.database.reader, patientId);
  const plan = createRepeatPlan(photos, visitId, mapTagNames(await listTags(context, 'location')));
  return plan.views.length > 0 ? plan : null;
}
