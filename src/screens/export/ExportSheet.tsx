import type { ReactNode } from 'react';
import type { ComparisonView } from '../../models/comparison';
// TODO
export function ExportSheet(props: { patientId: string; subject: { kind: 'comparisons'; views: ComparisonView[] } | { kind: 'media'; mediaId: string }; onClose: () => void }): ReactNode { return null; }
