import { useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import type { TrashEntry } from '../../models/trash';
import { emptyTrash, purgeFromTrash } from '../../services/trash/purge';
import { restoreFromTrash, restoreWholeTrash } from '../../services/trash/trash';
import { confirmAction } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';

const PURGE_QUESTIONS = {
  patient: {
    title: 'Delete this patient permanently?',
    scope: 'The patient and all of their visits, photos and videos',
  },
  visit: { title: 'Delete this visit permanently?', scope: 'The visit and its photos and videos' },
  mediaItem: {
    title: 'Delete this item permanently?',
    scope: 'The item, its annotations and its comparisons',
  },
  all: {
    title: 'Delete everything in Trash?',
    scope: 'All patients, visits, photos and videos in Trash',
  },
};

/** A purge shorter than this many files finishes before a progress bar could be read. */
const MIN_PROGRESS_FILE_COUNT = 100;

type Selection = TrashEntry | 'all';

interface TrashActions {
  restoreSelection: (selection: Selection) => Promise<unknown>;
  purgeSelection: (selection: Selection) => Promise<unknown>;
  /** From 0 to 1 during a long purge, otherwise null. */
  purgeProgress: number | null;
  isRestoring: boolean;
}

export function useTrashActions(): TrashActions {
  const [purgeProgress, setPurgeProgress] = useState<number | null>(null);
  const isSecondTap = useDoubleTapGuard();

  function reportProgress(completedCount: number, totalCount: number): void {
    if (totalCount >= MIN_PROGRESS_FILE_COUNT)
      setPurgeProgress(Math.floor((completedCount / totalCount) * 100) / 100);
  }

  const restore = useAction('Could not restore', async (context, selection: Selection) => {
    await (selection === 'all'
      ? restoreWholeTrash(context)
      : restoreFromTrash(context, [selection]));
    showToast({ kind: 'success', message: 'Restored' });
  });

  const purge = useAction('Could not delete', async (context, selection: Selection) => {
    const { title, scope } = PURGE_QUESTIONS[selection === 'all' ? 'all' : selection.type];
    const message = `${scope} will be erased, also from your synced devices. This cannot be undone.`;
    if (!(await confirmAction({ title, message, confirmLabel: 'Delete', isDestructive: true })))
      return;
    const purging =
      selection === 'all'
        ? emptyTrash(context, reportProgress)
        : purgeFromTrash(context, [selection], reportProgress);
    await purging.finally(() => setPurgeProgress(null));
    showToast({ message: 'Deleted permanently' });
  });

  return {
    restoreSelection: async (selection) => !isSecondTap() && restore.run(selection),
    purgeSelection: purge.run,
    purgeProgress,
    isRestoring: restore.isRunning,
  };
}
