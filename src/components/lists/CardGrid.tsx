import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement } from 'react';
import { View, type ScrollViewProps } from 'react-native';

import { useLayout } from '../../theme/useLayout';
import { useMeasuredSize } from '../media/useMeasuredSize';

const CARD_GAP = 12;

interface CardGridProps<Item> {
  items: Item[];
  minCardWidth: number;
  renderCard: (item: Item, width: number) => ReactElement;
  /** Scrolls with the cards, and brings its own side padding. */
  header: ReactElement;
  /** Shown when `items` is empty. */
  placeholder?: ReactElement;
  onScroll?: ScrollViewProps['onScroll'];
}

/** A virtualized grid with as many equal columns as fit. */
export function CardGrid<Item>({
  items,
  minCardWidth,
  renderCard,
  header,
  placeholder,
  onScroll,
}: CardGridProps<Item>): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const sidePadding = useLayout().isTablet ? 24 : 16;
  const rowWidth = (size?.width ?? 0) - 2 * sidePadding + CARD_GAP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (minCardWidth + CARD_GAP)));
  const rowCount = size ? Math.ceil(items.length / columnCount) : 0;
  const rows = Array.from({ length: rowCount }, (_, index) =>
    items.slice(index * columnCount, (index + 1) * columnCount),
  );

  function renderRow({ item: row }: { item: Item[] }): ReactElement {
    return (
      <View
        className="flex-row"
        style={{ gap: CARD_GAP, paddingHorizontal: sidePadding, paddingBottom: CARD_GAP }}
      >
        {row.map((item, columnIndex) => (
          <Fragment key={columnIndex}>
            {renderCard(item, rowWidth / columnCount - CARD_GAP)}
          </Fragment>
        ))}
      </View>
    );
  }

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <FlashList
        data={rows}
        onScroll={onScroll}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={items.length === 0 ? placeholder : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 32 }}
      />
    </View>
  );
}
