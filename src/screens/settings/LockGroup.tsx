import { useNavigation } from '@react-navigation/native';
import { use, type ReactElement } from 'react';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Menu } from '../../components/overlays/Menu';
import { useAction } from '../../hooks/useAction';
import { LockNowContext } from '../../hooks/useAppLock';
import { useUpdateSettings } from '../../hooks/useSettings';
import { LOCK_TIMEOUTS } from '../../models/lock';
import type { Settings } from '../../models/settings';
import { setLockEnabled } from '../../services/lock/lock';

export function LockGroup({ settings }: { settings: Settings }): ReactElement {
  const navigation = useNavigation();
  const lockNow = use(LockNowContext);
  const changeLock = useAction('Could not change App lock', setLockEnabled);
  const updateSettings = useUpdateSettings();
  const { lockEnabled, lockTimeoutMin } = settings;

  const timeoutItems = LOCK_TIMEOUTS.map(({ minutes, label }) => ({
    label,
    isChecked: minutes === lockTimeoutMin,
    onPress: () => updateSettings.run({ lockTimeoutMin: minutes }),
  }));
  const timeoutLabel = timeoutItems.find((item) => item.isChecked)?.label;

  return (
    <ListGroup header="Privacy" separatorInset="icon">
      <ListRow
        icon="lock"
        title="App lock"
        accessory="switch"
        isChecked={lockEnabled}
        onPress={() => changeLock.run(!lockEnabled)}
      />
      {lockEnabled && (
        <Menu label="Lock after" items={timeoutItems}>
          {(openMenu) => (
            <ListRow
              icon="timer"
              iconColor="indigo"
              title="Lock after"
              value={timeoutLabel}
              onPress={openMenu}
            />
          )}
        </Menu>
      )}
      {lockEnabled && (
        <ListRow icon="shield" iconColor="gray" tone="action" title="Lock now" onPress={lockNow} />
      )}
      <ListRow
        icon="privacy"
        iconColor="pink"
        title="Your privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
    </ListGroup>
  );
}
