import type { PairIds } from './comparison';
import type { MediaPreview } from './records';
import type { TimelineVisit } from './timeline';

/** Maps location ids to names. Two devices can create one location under two ids. */
export type LocationNames = ReadonlyMap<string, string>;

type ViewedItem = Pick<MediaPreview, 'locationId' | 'viewName'>;

/** Returns the photos that can be compared, oldest first. */
export function listComparablePhotos(timeline: TimelineVisit[]): MediaPreview[] {
  return timeline
    .flatMap((visit) => visit.items)
    .filter((item) => item.kind === 'photo')
    .sort((left, right) => left.capturedAt - right.capturedAt);
}

function getLocationKey(item: ViewedItem, locationNames: LocationNames): string {
  return locationNames.get(item.locationId) ?? item.locationId;
}

/** Returns a text that is equal for photos of one location and view. */
export function getViewKey(item: ViewedItem, locationNames: LocationNames): string {
  return `${getLocationKey(item, locationNames)}\n${item.viewName ?? ''}`;
}

/** Returns, for example, "Left forearm · Close-up". */
export function formatViewTitle(item: ViewedItem, locationNames: LocationNames): string {
  return [locationNames.get(item.locationId), item.viewName].filter(Boolean).join(' · ');
}

/** Separates the photos that share the location and view of `mediaId` from the others. */
export function splitByView(
  photos: MediaPreview[],
  mediaId: string,
  locationNames: LocationNames,
): { sameView: MediaPreview[]; others: MediaPreview[] } {
  const reference = photos.find((photo) => photo.id === mediaId);
  const referenceKey = reference && getViewKey(reference, locationNames);
  const isSameView = (photo: MediaPreview) => getViewKey(photo, locationNames) === referenceKey;
  return {
    sameView: photos.filter(isSameView),
    others: photos.filter((photo) => !isSameView(photo)),
  };
}

/** Returns the groups of two or more photos, the most recently photographed first. */
function groupPhotos(
  photos: MediaPreview[],
  getKey: (photo: MediaPreview) => string,
): MediaPreview[][] {
  const groups = new Map<string, MediaPreview[]>();
  for (const photo of photos.toReversed()) {
    const key = getKey(photo);
    const group = groups.get(key);
    if (group) group.push(photo);
    else groups.set(key, [photo]);
  }
  return [...groups.values()].filter((group) => group.length > 1).map((group) => group.reverse());
}

function hasSeveralVisits(group: MediaPreview[]): boolean {
  return new Set(group.map((photo) => photo.visitId)).size > 1;
}

/**
 * Returns the oldest and newest of `photos` (oldest first) with the same location and view, failing
 * that the same location, failing that any; null with fewer than two. The pair contains
 * `requiredId` when that is one of `photos`.
 */
export function chooseDefaultPair(
  photos: MediaPreview[],
  locationNames: LocationNames,
  requiredId?: string,
): PairIds | null {
  const required = photos.find((photo) => photo.id === requiredId);
  const viewGroups = groupPhotos(photos, (photo) => getViewKey(photo, locationNames));
  const candidates = [
    ...viewGroups.filter(hasSeveralVisits),
    ...viewGroups,
    ...groupPhotos(photos, (photo) => getLocationKey(photo, locationNames)),
    photos,
  ];
  const group = candidates.find((candidate) => !required || candidate.includes(required));
  const oldest = group?.[0];
  const newest = group?.at(-1);
  if (!oldest || !newest || oldest === newest) return null;
  return {
    mediaAId: oldest.id,
    mediaBId: (required && required !== oldest ? required : newest).id,
  };
}
