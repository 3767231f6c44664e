import type { ReactNode } from 'react';

// TODO
export function ExportRenderer(): ReactNode { return null; }
