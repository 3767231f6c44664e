import { useState, type ReactElement } from 'react';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useToday } from '../../hooks/useToday';
import type { CalendarDate } from '../../models/dates';
import type { ImportCandidate } from '../../models/import';
import { formatCount } from '../../models/text';
import { DateRow } from '../shared/DateRow';

/** Each separate date is a native picker, so a long list shares one. */
const MAX_SEPARATE_DATE_COUNT = 30;

interface UndatedFilesProps {
  files: ImportCandidate[];
  getDate: (file: ImportCandidate) => CalendarDate;
  onChange: (files: ImportCandidate[], date: CalendarDate) => void;
}

/** Asks when the files without a capture time were taken. */
export function UndatedFiles({ files, getDate, onChange }: UndatedFilesProps): ReactElement | null {
  const today = useToday();
  const [isDateShared, setIsDateShared] = useState(true);
  const [firstFile] = files;
  if (!firstFile) return null;
  const sharedDate = getDate(firstFile);

  function toggleSharedDate(): void {
    if (!isDateShared) onChange(files, sharedDate);
    setIsDateShared(!isDateShared);
  }

  function renderDateRow(
    label: string,
    date: CalendarDate,
    rowFiles: ImportCandidate[],
  ): ReactElement {
    return (
      <DateRow
        key={rowFiles[0]?.path}
        label={label}
        value={date}
        error={date > today ? 'The date cannot be in the future.' : undefined}
        onChange={(newDate) => onChange(rowFiles, newDate)}
      />
    );
  }

  return (
    <ListGroup
      header={`${formatCount(files.length, 'file has', 'files have')} no date`}
      footer={isDateShared ? files.map((file) => file.fileName).join(', ') : undefined}
    >
      {files.length > 1 && files.length <= MAX_SEPARATE_DATE_COUNT && (
        <ListRow
          title="Same date for all"
          accessory="switch"
          isChecked={isDateShared}
          onPress={toggleSharedDate}
        />
      )}
      {isDateShared
        ? renderDateRow('Taken on', sharedDate, files)
        : files.map((file) => renderDateRow(file.fileName, getDate(file), [file]))}
    </ListGroup>
  );
}
