import type { ReactNode } from 'react';

// TODO
export function PresentationScreen(): ReactNode { return null; }
