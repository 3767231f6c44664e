import type { ReactNode } from 'react';

// TODO
export function SyncSettingsScreen(): ReactNode { return null; }
