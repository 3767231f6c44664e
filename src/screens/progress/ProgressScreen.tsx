import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useProgress } from '../../hooks/useProgress';
import { usePatient } from '../../hooks/useRecords';
import { useRouteParams } from '../../hooks/useRouteParams';
import { ProgressContent } from './ProgressContent';

export function ProgressScreen(): ReactElement {
  const navigation = useNavigation();
  const { patientId } = useRouteParams('Progress');
  const { data: patient } = usePatient(patientId);
  const progress = useProgress(patientId);

  return (
    <Screen>
      <ScreenHeader title="Progress" subtitle={patient?.displayName} onBack={navigation.goBack} />
      {progress.isPending && (
        <View className="gap-3 px-5">
          <Skeleton className="h-9 w-44 rounded-full" />
          <Skeleton className="h-80 rounded-card" />
        </View>
      )}
      {progress.isError && (
        <ErrorState
          title="Could not load the measurements"
          error={progress.error}
          onRetry={progress.refetch}
        />
      )}
      {progress.isSuccess && <ProgressContent patientId={patientId} groups={progress.data} />}
    </Screen>
  );
}
