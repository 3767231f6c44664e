import type { ReactNode } from 'react';

// TODO
export function SyncSettingsGroup(): ReactNode { return null; }
