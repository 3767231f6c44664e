import type { ReactNode } from 'react';

// TODO
export function SyncChip(): ReactNode { return null; }
