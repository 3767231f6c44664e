import type { IconName } from '../../components/icons/iconSymbols';
import { formatRecentTime } from '../../models/dates';
import type { SyncStatus } from '../../models/sync';
import { formatPercent } from '../../models/text';
import type { Tone } from '../../theme/tones';

interface StatusAppearance {
  label: string;
  message: string;
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<SyncStatus['state'], StatusAppearance> = {
  off: {
    label: 'Sync off',
    message: 'New changes stay on this device.',
    icon: 'cloudOff',
    tone: 'secondary',
  },
  syncing: {
    label: 'Syncing',
    message: 'You can keep working. Leave Sameframe open to finish sooner.',
    icon: 'sync',
    tone: 'action',
  },
  synced: {
    label: 'Synced',
    message: 'Everything is up to date.',
    icon: 'cloudDone',
    tone: 'success',
  },
  waiting: {
    label: 'Waiting for files',
    message: 'Another device has not uploaded some originals yet. Open Sameframe on that device.',
    icon: 'cloudDownload',
    tone: 'secondary',
  },
  offline: {
    label: 'Offline – will sync',
    message: 'Your changes are saved on this device and will sync when the server can be reached.',
    icon: 'offline',
    tone: 'secondary',
  },
  'signed-out': {
    label: 'Sign in to sync',
    message: 'Your sign-in has ended. Everything on this device is safe.',
    icon: 'account',
    tone: 'warning',
  },
  'key-mismatch': {
    label: 'Recovery key needed',
    message: 'This account uses another recovery key. Sign in again to enter it.',
    icon: 'key',
    tone: 'warning',
  },
  'cloud-full': {
    label: 'Cloud storage full',
    message:
      'Everything on this device is safe. Empty the Trash or ask for more storage, and sync will continue.',
    icon: 'cloudError',
    tone: 'destructive',
  },
  'device-full': {
    label: 'Device storage low',
    message: 'Downloads are paused to leave room for new photos. Free some space on this device.',
    icon: 'storage',
    tone: 'warning',
  },
  'server-error': {
    label: 'Sync error',
    message:
      'The server is not answering properly. Your records are safe, and sync will try again.',
    icon: 'cloudError',
    tone: 'destructive',
  },
  'device-error': {
    label: 'Sync error',
    message: 'Sameframe could not use its storage. Your records are safe, and sync will try again.',
    icon: 'cloudError',
    tone: 'destructive',
  },
  refused: {
    label: 'Sync error',
    message: 'Some items did not sync. Everything on this device is safe.',
    icon: 'cloudError',
    tone: 'destructive',
  },
};

export function getStatusAppearance(status: SyncStatus): StatusAppearance {
  const appearance = APPEARANCES[status.state];
  if (status.state !== 'syncing') return appearance;
  return {
    ...appearance,
    label: status.progress ? `Syncing ${formatPercent(status.progress)}` : 'Syncing…',
  };
}

export function formatLastSync(lastSyncAt: number | null, now: number): string {
  return lastSyncAt === null
    ? 'Not synced yet.'
    : `Last synced ${formatRecentTime(lastSyncAt, now)}.`;
}
