import type { ReactNode } from 'react';

// TODO
export function ConsentScreen(): ReactNode { return null; }
