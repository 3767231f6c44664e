export type TrashableType = 'patient' | 'visit' | 'mediaItem';

/** A record to trash, restore or purge, together with what it contains. */
export interface TrashTarget {
  type: TrashableType;
  id: string;
}
