import { createContext, useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { useIsDark } from '../../theme/ThemeProvider';

export interface PortalEntry {
  isDark: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Entries by id, in the order of mounting. The last one is on top. */
type PortalStore = StoreApi<{ entries: ReadonlyMap<string, PortalEntry> }>;

export function createPortalStore(): PortalStore {
  return createStore(() => ({ entries: new Map() }));
}

export const PortalContext = createContext<PortalStore | null>(null);

/**
 * Renders `children` in the `OverlayHost`. They receive the context above the host and the
 * caller's colour scheme, but no other context from between the host and the caller.
 */
export function Portal({ onClose, children }: Omit<PortalEntry, 'isDark'>): null {
  const store = useContext(PortalContext);
  if (!store) throw new Error('Portal must be rendered inside OverlayHost.');
  const id = useId();
  const isDark = useIsDark();

  useLayoutEffect(() => {
    store.setState(({ entries }) => ({
      entries: new Map(entries).set(id, { isDark, onClose, children }),
    }));
  }, [store, id, isDark, onClose, children]);

  useLayoutEffect(
    () => () => {
      store.setState(({ entries }) => ({
        entries: new Map([...entries].filter(([entryId]) => entryId !== id)),
      }));
    },
    [store, id],
  );

  return null;
}
