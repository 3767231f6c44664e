import type { ReactNode } from 'react';

// TODO
export function SettingsScreen(): ReactNode { return null; }
