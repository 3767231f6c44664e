import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Icon } from '../../components/icons/Icon';
import { Avatar } from '../../components/lists/Avatar';
import { Thumbnail } from '../../components/media/Thumbnail';
import { Text } from '../../components/text/Text';
import { countRemainingDays } from '../../models/retention';
import { formatCount } from '../../models/text';
import type { TrashEntry } from '../../models/trash';
import { usePlatform } from '../../platform/PlatformContext';
import { useLayout } from '../../theme/useLayout';

const PICTURE_SIZE = { width: 52, height: 52 };
const WARNING_DAY_COUNT = 3;

interface TrashRowProps {
  entry: TrashEntry;
  title: string;
  detail: string;
  isFirst: boolean;
  isLast: boolean;
  onRestore: () => void;
  onDelete: () => void;
}

function EntryPicture({ entry, title }: Pick<TrashRowProps, 'entry' | 'title'>): ReactElement {
  if (entry.type === 'patient') return <Avatar name={title} size={PICTURE_SIZE.width} />;
  if (entry.item?.thumbUri) return <Thumbnail item={entry.item} size={PICTURE_SIZE} />;
  return (
    <View
      className="items-center justify-center rounded-thumbnail bg-action-tint"
      style={PICTURE_SIZE}
    >
      <Icon name={entry.item?.kind ?? 'calendar'} tone="action" />
    </View>
  );
}

export function TrashRow({
  entry,
  title,
  detail,
  isFirst,
  isLast,
  onRestore,
  onDelete,
}: TrashRowProps): ReactElement {
  const { isTablet } = useLayout();
  const dayCount = countRemainingDays(entry.retentionStartedAt, usePlatform().clock.getTime());
  const restoreLabel = `Restore ${title}, ${detail}`;

  return (
    <View className={clsx('bg-card', isFirst && 'rounded-t-card', isLast && 'rounded-b-card')}>
      <View className="flex-row items-center py-2.5 pl-4 pr-2">
        <EntryPicture entry={entry} title={title} />
        <View accessible className="mx-3 flex-1">
          <Text variant="headline" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="footnote" tone="secondary">
            {detail}
          </Text>
          <Text
            variant="footnote"
            tone={dayCount <= WARNING_DAY_COUNT ? 'destructive' : 'secondary'}
          >
            {dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`}
          </Text>
        </View>
        {isTablet ? (
          <Button
            size="small"
            variant="tinted"
            label="Restore"
            aria-label={restoreLabel}
            className="mr-1"
            onPress={onRestore}
          />
        ) : (
          <IconButton
            icon="restore"
            variant="plain"
            tone="action"
            label={restoreLabel}
            onPress={onRestore}
          />
        )}
        <IconButton
          icon="deleteForever"
          variant="plain"
          tone="destructive"
          label={`Delete permanently ${title}, ${detail}`}
          onPress={onDelete}
        />
      </View>
      {!isLast && <View className="ml-20 h-px bg-separator" />}
    </View>
  );
}
