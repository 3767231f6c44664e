import type { ReactNode } from 'react';

// TODO
export function BackupReminder(): ReactNode { return null; }
