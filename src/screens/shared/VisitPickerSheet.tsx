import { useState, type ReactElement } from 'react';

import { ErrorState } from '../../components/feedback/ErrorState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useToday } from '../../hooks/useToday';
import { useVisits } from '../../hooks/useVisits';
import { formatDate, formatVisitDay } from '../../models/dates';
import { formatVisitTitle } from '../../models/visit';
import type { VisitChoice } from '../../services/media/assignment';
import { DateRow } from './DateRow';

interface VisitPickerSheetProps {
  patientId: string;
  selectedId?: string;
  /** The caller closes the sheet. */
  onSelect: (visit: VisitChoice) => void;
  onClose: () => void;
}

export function VisitPickerSheet({
  patientId,
  selectedId,
  onSelect,
  onClose,
}: VisitPickerSheetProps): ReactElement {
  const today = useToday();
  const [date, setDate] = useState(today);
  const visits = useVisits(patientId);
  const firstVisit = visits.data?.at(-1);
  const hasVisitOnDate = visits.data?.some((visit) => visit.date === date);

  return (
    <Sheet title="Visit" height="full" onClose={onClose}>
      {visits.isError ? (
        <ErrorState
          title="Could not load the visits"
          error={visits.error}
          onRetry={visits.refetch}
        />
      ) : visits.isPending ? (
        <ListSkeleton label="Loading visits" leading="none" />
      ) : (
        <>
          <ListGroup header="By date">
            <DateRow label="Date" value={date} onChange={setDate} />
            <ListRow
              tone="action"
              title={`${hasVisitOnDate ? 'Use the visit' : 'New visit'} on ${formatDate(date)}`}
              isDisabled={date > today}
              onPress={() => onSelect({ date })}
            />
          </ListGroup>
          {firstVisit && (
            <ListGroup header="Visits">
              {visits.data.map((visit) => (
                <ListRow
                  key={visit.id}
                  title={formatVisitTitle(visit.date, today)}
                  subtitle={visit.note ?? undefined}
                  value={formatVisitDay(firstVisit.date, visit.date)}
                  accessory="check"
                  isChecked={visit.id === selectedId}
                  onPress={() => onSelect({ id: visit.id })}
                />
              ))}
            </ListGroup>
          )}
        </>
      )}
    </Sheet>
  );
}
