import type { ReactElement } from 'react';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import type { SyncOverview } from '../../services/sync/status';
import { SyncQueueLists } from './SyncQueueLists';
import { SyncStatusCard } from './SyncStatusCard';

interface SyncStatusSheetProps {
  overview: SyncOverview;
  onOpenSettings: () => void;
  onClose: () => void;
}

export function SyncStatusSheet({
  overview,
  onOpenSettings,
  onClose,
}: SyncStatusSheetProps): ReactElement {
  return (
    <Sheet
      title="Sync"
      cancelLabel={null}
      action={{ label: 'Done', onPress: onClose }}
      onClose={onClose}
    >
      <SyncStatusCard overview={overview} />
      {overview.backlog && <SyncQueueLists backlog={overview.backlog} />}
      <ListGroup>
        <ListRow icon="settings" iconColor="gray" title="Sync settings" onPress={onOpenSettings} />
      </ListGroup>
    </Sheet>
  );
}
