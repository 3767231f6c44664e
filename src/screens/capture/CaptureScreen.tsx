import type { ReactNode } from 'react';

// TODO
export function CaptureScreen(): ReactNode { return null; }
