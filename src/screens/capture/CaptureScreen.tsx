import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { DarkScope } from '../../components/layout/DarkScope';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { usePatient, useTimeline } from '../../hooks/useRecords';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useRepeatPlan } from '../../hooks/useSeries';
import { CaptureWorkspace } from './CaptureWorkspace';

function CaptureContent({
  patientId,
  visitId,
  repeatVisitId,
}: ReactNavigation.RootParamList['Capture']): ReactElement {
  const navigation = useNavigation();
  const patient = usePatient(patientId);
  const timeline = useTimeline(patientId);
  const repeatPlan = useRepeatPlan(patientId, repeatVisitId);

  // Neither a deletion on another device nor a failed refresh may unmount a running recording.
  const [lastPatient, setLastPatient] = useState(patient.data);
  if (patient.data && patient.data !== lastPatient) setLastPatient(patient.data);

  if (lastPatient && timeline.data && repeatPlan.data !== undefined) {
    return (
      <CaptureWorkspace
        patient={lastPatient}
        timeline={timeline.data}
        visitId={visitId}
        repeatPlan={repeatPlan.data}
      />
    );
  }

  function renderPlaceholder(): ReactNode {
    const failedQuery = [patient, timeline, repeatPlan].find((query) => query.isError);
    if (failedQuery) {
      return (
        <ErrorState
          title="Could not open the camera"
          error={failedQuery.error}
          onRetry={failedQuery.refetch}
        />
      );
    }
    if (patient.data !== null) return <Skeleton className="mx-4 mb-8 flex-1 rounded-card" />;
    return (
      <EmptyState
        icon="patient"
        title="This patient is no longer here"
        message="The record may have been moved to Trash on another device."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }

  return (
    <>
      <ScreenHeader
        title={patient.data?.displayName}
        variant="glass"
        backIcon="close"
        onBack={navigation.goBack}
      />
      {renderPlaceholder()}
    </>
  );
}

export function CaptureScreen(): ReactElement {
  const params = useRouteParams('Capture');
  return (
    <DarkScope isFocused={useIsFocused()}>
      <Screen testID="capture-screen">
        <CaptureContent key={JSON.stringify(params)} {...params} />
      </Screen>
    </DarkScope>
  );
}
