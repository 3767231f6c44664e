import { useState, type ReactElement } from 'react';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { usePatient } from '../../hooks/useRecords';
import { useTagNames } from '../../hooks/useTags';
import { useToday } from '../../hooks/useToday';
import { useVisits } from '../../hooks/useVisits';
import { formatDate, getCaptureDate, type CalendarDate } from '../../models/dates';
import { formatKindCounts, type ImportCandidate, type ImportSelection } from '../../models/import';
import type { TagKind } from '../../models/tags';
import { formatCount } from '../../models/text';
import { formatVisitTitle } from '../../models/visit';
import type { ImportOptions } from '../../services/import/importFiles';
import type { VisitChoice } from '../../services/media/assignment';
import { confirmDiscardChanges } from '../../stores/dialogStore';
import { openPaywall } from '../../stores/paywallStore';
import { TagPickerSheet } from '../shared/TagPickerSheet';
import { VisitPickerSheet } from '../shared/VisitPickerSheet';
import { ImportHeading } from './ImportHeading';
import { SkippedFileList } from './SkippedFileList';
import { UndatedFiles } from './UndatedFiles';

interface ImportReviewSheetProps {
  patientId: string;
  visitId: string | undefined;
  selection: ImportSelection;
  remainingCapacity: number;
  onImport: (options: ImportOptions) => Promise<void>;
  onClose: () => void;
}

/** Returns, for example, "3 visits, 2 Nov 2026 to 11 Jan 2027". */
function formatVisitDates(dates: CalendarDate[]): string {
  const labels = [...new Set(dates)].sort().map(formatDate);
  const range = labels.length > 1 ? `${labels[0]} to ${labels.at(-1)}` : labels[0];
  return `${formatCount(labels.length, 'visit')}, ${range}`;
}

export function ImportReviewSheet({
  patientId,
  visitId,
  selection: { candidates, skippedFiles },
  remainingCapacity,
  onImport,
  onClose,
}: ImportReviewSheetProps): ReactElement {
  const today = useToday();
  const { data: patient } = usePatient(patientId);
  const { data: visits } = useVisits(patientId);
  const locationNames = useTagNames('location');
  const procedureNames = useTagNames('procedure');
  const [tagIds, setTagIds] = useState<Partial<Record<TagKind, string>>>({});
  const [visit, setVisit] = useState<VisitChoice | null>(visitId ? { id: visitId } : null);
  const [chosenDates, setChosenDates] = useState<ImportOptions['datesByPath']>({});
  const [picker, setPicker] = useState<TagKind | 'visit' | null>(null);

  const { location: locationId, procedure: procedureId } = tagIds;
  const selectedVisitId = visit && 'id' in visit ? visit.id : undefined;
  const visitDate =
    visit && 'date' in visit ? visit.date : visits?.find(({ id }) => id === selectedVisitId)?.date;
  const undatedFiles = candidates.filter((file) => !file.captureTime);
  const importCount = Math.min(candidates.length, remainingCapacity);
  const getDate = ({ captureTime, path }: ImportCandidate) =>
    captureTime ? getCaptureDate(captureTime) : (chosenDates[path] ?? visitDate ?? today);

  function setDates(files: ImportCandidate[], date: CalendarDate): void {
    setChosenDates({
      ...chosenDates,
      ...Object.fromEntries(files.map(({ path }) => [path, date])),
    });
  }

  function submitImport(): Promise<void> | void {
    if (importCount === 0) return openPaywall('cap');
    if (!locationId) return setPicker('location');
    if (!procedureId) return setPicker('procedure');
    const datesByPath = Object.fromEntries(undatedFiles.map((file) => [file.path, getDate(file)]));
    return onImport({ patientId, locationId, procedureId, visit, datesByPath });
  }

  async function cancelReview(): Promise<void> {
    if (await confirmDiscardChanges()) onClose();
  }

  return (
    <>
      <Sheet
        title="Import"
        onClose={cancelReview}
        footer={
          <Button
            size="large"
            label={
              importCount < candidates.length
                ? `Import ${importCount} of ${candidates.length}`
                : `Import ${formatCount(importCount, 'item')}`
            }
            isDisabled={undatedFiles.some((file) => getDate(file) > today)}
            onPress={submitImport}
          />
        }
      >
        <ImportHeading
          tone="action"
          title={formatKindCounts(candidates)}
          detail={patient ? `For ${patient.displayName}` : ''}
        />
        {importCount < candidates.length && (
          <Banner
            variant="pro"
            message={`The free plan has room for ${importCount} of these ${candidates.length}. The rest will be skipped and listed.`}
            action={{ label: 'Upgrade', onPress: () => openPaywall('cap') }}
          />
        )}
        <ListGroup>
          <ListRow
            title="Location"
            value={locationNames.get(locationId ?? '') ?? 'Choose'}
            onPress={() => setPicker('location')}
          />
          <ListRow
            title="Procedure"
            value={procedureNames.get(procedureId ?? '') ?? 'Choose'}
            onPress={() => setPicker('procedure')}
          />
        </ListGroup>
        <UndatedFiles files={undatedFiles} getDate={getDate} onChange={setDates} />
        <ListGroup header="File under">
          <ListRow
            title="Visits by original date"
            subtitle={formatVisitDates(candidates.map(getDate))}
            accessory="check"
            isChecked={visit === null}
            onPress={() => setVisit(null)}
          />
          <ListRow
            title="One visit"
            subtitle={visitDate ? formatVisitTitle(visitDate, today) : 'Choose a visit'}
            accessory="check"
            isChecked={visit !== null}
            onPress={() => setPicker('visit')}
          />
        </ListGroup>
        <SkippedFileList files={skippedFiles} />
      </Sheet>
      {picker === 'visit' && (
        <VisitPickerSheet
          patientId={patientId}
          selectedId={selectedVisitId}
          onSelect={(choice) => {
            setVisit(choice);
            setPicker(null);
          }}
          onClose={() => setPicker(null)}
        />
      )}
      {picker && picker !== 'visit' && (
        <TagPickerSheet
          kind={picker}
          patientId={patientId}
          selectedId={tagIds[picker]}
          onSelect={(tagId) => {
            setTagIds({ ...tagIds, [picker]: tagId });
            setPicker(picker === 'location' && !procedureId ? 'procedure' : null);
          }}
          onClose={() => setPicker(null)}
        />
      )}
    </>
  );
}
