import { create } from 'zustand';

import type { PaywallReason } from '../models/subscription';

/** `reason` is null while the Paywall is closed. */
export const usePaywallStore = create<{ reason: PaywallReason | null }>(() => ({ reason: null }));

export function openPaywall(reason: PaywallReason): void {
  usePaywallStore.setState({ reason });
}

export function closePaywall(): void {
  usePaywallStore.setState({ reason: null });
}
