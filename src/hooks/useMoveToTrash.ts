import type { TrashTarget } from '../models/trash';
import { moveToTrash, restoreFromTrash } from '../services/trash/trash';
import { showToast } from '../stores/toastStore';
import { reportError } from './reportError';
import { useAction, type Action } from './useAction';

/** Moves the targets to the trash and shows "<description> moved to Trash" with Undo. */
export function useMoveToTrash(): Action<[targets: TrashTarget[], description: string], void> {
  return useAction('Could not move to Trash', async (context, targets, description) => {
    await moveToTrash(context, targets);
    const undoDeletion = () =>
      restoreFromTrash(context, targets).catch((error) => reportError('Could not undo', error));
    showToast({
      message: `${description} moved to Trash`,
      action: { label: 'Undo', onPress: undoDeletion },
    });
  });
}
