import type { MediaPreview } from '../../models/records';
import type { TimelineVisit } from '../../models/timeline';

export type TimelineRow =
  | { type: 'visit'; key: string; visit: TimelineVisit }
  | { type: 'items'; key: string; items: MediaPreview[]; isLast: boolean };

const TILE_GAP = 8;
const CARD_PADDING = 16;
const MIN_TILE_WIDTH = 160;

export function getGridLayout(cardWidth: number): { columnCount: number; tileWidth: number } {
  const availableWidth = cardWidth - 2 * CARD_PADDING + TILE_GAP;
  const columnCount = Math.max(Math.floor(availableWidth / (MIN_TILE_WIDTH + TILE_GAP)), 2);
  return { columnCount, tileWidth: Math.floor(availableWidth / columnCount) - TILE_GAP };
}

/** Flattens the visit cards into the rows of one virtualized list. */
export function buildTimelineRows(visits: TimelineVisit[], columnCount: number): TimelineRow[] {
  const rows: TimelineRow[] = [];
  for (const visit of visits) {
    rows.push({ type: 'visit', key: visit.id, visit });
    for (let start = 0; start < visit.items.length; start += columnCount) {
      const end = start + columnCount;
      rows.push({
        type: 'items',
        key: `${visit.id}:${start}`,
        items: visit.items.slice(start, end),
        isLast: end >= visit.items.length,
      });
    }
  }
  return rows;
}
