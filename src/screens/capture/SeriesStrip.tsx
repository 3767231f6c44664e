import { clsx } from 'clsx';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { ViewGlyph } from '../../components/guides/ViewGlyph';
import { Icon } from '../../components/icons/Icon';
import { Thumbnail } from '../../components/media/Thumbnail';
import { Text } from '../../components/text/Text';
import type { MediaPreview } from '../../models/records';
import { useLayout } from '../../theme/useLayout';
import type { CaptureSession, SessionView } from './useCaptureSession';

const TABLET_METRICS = { tileSize: 56, cell: { width: 104, height: 96 } };
const PHONE_METRICS = { tileSize: 40, cell: { width: 76, height: 74 } };

interface ViewTileProps {
  view: SessionView;
  /** The view's shot, or its reference until it has one. */
  photo: MediaPreview | undefined;
  isCurrent: boolean;
  metrics: typeof TABLET_METRICS;
  onPress: () => void;
}

function ViewTile({
  view,
  photo,
  isCurrent,
  metrics: { tileSize, cell },
  onPress,
}: ViewTileProps): ReactElement {
  const size = { width: tileSize, height: tileSize };
  const idleBorder = view.shot ? 'border-capture' : 'border-transparent';
  return (
    <Touchable
      aria-label={view.shot ? `${view.label}, taken, retake` : view.label}
      isSelected={isCurrent}
      haptic="selection"
      onPress={onPress}
      className="items-center justify-end gap-0.5"
      style={cell}
    >
      <View
        className={clsx('rounded-[14px] border-2 p-0.5', isCurrent ? 'border-action' : idleBorder)}
      >
        <View
          className={clsx(
            'items-center justify-center rounded-thumbnail bg-card',
            !isCurrent && !view.shot && 'opacity-50',
          )}
          style={size}
        >
          {photo?.thumbUri ? (
            <Thumbnail item={photo} size={size} />
          ) : (
            <ViewGlyph viewName={view.viewName} size={tileSize - 6} />
          )}
        </View>
        {view.shot && (
          <View className="absolute -right-1.5 -top-1.5 h-5 w-5 items-center justify-center rounded-full bg-capture">
            <Icon name="check" size={14} tone="black" />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        tone={isCurrent ? 'label' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        className="max-w-full"
      >
        {view.label}
      </Text>
    </Touchable>
  );
}

interface SeriesStripProps {
  session: CaptureSession;
  photos: MediaPreview[];
  isVertical: boolean;
}

export function SeriesStrip({ session, photos, isVertical }: SeriesStripProps): ReactElement {
  const { width, height } = useLayout();
  const listRef = useRef<FlatList<SessionView>>(null);
  const metrics = Math.min(width, height) >= 600 ? TABLET_METRICS : PHONE_METRICS;
  const cellLength = isVertical ? metrics.cell.height : metrics.cell.width;
  const currentIndex = session.currentView?.index;

  useEffect(() => {
    if (currentIndex !== undefined)
      listRef.current?.scrollToIndex({ index: currentIndex, viewPosition: 0.5 });
  }, [currentIndex]);

  function renderTile({ item: view }: { item: SessionView }): ReactElement {
    const mediaId = view.shot ? view.shot.mediaId : view.referenceMediaId;
    return (
      <ViewTile
        view={view}
        photo={photos.find((photo) => photo.id === mediaId)}
        isCurrent={view.index === currentIndex}
        metrics={metrics}
        onPress={() => session.selectView(view)}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={session.views}
      renderItem={renderTile}
      keyExtractor={(view) => view.viewKey}
      getItemLayout={(_, index) => ({ index, length: cellLength, offset: index * cellLength })}
      horizontal={!isVertical}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      style={{ flexGrow: isVertical ? 1 : 0 }}
      contentContainerStyle={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}
    />
  );
}
