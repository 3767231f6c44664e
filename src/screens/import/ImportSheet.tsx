import type { ReactNode } from 'react';

// TODO
export function ImportSheet(props: { patientId: string; visitId?: string; onClose: () => void }): ReactNode { return null; }
