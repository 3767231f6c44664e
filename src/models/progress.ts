import type { CalendarDate } from './dates';
import type { Measurement, MeasurementKind } from './measurement';
import type { MediaPreview } from './records';
import type { Tag } from './tags';
import type { TimelineVisit } from './timeline';

export interface MeasuredPhoto extends MediaPreview {
  visitDate: CalendarDate;
  measurements: Measurement[];
}

export interface LocationProgress {
  location: Tag;
  /** Oldest visit first. */
  photos: MeasuredPhoto[];
}

export interface ProgressPoint {
  visitId: string;
  date: CalendarDate;
  /** The largest of the visit's measurements. */
  value: number;
  measurementCount: number;
}

function countMeasuredPhotos({ photos }: LocationProgress): number {
  return photos.filter((photo) => photo.measurements.length > 0).length;
}

/** Groups a timeline's photos by location. The location with the most measured photos is first. */
export function groupPhotosByLocation(
  timeline: TimelineVisit[],
  locations: Tag[],
  measurementsByMediaId: ReadonlyMap<string, Measurement[]>,
): LocationProgress[] {
  const photos = [...timeline].reverse().flatMap((visit) =>
    visit.items
      .filter((item) => item.kind === 'photo')
      .map((item) => ({
        ...item,
        visitDate: visit.date,
        measurements: measurementsByMediaId.get(item.id) ?? [],
      })),
  );
  return locations
    .map((location) => ({
      location,
      photos: photos.filter((photo) => location.ids.includes(photo.locationId)),
    }))
    .filter((group) => group.photos.length > 0)
    .sort((left, right) => countMeasuredPhotos(right) - countMeasuredPhotos(left));
}

export function getMeasuredValues(photo: MeasuredPhoto, kind: MeasurementKind): number[] {
  return photo.measurements
    .filter((measurement) => measurement.kind === kind)
    .map(({ value }) => value);
}

/**
 * Returns a point for each visit that has a measurement of `kind`. A sum would count a lesion twice
 * when two views show it, and a mean would mix its length with its width, so the largest is taken.
 */
export function getProgressPoints(photos: MeasuredPhoto[], kind: MeasurementKind): ProgressPoint[] {
  const pointsByVisitId = new Map<string, ProgressPoint>();
  for (const photo of photos) {
    for (const value of getMeasuredValues(photo, kind)) {
      const previous = pointsByVisitId.get(photo.visitId);
      pointsByVisitId.set(photo.visitId, {
        visitId: photo.visitId,
        date: photo.visitDate,
        value: Math.max(value, previous?.value ?? 0),
        measurementCount: (previous?.measurementCount ?? 0) + 1,
      });
    }
  }
  return [...pointsByVisitId.values()];
}

/** Returns, for example, "−42%", or null when `baseline` is zero. */
export function formatPercentChange(baseline: number, value: number): string | null {
  if (baseline === 0) return null;
  const percent = Math.round(((value - baseline) / baseline) * 100);
  if (percent === 0) return '0%';
  return `${percent < 0 ? '−' : '+'}${Math.abs(percent)}%`;
}
