import { create } from 'zustand';

import { getUserMessage } from '../models/errors';

export interface ToastOptions {
  message: string;
  kind?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => unknown };
}

export const useToastStore = create<{ toast: ToastOptions | null }>(() => ({ toast: null }));

/** Replaces the visible toast, if there is one. */
export function showToast(toast: ToastOptions): void {
  useToastStore.setState({ toast });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getUserMessage(error), kind: 'error' });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
