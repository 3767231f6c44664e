import { AppError } from '../models/errors';
import { formatCount } from '../models/text';
import type { ServiceContext } from '../services/context';
import {
  countRemovedComparisons,
  reassignMedia,
  undoReassignment,
  type AssignmentChanges,
} from '../services/media/reassignMedia';
import { getPatient } from '../services/patients/patients';
import { confirmAction } from '../stores/dialogStore';
import { showToast } from '../stores/toastStore';
import { reportError } from './reportError';
import { useAction, type Action } from './useAction';

async function confirmComparisonRemoval(
  context: ServiceContext,
  mediaIds: string[],
  patientId: string,
): Promise<void> {
  const comparisonCount = await countRemovedComparisons(context, mediaIds, patientId);
  if (comparisonCount === 0) return;
  const isConfirmed = await confirmAction({
    title: `Remove ${formatCount(comparisonCount, 'saved comparison')}?`,
    message: 'A comparison needs both of its photos in one record. The photos themselves are kept.',
    confirmLabel: 'Move and remove',
    isDestructive: true,
  });
  if (!isConfirmed) throw new AppError('cancelled', 'The user kept the comparisons');
}

async function describeChanges(
  context: ServiceContext,
  itemCount: number,
  { patientId, visit, locationId }: AssignmentChanges,
): Promise<string> {
  const items = formatCount(itemCount, 'item');
  const patient = patientId && (await getPatient(context, patientId));
  if (patient) return `${items} moved to ${patient.displayName}`;
  if (visit) return `${items} moved to another visit`;
  return `${locationId ? 'Location' : 'Procedure'} changed for ${items}`;
}

/** Asks before a saved comparison is removed, applies the changes and shows a toast with Undo. */
export function useReassignMedia(): Action<[mediaIds: string[], changes: AssignmentChanges], void> {
  return useAction('Could not make the change', async (context, mediaIds, changes) => {
    if (changes.patientId) await confirmComparisonRemoval(context, mediaIds, changes.patientId);
    const message = await describeChanges(context, mediaIds.length, changes);
    const reassignment = await reassignMedia(context, mediaIds, changes);
    const undoChanges = () =>
      undoReassignment(context, reassignment).catch((error) =>
        reportError('Could not undo', error),
      );
    showToast({ message, action: { label: 'Undo', onPress: undoChanges } });
  });
}
