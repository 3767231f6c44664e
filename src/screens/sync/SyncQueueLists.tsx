import type { ReactElement, ReactNode } from 'react';

import { Banner } from '../../components/feedback/Banner';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ListGroup } from '../../components/lists/ListGroup';
import { useAction } from '../../hooks/useAction';
import { useSyncQueue } from '../../hooks/useSync';
import type { SyncBacklog } from '../../models/sync';
import { formatCount } from '../../models/text';
import { dismissRejectedRecords } from '../../services/sync/controls';
import type { QueueEntryPage } from '../../services/sync/status';
import { QueueEntryRow } from './QueueEntryRow';

function EntryGroup({ header, entries, hasMore }: QueueEntryPage & { header: string }): ReactNode {
  if (entries.length === 0) return null;
  return (
    <ListGroup
      header={header}
      footer={hasMore ? `Only the first ${entries.length} are listed.` : undefined}
    >
      {entries.map((entry) => (
        <QueueEntryRow key={`${entry.direction}:${entry.id}`} entry={entry} />
      ))}
    </ListGroup>
  );
}

/** What did not sync and what is waiting. Renders nothing when there is neither. */
export function SyncQueueLists({ backlog }: { backlog: SyncBacklog }): ReactElement {
  const queue = useSyncQueue();
  const dismissRejected = useAction('Could not dismiss the notice', async (context) => {
    await dismissRejectedRecords(context);
    void context.sync.syncNow();
  });

  return (
    <>
      {backlog.rejectedCount > 0 && (
        <Banner
          variant="warning"
          title={`${formatCount(backlog.rejectedCount, 'change')} ignored`}
          message="Part of the cloud copy was damaged or altered, so this device kept its own records. Tell whoever runs the server."
          onDismiss={dismissRejected.run}
        />
      )}
      {backlog.deferredCount > 0 && (
        <Banner
          message={`Update Sameframe to see ${formatCount(backlog.deferredCount, 'record')} from a newer version.`}
        />
      )}
      {queue.isError && (
        <ErrorState title="Could not load the list" error={queue.error} onRetry={queue.refetch} />
      )}
      {queue.data && (
        <>
          <EntryGroup header="Did not sync" {...queue.data.refused} />
          <EntryGroup header="Waiting" {...queue.data.waiting} />
        </>
      )}
    </>
  );
}
