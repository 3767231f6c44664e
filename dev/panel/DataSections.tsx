import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';

import { ListGroup } from '../../src/components/lists/ListGroup';
import { ListRow } from '../../src/components/lists/ListRow';
import type { DevControls, SubscriptionState } from '../controls';
import type { BillingOutcome, FakeBilling } from '../fakeBilling';
import type { SyncFault } from '../services/syncFaults';
import { ChoiceRow } from './ChoiceRow';
import { setPanelOpen } from './panelStore';

const ITEM_COUNTS = [40, 49, 50, 80, 500];

export function LibrarySection({ controls }: { controls: DevControls }): ReactElement {
  const [isLoading, setIsLoading] = useState(false);

  async function loadSampleData(): Promise<void> {
    setIsLoading(true);
    await controls.loadSampleData().finally(() => setIsLoading(false));
    setPanelOpen(false);
  }

  return (
    <ListGroup header="Library">
      <ListRow
        title="Load sample data"
        tone="action"
        isLoading={isLoading}
        onPress={loadSampleData}
      />
      <ChoiceRow
        title="Fill to this many photos"
        choices={ITEM_COUNTS.map((itemCount) => [String(itemCount), itemCount])}
        onSelect={controls.fillLibrary}
      />
    </ListGroup>
  );
}

export function StoreSection({
  controls,
  billing,
}: {
  controls: DevControls;
  billing: FakeBilling;
}): ReactElement {
  const [outcome, setOutcome] = useState(billing.getOutcome);
  const [subscription, setSubscription] = useState<SubscriptionState>(
    billing.isSubscriptionActive() ? 'active' : 'none',
  );
  return (
    <ListGroup header="Store">
      <ChoiceRow<SubscriptionState>
        title="Subscription"
        choices={[
          ['None', 'none'],
          ['Active', 'active'],
          ['Lapsed', 'lapsed'],
        ]}
        selectedValue={subscription}
        onSelect={(state) => {
          setSubscription(state);
          return controls.setSubscription(state);
        }}
      />
      <ChoiceRow<BillingOutcome>
        title="Next purchase"
        choices={[
          ['Succeeds', 'success'],
          ['Cancelled', 'cancel'],
          ['Fails', 'failure'],
          ['Store unreachable', 'unreachable'],
        ]}
        selectedValue={outcome}
        onSelect={(nextOutcome) => {
          setOutcome(nextOutcome);
          controls.setBillingOutcome(nextOutcome);
        }}
      />
    </ListGroup>
  );
}

export function ServerSection({
  controls,
  syncUrl,
}: {
  controls: DevControls;
  syncUrl: string;
}): ReactElement {
  const [fault, setFault] = useState<SyncFault | 'unreachable'>();

  useEffect(() => {
    controls.getServerFault().then(setFault, () => setFault('unreachable'));
  }, [controls]);

  return (
    <ListGroup
      header="Sync server"
      footer={
        fault === 'unreachable' ? `No answer at ${syncUrl}. Run "npm run dev:services".` : syncUrl
      }
    >
      <ChoiceRow<SyncFault>
        title="Requests"
        choices={[
          ['Succeed', 'none'],
          ['Fail', 'fail'],
          ['Time out', 'timeout'],
          ['Storage full', 'full'],
          ['Refused', 'refuse'],
        ]}
        selectedValue={fault === 'unreachable' ? undefined : fault}
        onSelect={async (nextFault) => {
          await controls.setServerFault(nextFault);
          setFault(nextFault);
        }}
      />
      <ListRow title="Expire all sessions" tone="action" onPress={controls.expireSessions} />
    </ListGroup>
  );
}
