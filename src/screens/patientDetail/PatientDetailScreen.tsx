import type { ReactNode } from 'react';

// TODO
export function PatientDetailScreen(): ReactNode { return null; }
