import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useExportPlan, useFileExport } from '../../hooks/useExport';
import { getDefaultOptions, type ExportOptions, type ExportSubject } from '../../models/export';
import { createExport } from '../../services/export/createExport';
import { openPaywall } from '../../stores/paywallStore';
import { ConsentFormSheet } from '../consent/ConsentFormSheet';
import { ExportFooter } from './ExportFooter';
import { ExportPreview } from './ExportPreview';
import { DrawingSettings, PurposeControl } from './ExportSettings';

interface ExportSheetProps {
  patientId: string;
  subject: ExportSubject;
  onClose: () => void;
}

export function ExportSheet({ patientId, subject, onClose }: ExportSheetProps): ReactElement {
  const [options, setOptions] = useState(() => getDefaultOptions(subject));
  const [isConsentFormOpen, setIsConsentFormOpen] = useState(false);
  const request = { patientId, subject, options };
  const { data: plan, error, refetch } = useExportPlan(request);
  const fileExport = useFileExport((context, task) => createExport(context, request, task));
  const isRunning = fileExport.state.status === 'running';
  const fileType = plan?.kind === 'video' ? 'video' : options.format.toUpperCase();

  function changeOptions(changes: Partial<ExportOptions>): void {
    // A ready file or an error belongs to the previous options.
    fileExport.cancel();
    setOptions({ ...options, ...changes });
  }

  function renderBody(): ReactElement {
    if (error)
      return <ErrorState title="Could not prepare the export" error={error} onRetry={refetch} />;
    if (!plan) {
      return (
        <>
          <Skeleton className="h-56 rounded-card" />
          <Skeleton className="h-72 rounded-card" />
        </>
      );
    }
    const settingsProps = { options, isDisabled: isRunning, onChange: changeOptions };
    return (
      <View className="gap-3">
        <ExportPreview plan={plan} />
        <PurposeControl {...settingsProps} />
        {!plan.hasConsent && (
          <Banner
            variant="warning"
            message={`This patient has no current consent for ${options.purpose}.`}
            action={{ label: 'Record consent', onPress: () => setIsConsentFormOpen(true) }}
          />
        )}
        {plan.kind === 'drawings' && <DrawingSettings subject={subject} {...settingsProps} />}
        {plan.kind === 'drawings' && plan.drawings.some((drawing) => drawing.hasWatermark) && (
          <ListGroup>
            <ListRow
              title="Remove the watermark"
              value="Pro"
              icon="star"
              iconColor="purple"
              isDisabled={isRunning}
              onPress={() => openPaywall('watermark')}
            />
          </ListGroup>
        )}
      </View>
    );
  }

  return (
    <>
      <Sheet
        title="Export"
        cancelLabel="Close"
        onClose={onClose}
        footer={
          !error && (
            <ExportFooter
              fileExport={fileExport}
              label={`Export ${fileType}`}
              progressTitle={`Preparing the ${fileType}`}
              isDisabled={!plan?.hasConsent}
            />
          )
        }
      >
        {renderBody()}
      </Sheet>
      {isConsentFormOpen && (
        <ConsentFormSheet
          patientId={patientId}
          initialScope={options.purpose}
          onClose={() => setIsConsentFormOpen(false)}
        />
      )}
    </>
  );
}
