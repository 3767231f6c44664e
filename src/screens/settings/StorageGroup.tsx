import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useStorageUsage } from '../../hooks/useSettings';
import { formatRecentTime } from '../../models/dates';
import { formatByteCount } from '../../models/text';
import { usePlatform } from '../../platform/PlatformContext';

export function StorageGroup({ lastBackupAt }: { lastBackupAt: number | null }): ReactElement {
  const navigation = useNavigation();
  const { clock } = usePlatform();
  const { data: usage } = useStorageUsage();
  const freeByteCount = usage?.freeByteCount ?? null;

  return (
    <ListGroup header="Storage">
      <ListRow
        icon="backup"
        title="Backup"
        subtitle={
          lastBackupAt === null
            ? 'No backup yet'
            : `Last backup ${formatRecentTime(lastBackupAt, clock.getTime())}`
        }
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="storage"
        iconColor="gray"
        title="Storage used"
        subtitle={
          freeByteCount === null
            ? undefined
            : `${formatByteCount(freeByteCount)} free on this device`
        }
        value={usage && formatByteCount(usage.usedByteCount)}
      />
    </ListGroup>
  );
}
