import type { ReactElement } from 'react';

import { Button } from '../../components/buttons/Button';
import { ProgressPanel } from '../../components/feedback/ProgressPanel';
import { Sheet } from '../../components/overlays/Sheet';
import { useImport } from '../../hooks/useImport';
import { usePlan } from '../../hooks/useSettings';
import { openPaywall } from '../../stores/paywallStore';
import { ImportIntroduction } from './ImportIntroduction';
import { ImportOutcome } from './ImportOutcome';
import { ImportReviewSheet } from './ImportReviewSheet';

const PROGRESS_TITLES = { inspecting: 'Checking files', importing: 'Importing' };

interface ImportSheetProps {
  patientId: string;
  /** Preselects this visit instead of filing by original date. */
  visitId?: string;
  onClose: () => void;
}

export function ImportSheet({ patientId, visitId, onClose }: ImportSheetProps): ReactElement {
  const { step, chooseFiles, startImport, cancelWork } = useImport(patientId);
  const remainingCapacity = usePlan().data?.remainingCapacity ?? Infinity;

  switch (step.name) {
    case 'start':
      return (
        <Sheet
          title="Import"
          onClose={onClose}
          footer={
            remainingCapacity === 0 ? (
              <Button
                size="large"
                variant="pro"
                label="See Sameframe Pro"
                onPress={() => openPaywall('cap')}
              />
            ) : (
              <Button
                size="large"
                icon="photos"
                label="Choose photos and videos"
                onPress={chooseFiles}
              />
            )
          }
        >
          <ImportIntroduction patientId={patientId} remainingCapacity={remainingCapacity} />
        </Sheet>
      );
    case 'review':
      return (
        <ImportReviewSheet
          patientId={patientId}
          visitId={visitId}
          selection={step.selection}
          remainingCapacity={remainingCapacity}
          onImport={startImport}
          onClose={onClose}
        />
      );
    case 'inspecting':
    case 'importing':
      // A stray tap on the backdrop must not stop the work; only Cancel does.
      return (
        <Sheet title="Import" cancelLabel={null} onClose={() => undefined}>
          <ProgressPanel
            title={PROGRESS_TITLES[step.name]}
            detail={`${step.completedCount + 1} of ${step.totalCount}`}
            progress={step.completedCount / step.totalCount}
            onCancel={cancelWork}
          />
        </Sheet>
      );
    case 'result':
      return (
        <Sheet
          title="Import"
          cancelLabel={null}
          action={{ label: 'Done', onPress: onClose }}
          onClose={onClose}
        >
          <ImportOutcome result={step.result} />
        </Sheet>
      );
  }
}
