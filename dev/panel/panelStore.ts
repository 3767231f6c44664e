import { create } from 'zustand';

export const usePanelStore = create(() => ({ isOpen: false, isHidden: false }));

export function setPanelOpen(isOpen: boolean): void {
  usePanelStore.setState({ isOpen });
}

/** Removes the panel and its tab for the rest of this launch. */
export function hidePanel(): void {
  usePanelStore.setState({ isHidden: true });
}
