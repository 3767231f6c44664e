import type { CaptureSettings } from './capture';
import { getViewKey, type LocationNames } from './comparisonPairs';
import type { MediaItem } from './records';
import type { Series } from './series';

export interface PlannedView {
  label: string;
  /** Stored with the shot. Null for a repeated photo that has no view name. */
  viewName: string | null;
  settings: Partial<CaptureSettings>;
}

/** The photos to take, in order: a series, or an earlier visit that is repeated. */
export interface ShotPlan {
  /** Null for a repeated visit. */
  seriesId: string | null;
  views: PlannedView[];
}

export type RepeatSource = Pick<
  MediaItem,
  | 'id'
  | 'visitId'
  | 'locationId'
  | 'procedureId'
  | 'viewName'
  | 'referenceMediaId'
  | 'guide'
  | 'cameraFacing'
  | 'flashMode'
>;

type ViewedPhoto = Pick<MediaItem, 'locationId' | 'viewName'>;

export function createSeriesPlan(series: Series): ShotPlan {
  const views = series.viewNames.map((viewName) => ({ label: viewName, viewName, settings: {} }));
  return { seriesId: series.id, views };
}

/** Returns those of `photos` that have the location and view name of `view`, in their order. */
export function filterByView<Photo extends ViewedPhoto>(
  photos: Photo[],
  view: ViewedPhoto,
  locationNames: LocationNames,
): Photo[] {
  const viewKey = getViewKey(view, locationNames);
  return photos.filter((photo) => getViewKey(photo, locationNames) === viewKey);
}

/** Follows `referenceMediaId` back to the earliest photo that is still in `photosById`. */
function findChainStart(photo: RepeatSource, photosById: Map<string, RepeatSource>): RepeatSource {
  const visitedPhotos = new Set([photo]);
  let current = photo;
  while (current.referenceMediaId) {
    const reference = photosById.get(current.referenceMediaId);
    if (!reference || visitedPhotos.has(reference)) break;
    visitedPhotos.add(reference);
    current = reference;
  }
  return current;
}

/**
 * Plans the photos of `visitId` again; `photos` are all of the patient's, oldest first. Each
 * reference is the first photo of its view, so that drift does not accumulate. A view name that is
 * missing, or used twice at one location of the visit, does not identify a subject, so such a photo
 * follows its chain of references instead.
 */
export function createRepeatPlan(
  photos: RepeatSource[],
  visitId: string,
  locationNames: LocationNames,
): ShotPlan {
  const photosById = new Map(photos.map((photo) => [photo.id, photo]));
  const firstPhotosByView = new Map(
    photos.toReversed().map((photo) => [getViewKey(photo, locationNames), photo]),
  );
  const visitPhotos = photos.filter((photo) => photo.visitId === visitId);

  function findReference(photo: RepeatSource): RepeatSource {
    const isIdentified =
      photo.viewName !== null && filterByView(visitPhotos, photo, locationNames).length === 1;
    if (!isIdentified) return findChainStart(photo, photosById);
    return firstPhotosByView.get(getViewKey(photo, locationNames)) ?? photo;
  }

  const views = visitPhotos.map((photo, index): PlannedView => ({
    label: photo.viewName ?? `Photo ${index + 1}`,
    viewName: photo.viewName,
    settings: {
      tags: { locationId: photo.locationId, procedureId: photo.procedureId },
      referenceMediaId: findReference(photo).id,
      guide: photo.guide,
      cameraFacing: photo.cameraFacing ?? 'back',
      flashMode: photo.flashMode ?? 'off',
    },
  }));
  return { seriesId: null, views };
}
