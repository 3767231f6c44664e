import { useState, type ReactElement } from 'react';

import { ListRow } from '../../components/lists/ListRow';
import { useAction } from '../../hooks/useAction';
import { useSettings } from '../../hooks/useSettings';
import { setSyncEnabled } from '../../services/sync/controls';
import { getSyncConnection } from '../../services/sync/status';
import { SetUpSheet } from './setUp/SetUpSheet';

/** Turns sync on or off, and opens the set-up when the device is not signed in. */
export function SyncSwitchRow(): ReactElement {
  const isEnabled = useSettings().data?.syncEnabled ?? false;
  const [isSetUpOpen, setIsSetUpOpen] = useState(false);
  const toggleSync = useAction('Could not save the setting', async (context) => {
    if (isEnabled || (await getSyncConnection(context)).isSignedIn)
      await setSyncEnabled(context, !isEnabled);
    else setIsSetUpOpen(true);
  });

  return (
    <>
      <ListRow
        icon="cloud"
        iconColor="cyan"
        title="Sync"
        accessory="switch"
        isChecked={isEnabled}
        onPress={toggleSync.run}
      />
      {isSetUpOpen && <SetUpSheet onClose={() => setIsSetUpOpen(false)} />}
    </>
  );
}
