import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/icons/Icon';
import { Thumbnail } from '../../components/media/Thumbnail';
import { useMeasuredSize } from '../../components/media/useMeasuredSize';
import { formatCaptureTime } from '../../models/dates';
import type { MediaPreview } from '../../models/records';

const CELL_LENGTH = 44;
const CURRENT_CELL_LENGTH = 70;
const THUMBNAIL_SIZE = { width: 40, height: CELL_LENGTH };
const CURRENT_THUMBNAIL_SIZE = { width: 56, height: CELL_LENGTH };

interface FilmstripProps {
  items: MediaPreview[];
  index: number;
  onSelectIndex: (index: number) => void;
}

/** A `FlatList`, because known cell positions let it open at any index without measuring. */
function CenteredList({
  items,
  index,
  onSelectIndex,
  width,
}: FilmstripProps & { width: number }): ReactElement {
  const listRef = useRef<FlatList<MediaPreview>>(null);
  const isMotionReduced = useReducedMotion();
  const [firstVisibleIndex] = useState(() =>
    Math.max(index - Math.ceil(width / CELL_LENGTH / 2), 0),
  );
  const margin = (width - CURRENT_CELL_LENGTH) / 2;
  const offset = index * CELL_LENGTH;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }, [offset, isMotionReduced]);

  function getItemLayout(_items: unknown, cellIndex: number) {
    const shift = cellIndex > index ? CURRENT_CELL_LENGTH - CELL_LENGTH : 0;
    return {
      index: cellIndex,
      offset: margin + cellIndex * CELL_LENGTH + shift,
      length: cellIndex === index ? CURRENT_CELL_LENGTH : CELL_LENGTH,
    };
  }

  function renderCell(item: MediaPreview, cellIndex: number): ReactElement {
    const isCurrent = cellIndex === index;
    const isVideo = item.kind === 'video';
    return (
      <Touchable
        aria-label={`Show ${item.kind} ${cellIndex + 1}, ${formatCaptureTime(item)}`}
        isSelected={isCurrent}
        haptic="selection"
        onPress={() => onSelectIndex(cellIndex)}
        className="items-center"
        style={{ width: isCurrent ? CURRENT_CELL_LENGTH : CELL_LENGTH }}
      >
        <Thumbnail
          item={item}
          size={isCurrent ? CURRENT_THUMBNAIL_SIZE : THUMBNAIL_SIZE}
          className="rounded-md"
        >
          {!isCurrent && <View className="absolute inset-0 bg-black/35" />}
          {isVideo && (
            <View className="absolute inset-0 items-center justify-center bg-black/20">
              <Icon name="play" size={18} tone="white" />
            </View>
          )}
        </Thumbnail>
      </Touchable>
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={items}
      extraData={index}
      renderItem={(cell) => renderCell(cell.item, cell.index)}
      getItemLayout={getItemLayout}
      initialScrollIndex={firstVisibleIndex}
      initialNumToRender={Math.ceil(width / CELL_LENGTH) + 1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: margin }}
      onContentSizeChange={() => listRef.current?.scrollToOffset({ offset, animated: false })}
    />
  );
}

export function Filmstrip(props: FilmstripProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View
      testID="filmstrip"
      className="mt-2.5"
      style={{ height: CELL_LENGTH }}
      onLayout={handleLayout}
    >
      {size && <CenteredList {...props} width={size.width} />}
    </View>
  );
}
