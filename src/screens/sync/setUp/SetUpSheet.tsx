import type { ReactElement, ReactNode } from 'react';

import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { Sheet } from '../../../components/overlays/Sheet';
import { useServices } from '../../../hooks/useServices';
import { useSyncConnection } from '../../../hooks/useSync';
import { SaveRecoveryKeyForm } from '../../shared/recoveryKey/SaveRecoveryKeyForm';
import { EnterKeyStep } from './EnterKeyStep';
import { ServerStep } from './ServerStep';
import { SwitchAccountStep } from './SwitchAccountStep';
import { useSetUpFlow } from './useSetUpFlow';

export function SetUpSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { defaultUrl } = useServices().platform.server;
  const connection = useSyncConnection();
  const flow = useSetUpFlow(onClose);
  const { step } = flow;

  function renderStep(): ReactNode {
    switch (step.name) {
      case 'server':
        if (connection.isPending)
          return <ListSkeleton label="Loading" rowCount={3} leading="none" />;
        return (
          <ServerStep
            initialUrl={
              step.erasedServerUrl ?? connection.data?.account?.serverUrl ?? defaultUrl ?? ''
            }
            isAfterErasure={step.erasedServerUrl !== undefined}
            onSubmit={flow.submitServer}
          />
        );
      case 'switchAccount':
        return (
          <SwitchAccountStep
            account={step.credentials}
            accountSwitch={step.accountSwitch}
            onConfirm={() => flow.acceptAccount(step.credentials)}
          />
        );
      case 'saveKey':
        return (
          <SaveRecoveryKeyForm
            confirmLabel="Turn on sync"
            onSaved={() => flow.finishSetUp(step.credentials)}
          />
        );
      case 'enterKey':
        return (
          <EnterKeyStep
            onSubmit={(typedKey) => flow.finishSetUp(step.credentials, typedKey)}
            onErase={() => flow.eraseCloudCopy(step.credentials)}
          />
        );
    }
  }

  return (
    <Sheet title="Set up sync" onClose={flow.cancelSetUp}>
      {renderStep()}
    </Sheet>
  );
}
