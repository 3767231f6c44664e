import type { ReactNode } from 'react';

// TODO
export function PatientsScreen(): ReactNode { return null; }
