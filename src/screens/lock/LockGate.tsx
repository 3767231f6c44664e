import type { ReactNode } from 'react';

// TODO
export function LockGate(props: { children: ReactNode }): ReactNode { return props.children; }
