import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { Thumbnail } from '../../components/media/Thumbnail';
import { Text } from '../../components/text/Text';
import { useTagNames } from '../../hooks/useTags';
import type { PairIds, Side } from '../../models/comparison';
import { splitByView, formatViewTitle } from '../../models/comparisonPairs';
import { formatDate, formatVisitDay, getCaptureDate } from '../../models/dates';
import type { MediaPreview } from '../../models/records';
import { SideMark } from './SideMark';

const THUMBNAIL_SIZE = { width: 72, height: 54 };

/** A section's title, or one of its photos. */
type PickerRow = string | { photo: MediaPreview; isSameView: boolean };

function createSection(title: string, photos: MediaPreview[], isSameView: boolean): PickerRow[] {
  return photos.length === 0 ? [] : [title, ...photos.map((photo) => ({ photo, isSameView }))];
}

interface PhotoRowProps {
  photo: MediaPreview;
  detail: string;
  side: Side | null;
  onPress: () => void;
}

function PhotoRow({ photo, detail, side, onPress }: PhotoRowProps): ReactElement {
  const date = formatDate(getCaptureDate(photo));
  return (
    <Touchable
      aria-label={[date, detail, side && `photo ${side.toUpperCase()}`].filter(Boolean).join(', ')}
      isSelected={side !== null}
      haptic="selection"
      onPress={onPress}
      className={clsx(
        'mx-2 mb-0.5 flex-row items-center gap-2.5 rounded-input p-2',
        side && 'bg-action-tint',
      )}
    >
      <Thumbnail item={photo} size={THUMBNAIL_SIZE} className="rounded-lg" />
      <View className="flex-1">
        <Text variant="subhead" weight="semibold" numberOfLines={1}>
          {date}
        </Text>
        <Text variant="footnote" tone="secondary" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      {side && <SideMark side={side} />}
    </Touchable>
  );
}

interface PhotoPickerProps {
  /** Oldest first. */
  photos: MediaPreview[];
  ids: PairIds;
  onSelect: (mediaId: string) => void;
}

/** Lists the photos with A's location and view, then all others. */
export function PhotoPicker({
  photos,
  ids: { mediaAId, mediaBId },
  onSelect,
}: PhotoPickerProps): ReactElement {
  const locationNames = useTagNames('location');
  const { rows, firstOfView } = useMemo(() => {
    const { sameView, others } = splitByView(photos, mediaAId, locationNames);
    return {
      rows: [
        ...createSection('Same view', sameView, true),
        ...createSection('Other photos', others, false),
      ],
      firstOfView: sameView[0],
    };
  }, [photos, mediaAId, locationNames]);

  function formatDetail(photo: MediaPreview, isSameView: boolean): string {
    if (!firstOfView) return formatViewTitle(photo, locationNames);
    if (isSameView) return formatVisitDay(getCaptureDate(firstOfView), getCaptureDate(photo));
    const isSameLocation = photo.locationId === firstOfView.locationId;
    return (isSameLocation && photo.viewName) || formatViewTitle(photo, locationNames);
  }

  function renderRow({ item: row }: { item: PickerRow }): ReactElement {
    if (typeof row === 'string') {
      return (
        <Text
          role="heading"
          variant="footnote"
          weight="semibold"
          tone="secondary"
          className="px-4 pb-1 pt-2.5"
        >
          {row}
        </Text>
      );
    }
    const { photo, isSameView } = row;
    const side = photo.id === mediaAId ? 'a' : photo.id === mediaBId ? 'b' : null;
    return (
      <PhotoRow
        photo={photo}
        detail={formatDetail(photo, isSameView)}
        side={side}
        onPress={() => onSelect(photo.id)}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.photo.id)}
      getItemType={(row) => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: 8 }}
    />
  );
}
