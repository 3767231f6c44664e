import type { ReactNode } from 'react';
import type { VisitChoice } from '../../services/media/assignment';
// TODO
export function VisitPickerSheet(props: { patientId: string; selectedId?: string; onSelect: (visit: VisitChoice) => void; onClose: () => void }): ReactNode { return null; }
