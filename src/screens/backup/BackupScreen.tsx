import type { ReactNode } from 'react';

// TODO
export function BackupScreen(): ReactNode { return null; }
