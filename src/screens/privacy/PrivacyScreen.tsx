import type { ReactNode } from 'react';

// TODO
export function PrivacyScreen(): ReactNode { return null; }
