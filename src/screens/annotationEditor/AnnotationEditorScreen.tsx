import type { ReactNode } from 'react';

// TODO
export function AnnotationEditorScreen(): ReactNode { return null; }
