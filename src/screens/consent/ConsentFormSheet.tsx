import type { ReactNode } from 'react';
import type { ConsentScope } from '../../models/consent';
// TODO
export function ConsentFormSheet(props: { patientId: string; initialScope?: ConsentScope; onClose: () => void }): ReactNode { return null; }
