import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/text/Text';
import { useMediaItem } from '../../hooks/useRecords';
import { useSettings } from '../../hooks/useSettings';
import { useTagNames } from '../../hooks/useTags';
import {
  formatCaptureTime,
  formatDuration,
  formatLongDate,
  type CalendarDate,
} from '../../models/dates';
import { getDisplayedSize } from '../../models/geometry';
import type { SyncState } from '../../models/media';
import type { PatientProfile } from '../../models/patient';
import type { MediaItem, MediaPreview } from '../../models/records';
import { formatByteCount } from '../../models/text';
import type { DetailField } from './DetailEditor';

const SYNC_STATE_LABELS: Record<SyncState, string> = {
  local: 'Waiting to sync',
  uploading: 'Syncing',
  synced: 'Synced',
  error: 'Could not sync',
};

function getStorageLabel({ fileUri, syncState }: MediaItem, isSyncEnabled: boolean): string {
  if (fileUri === null) return 'Not downloaded yet';
  return isSyncEnabled ? SYNC_STATE_LABELS[syncState] : 'On this device';
}

/** Returns, for example, "4032 × 3024 · 2.9 MB · Synced". */
function formatFileSummary(item: MediaItem, isSyncEnabled: boolean): string {
  const { width, height } = getDisplayedSize(item);
  return [
    `${width} × ${height}`,
    item.durationSec !== null && formatDuration(item.durationSec),
    formatByteCount(item.byteCount),
    getStorageLabel(item, isSyncEnabled),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface MediaDetailsProps {
  patient: PatientProfile;
  item: MediaPreview;
  visitDate: CalendarDate;
  hasHeading?: boolean;
  onEdit: (field: DetailField) => void;
}

export function MediaDetails({
  patient,
  item,
  visitDate,
  hasHeading,
  onEdit,
}: MediaDetailsProps): ReactElement {
  const { data: storedItem } = useMediaItem(item.id);
  const { data: settings } = useSettings();
  const locationNames = useTagNames('location');
  const procedureNames = useTagNames('procedure');

  function renderRow(field: DetailField, label: string, value = 'Not set'): ReactElement {
    return <ListRow overline={label} title={value} onPress={() => onEdit(field)} />;
  }

  return (
    <View className="gap-3">
      <View className="rounded-card bg-card">
        {hasHeading && (
          <Text role="heading" variant="headline" className="px-4 pb-1 pt-4">
            Details
          </Text>
        )}
        <ListGroup>
          {renderRow('patient', 'Patient', patient.displayName)}
          {renderRow('visit', 'Visit', formatLongDate(visitDate))}
          {renderRow('location', 'Location', locationNames.get(item.locationId))}
          {renderRow('procedure', 'Procedure', procedureNames.get(item.procedureId))}
          {renderRow('captureTime', 'Captured', formatCaptureTime(item))}
        </ListGroup>
      </View>
      <Text variant="footnote" tone="secondary" className="min-h-[18px] px-4">
        {storedItem && settings && formatFileSummary(storedItem, settings.syncEnabled)}
      </Text>
    </View>
  );
}
