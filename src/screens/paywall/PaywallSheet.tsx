import type { ReactNode } from 'react';

// TODO
export function PaywallSheet(): ReactNode { return null; }
