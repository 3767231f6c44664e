import type { Entitlement } from './subscription';

/** Stored on this device only. */
export interface Settings {
  lockEnabled: boolean;
  lockTimeoutMin: 0 | 1 | 5 | 15;
  lastBackgroundAt: number | null;
  syncEnabled: boolean;
  lastSyncAt: number | null;
  /** True once the user has confirmed saving the recovery key, or has typed it in. */
  isRecoveryKeySaved: boolean;
  /** When joining an account last replaced the recovery key. Earlier backups need the old key. */
  recoveryKeyReplacedAt: number | null;
  lastBackupAt: number | null;
  patientSort: 'name' | 'lastVisit' | 'added';
  /** True while a patient holds the device; a relaunch then asks for authentication. */
  isPresenting: boolean;
  entitlement: Entitlement | null;
}

export const DEFAULT_SETTINGS: Settings = {
  lockEnabled: false,
  lockTimeoutMin: 1,
  lastBackgroundAt: null,
  syncEnabled: false,
  lastSyncAt: null,
  isRecoveryKeySaved: false,
  recoveryKeyReplacedAt: null,
  lastBackupAt: null,
  patientSort: 'name',
  isPresenting: false,
  entitlement: null,
};
