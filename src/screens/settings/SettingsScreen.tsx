import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { ErrorState } from '../../components/feedback/ErrorState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { Page } from '../../components/layout/Page';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { usePlan, useSettings } from '../../hooks/useSettings';
import { restorePurchases } from '../../services/subscription/billing';
import { showToast } from '../../stores/toastStore';
import { SyncSettingsGroup } from '../sync/SyncSettingsGroup';
import { LibraryGroup } from './LibraryGroup';
import { LockGroup } from './LockGroup';
import { PlanSummary } from './PlanSummary';
import { StorageGroup } from './StorageGroup';

function RestorePurchasesGroup(): ReactElement {
  const restore = useAction('Could not restore purchases', async (context) => {
    const isRestored = await restorePurchases(context);
    showToast({
      message: isRestored ? 'Sameframe Pro is restored' : 'No active subscription was found',
    });
  });
  return (
    <ListGroup>
      <ListRow
        tone="action"
        title="Restore purchases"
        isLoading={restore.isRunning}
        onPress={() => restore.run()}
      />
    </ListGroup>
  );
}

function SettingsContent(): ReactElement {
  const settings = useSettings();
  const plan = usePlan();
  const failedQuery = [settings, plan].find((query) => query.isError);

  if (failedQuery)
    return (
      <ErrorState
        title="Could not load Settings"
        error={failedQuery.error}
        onRetry={failedQuery.refetch}
      />
    );
  if (!settings.data || !plan.data) return <ListSkeleton label="Loading Settings" />;
  return (
    <>
      <PlanSummary plan={plan.data} entitlement={settings.data.entitlement} />
      <LockGroup settings={settings.data} />
      <SyncSettingsGroup />
      <LibraryGroup />
      <StorageGroup lastBackupAt={settings.data.lastBackupAt} />
      <RestorePurchasesGroup />
      <Text variant="footnote" tone="secondary" className="text-center">
        Sameframe {Constants.expoConfig?.version}
      </Text>
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Page title="Settings" onBack={navigation.goBack}>
      <SettingsContent />
    </Page>
  );
}
