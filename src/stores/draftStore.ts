import { create } from 'zustand';

/** Unfinished forms and annotations by key. They live in memory and outlast the lock. */
const useDraftStore = create<Record<string, unknown>>(() => ({}));

interface DraftSlot<Draft> {
  readDraft(): Draft | undefined;
  writeDraft(draft: Draft): void;
  clearDraft(): void;
}

/** `key` names the form and its record, such as `patient:${id}`, and so fixes the draft's type. */
export function getDraftSlot<Draft>(key: string): DraftSlot<Draft> {
  return {
    readDraft: () => useDraftStore.getState()[key] as Draft | undefined,
    writeDraft: (draft) => useDraftStore.setState({ [key]: draft }),
    clearDraft: () => useDraftStore.setState({ [key]: undefined }),
  };
}
