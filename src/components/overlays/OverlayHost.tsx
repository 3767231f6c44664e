import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { dismissDialogs, useDialogStore } from '../../stores/dialogStore';
import { useIsPresenting } from '../../stores/presentationStore';
import { dismissToast } from '../../stores/toastStore';
import { Dialog } from './Dialog';
import { OverlayLayer } from './OverlayLayer';
import { createPortalStore, PortalContext } from './Portal';
import { Toast } from './Toast';

/**
 * Draws sheets, menus, dialogs and toasts above `children`. None is a native modal, so unmounting
 * the host, as the lock does, removes them all at once and cancels pending dialogs.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createPortalStore);
  const entries = useStore(store, (state) => state.entries);
  const dialogRequest = useDialogStore((state) => state.requests[0]);
  const isPresenting = useIsPresenting();
  const isCovered = entries.size > 0;

  useEffect(
    () => () => {
      dismissDialogs();
      dismissToast();
    },
    [],
  );

  return (
    <PortalContext value={store}>
      <LayoutAnimationConfig skipExiting>
        <View collapsable={false} className="flex-1">
          <View aria-hidden={isCovered} inert={isCovered} collapsable={false} className="flex-1">
            {children}
          </View>
          {[...entries].map(([id, entry], index) => (
            <OverlayLayer key={id} isTop={index === entries.size - 1} {...entry} />
          ))}
          <Toast isAtTop={isCovered} />
        </View>
      </LayoutAnimationConfig>
      {dialogRequest && !isPresenting && <Dialog request={dialogRequest} />}
    </PortalContext>
  );
}
