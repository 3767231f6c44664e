import { getCaptureDate, type CalendarDate } from './dates';
import type { MediaPreview, Visit } from './records';

export interface TimelineVisit {
  id: string;
  date: CalendarDate;
  note: string | null;
  /** True when another device purged the visit while this one added items to it. */
  isRecovered: boolean;
  /** Oldest first. */
  items: MediaPreview[];
}

/** Each list holds all ids of one tag. A missing list matches every item. */
export interface MediaFilter {
  locationIds?: string[];
  procedureIds?: string[];
}

/**
 * Files `items` under `visits`, newest visit first. An item whose visit is in `purgedVisitIds` gets
 * a recovered visit; one whose visit has not arrived yet is left out.
 */
export function buildTimeline(
  visits: Visit[],
  items: MediaPreview[],
  purgedVisitIds: ReadonlySet<string>,
): TimelineVisit[] {
  const visitsById = new Map<string, TimelineVisit>(
    visits.map(({ id, date, note }) => [id, { id, date, note, isRecovered: false, items: [] }]),
  );
  for (const item of items) {
    const id = item.visitId;
    if (!visitsById.has(id) && purgedVisitIds.has(id)) {
      visitsById.set(id, {
        id,
        date: getCaptureDate(item),
        note: null,
        isRecovered: true,
        items: [],
      });
    }
    visitsById.get(id)?.items.push(item);
  }
  return [...visitsById.values()].sort(
    (left, right) => Number(right.date > left.date) - Number(right.date < left.date),
  );
}

/** Keeps the matching items. With any filter set, visits without a match are dropped. */
export function filterTimeline(timeline: TimelineVisit[], filter: MediaFilter): TimelineVisit[] {
  const { locationIds, procedureIds } = filter;
  if (!locationIds && !procedureIds) return timeline;
  const isMatch = (item: MediaPreview) =>
    (locationIds?.includes(item.locationId) ?? true) &&
    (procedureIds?.includes(item.procedureId) ?? true);
  return timeline
    .map((visit) => ({ ...visit, items: visit.items.filter(isMatch) }))
    .filter((visit) => visit.items.length > 0);
}

/** The newest visits of a timeline: enough to fill a screen while the rest loads. */
export interface TimelineHead {
  visits: TimelineVisit[];
  firstVisitDate: CalendarDate | undefined;
}

export function countPhotos(visit: TimelineVisit): number {
  return visit.items.filter((item) => item.kind === 'photo').length;
}

/** Returns the latest visit before `today` that has photos. */
export function findRepeatableVisit(
  timeline: TimelineVisit[],
  today: CalendarDate,
): TimelineVisit | undefined {
  return timeline.find(
    (visit) => visit.date < today && !visit.isRecovered && countPhotos(visit) > 0,
  );
}
