import type { ReactNode } from 'react';

// TODO
export function RecoveryKeyScreen(): ReactNode { return null; }
