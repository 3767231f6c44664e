import { useState } from 'react';

import { useServices } from '../../../hooks/useServices';
import {
  checkDeviceKey,
  endServerSession,
  eraseAccount,
  getAccountSwitch,
  joinAccount,
  signIn,
  type AccountSwitch,
} from '../../../services/sync/setUp';
import { showToast } from '../../../stores/toastStore';
import type { Credentials } from '../../../sync/credentials';

type SetUpStep =
  | { name: 'server'; erasedServerUrl?: string }
  | { name: 'switchAccount'; credentials: Credentials; accountSwitch: AccountSwitch }
  | { name: 'saveKey' | 'enterKey'; credentials: Credentials };

/** Each function moves to the next step, and rejects without moving when its service fails. */
interface SetUpFlow {
  step: SetUpStep;
  submitServer(serverAddress: string): Promise<void>;
  acceptAccount(credentials: Credentials): Promise<void>;
  finishSetUp(credentials: Credentials, typedKey?: string): Promise<void>;
  eraseCloudCopy(credentials: Credentials): Promise<void>;
  cancelSetUp(): void;
}

export function useSetUpFlow(onClose: () => void): SetUpFlow {
  const context = useServices();
  const [step, setStep] = useState<SetUpStep>({ name: 'server' });
  const [cancellation] = useState(() => new AbortController());

  async function finishSetUp(credentials: Credentials, typedKey?: string): Promise<void> {
    // The user can close the sheet while a request is in flight.
    if (cancellation.signal.aborted) return endServerSession(credentials);
    await joinAccount(context, credentials, typedKey);
    void context.sync.syncNow();
    onClose();
    showToast({ kind: 'success', message: 'Sync is on' });
  }

  async function acceptAccount(credentials: Credentials): Promise<void> {
    const keyState = await checkDeviceKey(context, credentials);
    if (keyState === 'ready') return finishSetUp(credentials);
    setStep({ name: keyState === 'unsaved' ? 'saveKey' : 'enterKey', credentials });
  }

  return {
    step,
    acceptAccount,
    finishSetUp,
    async submitServer(serverAddress) {
      const credentials = await signIn(context, serverAddress);
      const accountSwitch = await getAccountSwitch(context, credentials);
      if (accountSwitch) setStep({ name: 'switchAccount', credentials, accountSwitch });
      else await acceptAccount(credentials);
    },
    async eraseCloudCopy(credentials) {
      await eraseAccount(credentials);
      setStep({ name: 'server', erasedServerUrl: credentials.serverUrl });
    },
    cancelSetUp() {
      cancellation.abort();
      if (step.name !== 'server') void endServerSession(step.credentials);
      onClose();
    },
  };
}
