import { useCallback, type ReactNode } from 'react';

import { LockNowContext, useAppLock } from '../../hooks/useAppLock';
import { LockScreen } from './LockScreen';
import { PrivacyCover } from './PrivacyCover';
import { WindowCover } from './WindowCover';

/** Mounts `children`, and with them every sheet and dialog, only while the app is unlocked. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { status, setStatus, isCovered } = useAppLock();
  const lockNow = useCallback(() => setStatus('locked-by-user'), [setStatus]);

  if (status === 'undecided') return null;
  if (status !== 'unlocked') {
    return (
      <WindowCover>
        <LockScreen promptsAtOnce={status === 'locked'} onUnlock={() => setStatus('unlocked')} />
      </WindowCover>
    );
  }
  return (
    <LockNowContext value={lockNow}>
      {children}
      {isCovered && <PrivacyCover />}
    </LockNowContext>
  );
}
