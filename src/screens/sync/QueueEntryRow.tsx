import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/icons/Icon';
import type { IconName } from '../../components/icons/iconSymbols';
import { ListRow } from '../../components/lists/ListRow';
import { Thumbnail } from '../../components/media/Thumbnail';
import { useSyncActivity } from '../../hooks/useSync';
import { formatByteCount, formatPercent } from '../../models/text';
import type { QueueEntry } from '../../services/sync/status';

const LEADING_SIZE = { width: 40, height: 40 };

const DESCRIPTIONS: Record<QueueEntry['source'] | 'video', { noun: string; icon: IconName }> = {
  patient: { noun: 'Patient details', icon: 'patient' },
  visit: { noun: 'Visit', icon: 'calendar' },
  mediaItem: { noun: 'Photo', icon: 'photo' },
  video: { noun: 'Video', icon: 'video' },
  annotation: { noun: 'Annotation', icon: 'pen' },
  comparison: { noun: 'Comparison', icon: 'compare' },
  consent: { noun: 'Consent', icon: 'consent' },
  location: { noun: 'Location', icon: 'location' },
  procedure: { noun: 'Procedure', icon: 'procedure' },
  customSeries: { noun: 'Series', icon: 'series' },
  clinicProfile: { noun: 'Clinic details', icon: 'clinic' },
  deferred: { noun: 'Record from a newer version', icon: 'document' },
  tombstone: { noun: 'Permanent deletion', icon: 'deleteForever' },
};

const REFUSAL_TEXTS: Partial<Record<string, string>> = {
  record_too_large: 'Too large to sync',
  http_413: 'Too large for the server',
  file_damaged: 'The file on this device is damaged',
  download_damaged: 'Could not be downloaded intact',
};

export function QueueEntryRow({ entry }: { entry: QueueEntry }): ReactElement {
  const progress = useSyncActivity((activity) => activity.transferProgress[entry.id]);
  const { noun, icon } = DESCRIPTIONS[entry.kind === 'video' ? 'video' : entry.source];
  const details = [
    entry.name !== null && noun,
    entry.byteCount !== null && formatByteCount(entry.byteCount),
    entry.refusalReason !== null && (REFUSAL_TEXTS[entry.refusalReason] ?? 'Refused by the server'),
  ];
  const queuedLabel = entry.direction === 'upload' ? 'To upload' : 'To download';
  const value = progress === undefined ? queuedLabel : formatPercent(progress);

  return (
    <ListRow
      title={entry.name ?? noun}
      subtitle={details.filter(Boolean).join(' · ')}
      value={entry.refusalReason === null ? value : undefined}
      leading={
        entry.thumbUri ? (
          <Thumbnail
            item={{ thumbUri: entry.thumbUri, rotationDegrees: entry.rotationDegrees ?? 0 }}
            size={LEADING_SIZE}
          />
        ) : (
          <View
            className="items-center justify-center rounded-thumbnail bg-field"
            style={LEADING_SIZE}
          >
            <Icon name={icon} size={20} tone="secondary" />
          </View>
        )
      }
    />
  );
}
