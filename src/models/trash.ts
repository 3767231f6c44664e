import type { CalendarDate } from './dates';
import type { MediaItem } from './records';

export type TrashableType = 'patient' | 'visit' | 'mediaItem';

/** A record to trash, restore or purge, together with what it contains. */
export interface TrashTarget {
  type: TrashableType;
  id: string;
}

/** A row of the Trash screen: a record, standing for all that was deleted with it. */
export interface TrashEntry extends TrashTarget {
  retentionStartedAt: number;
  /** Null when the patient was purged. */
  patientName: string | null;
  /** The visit's date, or the item's capture date. */
  date: CalendarDate | null;
  /** The photos and videos that a restore brings back. */
  itemCount: number;
  /** Set for a media item. */
  item: Pick<MediaItem, 'kind' | 'locationId' | 'thumbUri' | 'rotationDegrees'> | null;
}
