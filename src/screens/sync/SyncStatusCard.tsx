import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import { useServices } from '../../hooks/useServices';
import { useRetrySync, useSyncActivity } from '../../hooks/useSync';
import type { SyncStatus } from '../../models/sync';
import type { SyncOverview } from '../../services/sync/status';
import { SetUpSheet } from './setUp/SetUpSheet';
import { formatLastSync, getStatusAppearance } from './statusAppearance';

interface StatusActionProps {
  state: SyncStatus['state'];
  onSignIn: () => void;
}

function StatusAction({ state, onSignIn }: StatusActionProps): ReactNode {
  const { sync } = useServices();
  const retrySync = useRetrySync();
  const isReplicating = useSyncActivity((activity) => activity.isReplicating);

  switch (state) {
    case 'off':
    case 'syncing':
      return null;
    case 'signed-out':
    case 'key-mismatch':
      return <Button icon="signIn" label="Sign in" onPress={onSignIn} />;
    case 'refused':
      return <Button icon="retry" label="Retry" onPress={retrySync.run} />;
    default:
      return (
        <Button
          variant="tinted"
          icon="sync"
          label="Sync now"
          isLoading={isReplicating}
          onPress={() => void sync.syncNow()}
        />
      );
  }
}

/** What sync is doing, what that means, and the one action that helps. */
export function SyncStatusCard({ overview }: { overview: SyncOverview }): ReactElement {
  const { clock } = useServices().platform;
  const [isSetUpOpen, setIsSetUpOpen] = useState(false);
  const { status, lastSyncAt } = overview;
  const { label, message, icon, tone } = getStatusAppearance(status);

  return (
    <View className="gap-4 rounded-card bg-card p-4">
      <View className="flex-row gap-3.5">
        <View className="h-12 w-12 items-center justify-center rounded-full bg-field">
          <Icon name={icon} size={26} tone={tone} />
        </View>
        <View accessible className="flex-1 gap-0.5">
          <Text variant="headline">{label}</Text>
          <Text variant="subhead" tone="secondary">
            {message} {formatLastSync(lastSyncAt, clock.getTime())}
          </Text>
        </View>
      </View>
      {status.state === 'syncing' && (
        <ProgressBar label="Sync progress" progress={status.progress ?? 0} />
      )}
      <StatusAction state={status.state} onSignIn={() => setIsSetUpOpen(true)} />
      {isSetUpOpen && <SetUpSheet onClose={() => setIsSetUpOpen(false)} />}
    </View>
  );
}
