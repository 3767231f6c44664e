import type { ReactElement } from 'react';

import { Banner } from '../../components/feedback/Banner';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useFileExport, useRecordSummary } from '../../hooks/useExport';
import { formatByteCount, formatCount } from '../../models/text';
import { exportPatientRecord } from '../../services/patientRecord/exportPatientRecord';
import type { RecordSummary } from '../../services/patientRecord/patientRecord';
import { ExportFooter } from './ExportFooter';

function RecordContents({ summary }: { summary: RecordSummary }): ReactElement {
  const { patientName, visitCount, photoCount, videoCount, byteCount } = summary;
  const photos = formatCount(photoCount, 'photo');
  return (
    <>
      <ListGroup
        header={patientName}
        footer="One ZIP file, for a referral or a patient’s request. Items in the trash are left out."
      >
        <ListRow
          icon="photos"
          iconColor="blue"
          title="Original files"
          subtitle={videoCount > 0 ? `${photos} and ${formatCount(videoCount, 'video')}` : photos}
          value={formatByteCount(byteCount)}
        />
        <ListRow
          icon="pdf"
          iconColor="red"
          title="PDF of the visits"
          subtitle={`${formatCount(visitCount, 'visit')}, with notes, pictures and consent history`}
        />
        <ListRow
          icon="document"
          iconColor="gray"
          title="Data file"
          subtitle="The same details, for other software to read"
        />
      </ListGroup>
      <Banner
        variant="warning"
        title="The originals are not redacted"
        message="Redactions apply only to the pictures in the PDF. The ZIP names the patient and is not encrypted, so send it securely."
      />
    </>
  );
}

interface PatientRecordSheetProps {
  patientId: string;
  onClose: () => void;
}

export function PatientRecordSheet({ patientId, onClose }: PatientRecordSheetProps): ReactElement {
  const { data: summary, error, refetch } = useRecordSummary(patientId);
  const fileExport = useFileExport((context, task) =>
    exportPatientRecord(context, patientId, task),
  );

  function renderBody(): ReactElement {
    if (error)
      return <ErrorState title="Could not read this record" error={error} onRetry={refetch} />;
    if (!summary) return <ListSkeleton label="Loading the record" rowCount={3} leading="none" />;
    return <RecordContents summary={summary} />;
  }

  return (
    <Sheet
      title="Export record"
      cancelLabel="Close"
      onClose={onClose}
      footer={
        !error && (
          <ExportFooter
            fileExport={fileExport}
            label="Export ZIP"
            progressTitle="Preparing the record"
            isDisabled={!summary}
          />
        )
      }
    >
      {renderBody()}
    </Sheet>
  );
}
