import { useState } from 'react';

import type { MediaPreview } from '../../models/records';

interface Selection {
  id: string;
  index: number;
  /** The item that left the list while it was shown. Undo brings the viewer back to it. */
  removedId?: string;
}

interface CurrentItem {
  /** Undefined when `items` is empty. */
  item: MediaPreview | undefined;
  index: number;
  selectIndex: (index: number) => void;
}

function followSelection(selection: Selection, items: MediaPreview[]): Selection {
  const restoredIndex = items.findIndex(({ id }) => id === selection.removedId);
  if (selection.removedId && restoredIndex >= 0)
    return { id: selection.removedId, index: restoredIndex };

  const index = items.findIndex(({ id }) => id === selection.id);
  if (index >= 0) return index === selection.index ? selection : { ...selection, index };

  const nextIndex = Math.min(selection.index, items.length - 1);
  const nextItem = items[nextIndex];
  return nextItem ? { id: nextItem.id, index: nextIndex, removedId: selection.id } : selection;
}

/** Follows one item while `items` changes, and moves to the next when that one is removed. */
export function useCurrentItem(items: MediaPreview[], initialId: string): CurrentItem {
  const [previousSelection, setSelection] = useState<Selection>({ id: initialId, index: 0 });
  const selection = followSelection(previousSelection, items);
  if (selection !== previousSelection) setSelection(selection);

  function selectIndex(index: number): void {
    const item = items[index];
    if (item) setSelection({ id: item.id, index });
  }

  return { item: items[selection.index], index: selection.index, selectIndex };
}
