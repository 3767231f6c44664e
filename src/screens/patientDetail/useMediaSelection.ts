import { useMemo, useState } from 'react';

import type { MediaPreview } from '../../models/records';
import type { TimelineVisit } from '../../models/timeline';

export interface MediaSelection {
  isActive: boolean;
  /** The selected items in timeline order. */
  items: MediaPreview[];
  areSelected: (items: MediaPreview[]) => boolean;
  /** Selects all of `items`, or deselects them when all are selected already. */
  toggleItems: (items: MediaPreview[]) => void;
  startSelecting: () => void;
  stopSelecting: () => void;
}

/** Only items in `visits` count, so an action never reaches one that a filter hides. */
export function useMediaSelection(visits: TimelineVisit[]): MediaSelection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const selectedItems = useMemo(
    () => (ids ? visits.flatMap((visit) => visit.items.filter((item) => ids.has(item.id))) : []),
    [visits, ids],
  );

  function areSelected(items: MediaPreview[]): boolean {
    return items.every((item) => ids?.has(item.id));
  }

  function toggleItems(items: MediaPreview[]): void {
    const nextIds = new Set(ids);
    const method = areSelected(items) ? 'delete' : 'add';
    items.forEach((item) => nextIds[method](item.id));
    setIds(nextIds);
  }

  return {
    isActive: ids !== null,
    items: selectedItems,
    areSelected,
    toggleItems,
    startSelecting: () => setIds(new Set()),
    stopSelecting: () => setIds(null),
  };
}
