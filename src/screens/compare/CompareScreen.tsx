import type { ReactNode } from 'react';

// TODO
export function CompareScreen(): ReactNode { return null; }
