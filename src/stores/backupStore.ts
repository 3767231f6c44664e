import { create } from 'zustand';

export interface BackupJob {
  stage: 'backing-up' | 'verifying' | 'restoring';
  /** From 0 to 1. */
  progress: number;
  cancel: () => void;
}

/** The running backup or restore. It continues behind the lock and on other screens. */
export const useBackupStore = create<{ job: BackupJob | null }>(() => ({ job: null }));
