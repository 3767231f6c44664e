import type { ReactNode } from 'react';

// TODO
export function TagSettingsScreen(): ReactNode { return null; }
