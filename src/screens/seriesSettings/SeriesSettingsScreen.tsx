import type { ReactNode } from 'react';

// TODO
export function SeriesSettingsScreen(): ReactNode { return null; }
