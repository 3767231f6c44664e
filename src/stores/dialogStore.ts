import { create } from 'zustand';

interface AlertOptions {
  title: string;
  message?: string;
  confirmLabel?: string;
}

interface ConfirmOptions extends AlertOptions {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

/** A queue: only the first request is visible. */
export const useDialogStore = create<{ requests: DialogRequest[] }>(() => ({ requests: [] }));

function enqueueDialog(options: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => {
    useDialogStore.setState(({ requests }) => ({
      requests: [...requests, { ...options, resolve }],
    }));
  });
}

/** Resolves to false when the dialog is cancelled or dismissed. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  return enqueueDialog({ cancelLabel: 'Cancel', ...options });
}

export function confirmDiscardChanges(): Promise<boolean> {
  return confirmAction({
    title: 'Discard changes?',
    message: 'Your changes have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

export async function showAlert(options: AlertOptions): Promise<void> {
  await enqueueDialog({ confirmLabel: 'OK', ...options });
}

export function resolveDialog(request: DialogRequest, isConfirmed: boolean): void {
  useDialogStore.setState(({ requests }) => ({
    requests: requests.filter((other) => other !== request),
  }));
  request.resolve(isConfirmed);
}

export function dismissDialogs(): void {
  useDialogStore.getState().requests.forEach((request) => resolveDialog(request, false));
}
