import type { AnnotationContent } from './annotation';
import { countDaysBetween, formatDate, getCaptureDate, type CaptureTime } from './dates';
import type { Point, SimilarityTransform } from './geometry';
import { AppError } from './errors';
import type { Comparison, MediaItem } from './records';
import { IDENTITY_TRANSFORM } from './transform';
import { FULL_VIEWPORT, type Viewport } from './viewport';

export type ComparisonMode = 'side' | 'overlay' | 'slider';

/** A is the photo before, and B the photo after. */
export type Side = 'a' | 'b';

export type Pair<Value> = Record<Side, Value>;

export const SIDES = ['a', 'b'] as const;

export const COMPARISON_MODES = ['side', 'overlay', 'slider'] as const;

export const MODE_NAMES: Record<ComparisonMode, string> = {
  side: 'Side by side',
  overlay: 'Overlay',
  slider: 'Slider',
};

export const MODE_OPTIONS = COMPARISON_MODES.map((value) => ({ value, label: MODE_NAMES[value] }));

/** Two landmarks in each photo, in pixels of the stored files. */
export type AlignPoints = Pair<[Point, Point]>;

export interface Alignment {
  /**
   * Maps pixels of B's stored file onto pixels of A's. Without `alignPoints`, the identity stands
   * for the default placement.
   */
  transform: SimilarityTransform;
  alignPoints: AlignPoints | null;
}

export interface PairIds {
  mediaAId: string;
  mediaBId: string;
}

/** A comparison as it is on screen: all that an export or a presentation needs to draw it again. */
export interface ComparisonView extends PairIds, Alignment {
  mode: ComparisonMode;
  /** Of B over A, from 0 to 1. */
  opacity: number;
  /** From 0 to 1: the fraction of the width that shows A. */
  sliderPos: number;
  viewport: Viewport;
  showsAnnotations: boolean;
  /** Side by side puts A above B. It follows the window, so it is not saved. */
  isStacked?: boolean;
}

export interface ComparedPhoto extends MediaItem {
  annotation: AnnotationContent | null;
}

/** What a list of saved comparisons needs. */
export interface ComparisonSummary extends Pair<
  CaptureTime & Pick<MediaItem, 'thumbUri' | 'rotationDegrees' | 'locationId' | 'viewName'>
> {
  comparison: Comparison;
}

export const SAME_PHOTO_MESSAGE = 'Choose two different photos.';

export const NO_ALIGNMENT: Alignment = { transform: IDENTITY_TRANSFORM, alignPoints: null };

export function createComparisonView(mediaAId: string, mediaBId: string): ComparisonView {
  return {
    mediaAId,
    mediaBId,
    mode: 'slider',
    opacity: 0.5,
    sliderPos: 0.5,
    viewport: FULL_VIEWPORT,
    showsAnnotations: true,
    ...NO_ALIGNMENT,
  };
}

export function getPairIds({ a, b }: Pair<MediaItem>): PairIds {
  return { mediaAId: a.id, mediaBId: b.id };
}

/** Throws `invalid-input` unless these are two different photos of one patient. */
export function assertComparable({ a, b }: Pair<MediaItem>): void {
  function throwRefusal(reason: string, userMessage: string): never {
    throw new AppError('invalid-input', `Media items ${a.id} and ${b.id} ${reason}`, {
      userMessage,
    });
  }
  if (a.id === b.id) throwRefusal('are the same item', SAME_PHOTO_MESSAGE);
  if (a.kind !== 'photo' || b.kind !== 'photo')
    throwRefusal('are not both photos', 'Videos cannot be compared. Choose two photos.');
  if (a.patientId !== b.patientId)
    throwRefusal('have different patients', 'Choose two photos of the same patient.');
}

/** Returns, for example, "84 days later", counted from A to B. */
export function formatInterval({ a, b }: Pair<CaptureTime>): string {
  const dayCount = countDaysBetween(getCaptureDate(a), getCaptureDate(b));
  if (dayCount === 0) return 'same day';
  const unit = Math.abs(dayCount) === 1 ? 'day' : 'days';
  return `${Math.abs(dayCount)} ${unit} ${dayCount > 0 ? 'later' : 'earlier'}`;
}

export interface PhotoCaption {
  title: 'Before' | 'After';
  date: string;
  /** The date and, for B, its interval from A. */
  detail: string;
}

/** The earlier photo is "Before" on whichever side it is. */
export function getCaptions(photos: Pair<CaptureTime>): Pair<PhotoCaption> {
  const isInOrder = photos.a.capturedAt <= photos.b.capturedAt;
  const dateOfA = formatDate(getCaptureDate(photos.a));
  const dateOfB = formatDate(getCaptureDate(photos.b));
  return {
    a: { title: isInOrder ? 'Before' : 'After', date: dateOfA, detail: dateOfA },
    b: {
      title: isInOrder ? 'After' : 'Before',
      date: dateOfB,
      detail: `${dateOfB} · ${formatInterval(photos)}`,
    },
  };
}
