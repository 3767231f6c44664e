import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Chip } from '../../components/buttons/Chip';
import { useSyncOverview } from '../../hooks/useSync';
import { getStatusAppearance } from './statusAppearance';
import { SyncStatusSheet } from './SyncStatusSheet';

export function SyncChip(): ReactNode {
  const navigation = useNavigation();
  const { data: overview } = useSyncOverview();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!overview) return null;

  function openSettings(): void {
    setIsSheetOpen(false);
    navigation.navigate('SyncSettings');
  }

  const { label, icon, tone } = getStatusAppearance(overview.status);
  return (
    <>
      <Chip
        variant="status"
        testID="sync-chip"
        label={label}
        icon={icon}
        iconTone={tone}
        onPress={overview.status.state === 'off' ? openSettings : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SyncStatusSheet
          overview={overview}
          onOpenSettings={openSettings}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
