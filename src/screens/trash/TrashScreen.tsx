import type { ReactNode } from 'react';

// TODO
export function TrashScreen(): ReactNode { return null; }
