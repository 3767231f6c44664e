import type { ReactNode } from 'react';

// TODO
export function ProgressScreen(): ReactNode { return null; }
