import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useServices } from '../../hooks/useServices';
import { useSyncConnection, useSyncOverview } from '../../hooks/useSync';
import { RecoveryKeyRow } from './RecoveryKeyRow';
import { formatLastSync, getStatusAppearance } from './statusAppearance';
import { SyncSwitchRow } from './SyncSwitchRow';

export function SyncSettingsGroup(): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices().platform;
  const { data: overview } = useSyncOverview();
  const hasAccount = Boolean(useSyncConnection().data?.account);
  const summary =
    hasAccount && overview
      ? formatLastSync(overview.lastSyncAt, clock.getTime())
      : 'See your records on your other devices.';

  return (
    <ListGroup
      header="Sync"
      separatorInset="icon"
      footer={`${summary} Only your devices can read what is synced.`}
    >
      <SyncSwitchRow />
      {hasAccount && (
        <ListRow
          icon="account"
          title="Account"
          value={overview && getStatusAppearance(overview.status).label}
          onPress={() => navigation.navigate('SyncSettings')}
        />
      )}
      <RecoveryKeyRow />
    </ListGroup>
  );
}
