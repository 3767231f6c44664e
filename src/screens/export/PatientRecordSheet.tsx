import type { ReactNode } from 'react';

// TODO
export function PatientRecordSheet(props: { patientId: string; onClose: () => void }): ReactNode { return null; }
