import type { ReactNode } from 'react';

// TODO
export function MediaViewerScreen(): ReactNode { return null; }
