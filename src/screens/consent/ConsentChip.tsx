import type { ReactNode } from 'react';

// TODO
export function ConsentChip(props: { patientId: string }): ReactNode { return null; }
