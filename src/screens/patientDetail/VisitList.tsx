import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { useMemo, type ReactElement } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTagNames } from '../../hooks/useTags';
import type { CalendarDate } from '../../models/dates';
import type { PatientProfile } from '../../models/patient';
import type { TimelineVisit } from '../../models/timeline';
import { WIDTHS } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import type { DetailSheet } from './DetailSheets';
import { MediaTile } from './MediaTile';
import { buildTimelineRows, getGridLayout, type TimelineRow } from './timelineRows';
import type { MediaSelection } from './useMediaSelection';
import { VisitHeader } from './VisitHeader';

/** Lets the last row scroll clear of the selection toolbar and of a toast. */
const BOTTOM_CLEARANCE = 88;

interface VisitListProps {
  patient: PatientProfile;
  visits: TimelineVisit[];
  firstVisitDate: CalendarDate | undefined;
  selection: MediaSelection;
  header: ReactElement;
  /** Shown when `visits` is empty. */
  placeholder: ReactElement;
  onScroll: ScrollViewProps['onScroll'];
  onOpenItem: (mediaId: string) => void;
  onOpenSheet: (sheet: DetailSheet) => void;
}

export function VisitList({
  patient,
  visits,
  firstVisitDate,
  selection,
  header,
  placeholder,
  onScroll,
  onOpenItem,
  onOpenSheet,
}: VisitListProps): ReactElement {
  const { width, isSplit, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const locationNames = useTagNames('location');
  const procedureNames = useTagNames('procedure');

  const margin = isTablet ? 24 : 16;
  const paneWidth = width - insets.right - (isSplit ? WIDTHS.sidebar : insets.left);
  const { columnCount, tileWidth } = getGridLayout(paneWidth - 2 * margin);
  const rows = useMemo(() => buildTimelineRows(visits, columnCount), [visits, columnCount]);

  function renderRow(row: TimelineRow): ReactElement {
    if (row.type === 'visit') {
      return (
        <VisitHeader
          patient={patient}
          visit={row.visit}
          firstVisitDate={firstVisitDate ?? row.visit.date}
          procedureNames={procedureNames}
          selection={selection}
          onOpenSheet={onOpenSheet}
        />
      );
    }
    return (
      <View
        className={clsx(
          'flex-row gap-2 bg-card px-4',
          row.isLast ? 'mb-3 rounded-b-card pb-3.5' : 'pb-2',
        )}
      >
        {row.items.map((item, columnIndex) => (
          <MediaTile
            // Keyed by column, so that a recycled row reuses its tiles.
            key={columnIndex}
            item={item}
            locationName={locationNames.get(item.locationId)}
            width={tileWidth}
            isChecked={selection.isActive ? selection.areSelected([item]) : undefined}
            onPress={() =>
              selection.isActive ? selection.toggleItems([item]) : onOpenItem(item.id)
            }
          />
        ))}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={({ item: row }) => (
        <View style={{ paddingHorizontal: margin }}>{renderRow(row)}</View>
      )}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={{ paddingHorizontal: margin }}>{placeholder}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={onScroll}
      contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_CLEARANCE }}
    />
  );
}
