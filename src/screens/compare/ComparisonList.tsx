import type { ReactNode } from 'react';
import type { ReactElement } from 'react';
// TODO
export function ComparisonList(props: { patientId: string; header: ReactElement }): ReactNode { return props.header; }
