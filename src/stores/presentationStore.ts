import { create } from 'zustand';

/** While a patient holds the device, dialogs and notices wait, because they concern other records. */
export const usePresentationStore = create<{ isPresenting: boolean }>(() => ({
  isPresenting: false,
}));

export function useIsPresenting(): boolean {
  return usePresentationStore((state) => state.isPresenting);
}
