import type { ReactNode } from 'react';

// TODO
export function PatientPickerSheet(props: { selectedId?: string; onSelect: (patientId: string) => void; onClose: () => void }): ReactNode { return null; }
