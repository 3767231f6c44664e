import { getUserMessage, hasErrorCode } from '../models/errors';
import { showAlert } from '../stores/dialogStore';
import { openPaywall } from '../stores/paywallStore';

/** Tells the user about a failed action: the Paywall for a plan limit, otherwise a dialog. */
export function reportError(title: string, error: unknown): void {
  if (hasErrorCode(error, 'cancelled')) return;
  if (hasErrorCode(error, 'free-cap-reached')) return openPaywall('cap');
  if (hasErrorCode(error, 'subscription-required')) return openPaywall('batch');
  void showAlert({ title, message: getUserMessage(error) });
}
