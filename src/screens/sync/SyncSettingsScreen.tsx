import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/buttons/Button';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { IntroHeader } from '../../components/layout/IntroHeader';
import { Page } from '../../components/layout/Page';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useSyncConnection, useSyncOverview } from '../../hooks/useSync';
import { AccountGroups } from './AccountGroups';
import { RecoveryKeyRow } from './RecoveryKeyRow';
import { SetUpSheet } from './setUp/SetUpSheet';
import { SyncQueueLists } from './SyncQueueLists';
import { SyncStatusCard } from './SyncStatusCard';
import { SyncSwitchRow } from './SyncSwitchRow';

function SyncIntroduction({ onSetUp }: { onSetUp: () => void }): ReactElement {
  return (
    <>
      <IntroHeader
        icon="cloud"
        title="Your records on every device"
        message="Capture on your phone, compare on your tablet. Sync is optional and free."
      />
      <ListGroup separatorInset="icon">
        <ListRow
          icon="lock"
          title="Only your devices can read it"
          subtitle="Names, notes and photos are encrypted before they leave."
        />
        <ListRow
          icon="offline"
          iconColor="indigo"
          title="Works without a connection"
          subtitle="Changes wait on the device and never hold up a capture."
        />
        <ListRow
          icon="server"
          iconColor="teal"
          title="Your account, your server"
          subtitle="Use your clinic’s own server if it has one."
        />
      </ListGroup>
      <Button size="large" label="Set up sync" onPress={onSetUp} />
    </>
  );
}

function SyncSettingsContent({ onSetUp }: { onSetUp: () => void }): ReactElement {
  const overview = useSyncOverview();
  const connection = useSyncConnection();
  const failedQuery = [overview, connection].find((query) => query.isError);

  if (failedQuery)
    return (
      <ErrorState
        title="Could not load the sync settings"
        error={failedQuery.error}
        onRetry={failedQuery.refetch}
      />
    );
  if (!overview.data || !connection.data) return <ListSkeleton label="Loading the sync settings" />;
  const { account, isSignedIn } = connection.data;
  const { backlog } = overview.data;
  if (!isSignedIn && !backlog) return <SyncIntroduction onSetUp={onSetUp} />;
  return (
    <>
      <SyncStatusCard overview={overview.data} />
      <ListGroup separatorInset="icon" footer="Only your devices can read what is synced.">
        <SyncSwitchRow />
        <RecoveryKeyRow />
      </ListGroup>
      {isSignedIn && account && <AccountGroups account={account} />}
      {backlog && <SyncQueueLists backlog={backlog} />}
    </>
  );
}

export function SyncSettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const [isSetUpOpen, setIsSetUpOpen] = useState(false);
  return (
    <Page title="Sync" onBack={navigation.goBack}>
      <SyncSettingsContent onSetUp={() => setIsSetUpOpen(true)} />
      {isSetUpOpen && <SetUpSheet onClose={() => setIsSetUpOpen(false)} />}
    </Page>
  );
}
