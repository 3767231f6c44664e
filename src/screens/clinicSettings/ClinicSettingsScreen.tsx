import type { ReactNode } from 'react';

// TODO
export function ClinicSettingsScreen(): ReactNode { return null; }
