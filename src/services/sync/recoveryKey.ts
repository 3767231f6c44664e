import { getRecoveryKeyLines } from '../../models/recoveryKey';
import { loadRecoveryKey } from '../../sync/keyStore';
import type { ServiceContext } from '../context';
import { confirmDeviceOwner } from '../deviceOwner';
import { updateSettings } from '../settings';

/** Returns the key without authentication, for its first showing. Creates it on first use. */
export function getRecoveryKey(context: ServiceContext): Promise<string> {
  return loadRecoveryKey(context.platform);
}

/** Returns the key after device authentication, or null when that fails. */
export async function revealRecoveryKey(context: ServiceContext): Promise<string | null> {
  const isOwner = await confirmDeviceOwner(context, 'Show your recovery key');
  return isOwner ? getRecoveryKey(context) : null;
}

export function confirmRecoveryKeySaved(context: ServiceContext): Promise<void> {
  return updateSettings(context, { isRecoveryKeySaved: true });
}

export async function printRecoveryKey(context: ServiceContext): Promise<void> {
  const lines = getRecoveryKeyLines(await getRecoveryKey(context));
  await context.platform.printer.printHtml(`<!doctype html>
<html lang="en">
  <head><meta charset="utf-8"><title>Sameframe recovery key</title></head>
  <body style="font: 12pt/1.5 sans-serif; margin: 48pt">
    <h1>Sameframe recovery key</h1>
    <pre style="font: 20pt/1.7 monospace; border: 1pt solid; border-radius: 8pt; padding: 20pt">${lines.join('\n')}</pre>
    <p>You need this key to sync another device or to restore a backup. Nobody can reset it.</p>
    <p>With this key and your sign-in or a backup file, anyone can read your patients’ records.
      Keep this page locked away.</p>
  </body>
</html>`);
}
