import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useMoveToTrash } from '../../hooks/useMoveToTrash';
import { usePatient } from '../../hooks/useRecords';
import { useProgressiveTimeline } from '../../hooks/useVisits';
import { useLayout } from '../../theme/useLayout';
import { PatientRecord } from './PatientRecord';
import { VisitSkeleton } from './TimelinePlaceholder';

interface PatientDetailProps {
  patientId: string;
  onClose: () => void;
}

/** Mount it with `key={patientId}`, so that no state passes from one patient to the next. */
export function PatientDetail({ patientId, onClose }: PatientDetailProps): ReactElement {
  const { isSplit } = useLayout();
  const patient = usePatient(patientId);
  const timeline = useProgressiveTimeline(patientId);
  const moveToTrash = useMoveToTrash();

  async function deletePatient(displayName: string): Promise<void> {
    if ((await moveToTrash.run([{ type: 'patient', id: patientId }], displayName)).isSuccess)
      onClose();
  }

  if (patient.data) {
    const { displayName } = patient.data;
    return (
      <PatientRecord
        patient={patient.data}
        timeline={timeline}
        onDelete={() => deletePatient(displayName)}
        onBack={onClose}
      />
    );
  }
  return (
    <>
      {!isSplit && <ScreenHeader onBack={onClose} />}
      {patient.isError ? (
        <ErrorState
          title="Could not load this patient"
          error={patient.error}
          onRetry={patient.refetch}
        />
      ) : patient.isPending ? (
        <View className="gap-4 px-6 py-3">
          <Skeleton className="h-[72px] w-[72px] rounded-full" />
          <Skeleton className="h-[76px] rounded-card" />
          <VisitSkeleton />
        </View>
      ) : (
        <EmptyState
          icon="trash"
          title="No longer in your list"
          message="This record was deleted or moved. Deleted records stay in Trash for 30 days."
          action={{ label: 'Back to patients', onPress: onClose }}
        />
      )}
    </>
  );
}
