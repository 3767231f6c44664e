import { createContext, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { isLockedAtLaunch, isLockedOnResume, recordBackgroundTime } from '../services/lock/lock';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

/** `locked-by-user` differs from `locked` only in that it does not prompt by itself. */
type LockStatus = 'undecided' | 'locked' | 'locked-by-user' | 'unlocked';

interface AppLock {
  status: LockStatus;
  setStatus: (status: LockStatus) => void;
  /** True from leaving the foreground with the lock on until the decision on return is made. */
  isCovered: boolean;
}

/** Provides the function behind "Lock now". */
export const LockNowContext = createContext<() => void>(() => undefined);

export function useAppLock(): AppLock {
  const context = useServices();
  const isLockEnabled = useSettings().data?.lockEnabled;
  const [status, setStatus] = useState<LockStatus>('undecided');
  const [isAway, setIsAway] = useState(false);

  useEffect(() => {
    void isLockedAtLaunch(context)
      .catch(() => true)
      .then((isLocked) => setStatus(isLocked ? 'locked' : 'unlocked'));
  }, [context]);

  useEffect(() => {
    if (isLockEnabled !== undefined)
      void context.platform.screenPrivacy.setProtectionEnabled(isLockEnabled);
  }, [context, isLockEnabled]);

  useEffect(() => {
    if (!isLockEnabled) return undefined;
    const { lifecycle } = context.platform;
    // iOS reports `inactive` for the biometric prompt, so only `background` starts the timeout.
    let absence: { wasSystemPromptOpen: boolean } | null = null;

    async function handleReturn(): Promise<void> {
      const endedAbsence = absence;
      absence = null;
      if (
        endedAbsence &&
        (await isLockedOnResume(context, endedAbsence.wasSystemPromptOpen).catch(() => true))
      ) {
        setStatus('locked');
      }
      setIsAway(lifecycle.getState() !== 'active');
    }

    const unsubscribe = lifecycle.subscribeToState((state) => {
      if (state === 'active') return void handleReturn();
      setIsAway(true);
      if (state === 'background' && !absence) {
        // A prompt never sends an iOS app to the background: there, the user has really left.
        absence = { wasSystemPromptOpen: Platform.OS !== 'ios' && lifecycle.isSystemPromptOpen() };
        // After a failure the stored time is older or missing, which can only lock sooner.
        recordBackgroundTime(context).catch(() => undefined);
      }
    });
    return () => {
      unsubscribe();
      setIsAway(false);
    };
  }, [context, isLockEnabled]);

  return { status, setStatus, isCovered: isAway };
}
