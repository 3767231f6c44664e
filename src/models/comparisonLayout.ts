import { getDefaultTransform, getRelativeScale, resolveTransform } from './alignment';
import type { Alignment, ComparisonView, Pair } from './comparison';
import { fitSize, getDisplayedSize, type Size } from './geometry';
import {
  convertToRadians,
  getCenter,
  getDisplayTransform,
  transformPoint,
  type PhotoGeometry,
} from './transform';

/** Between two panes, as a fraction of a pane's extent along the axis on which they are arranged. */
const PANE_GAP_RATIO = 0.015;

const MIN_STACKING_GAIN = 1.15;

type Arrangement = Pick<ComparisonView, 'mode' | 'isStacked'>;

export interface ComparisonLayout {
  /** Of the whole comparison. */
  size: Size;
  /** Side by side has two panes, at opposite corners of `size`; the other modes have one. */
  paneSize: Size;
  /** Each photo as displayed, before alignment and zoom. It is centered in its pane. */
  photoSizes: Pair<Size>;
}

function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

/** The layout at one point per pixel of A. A pane contains both photos in the default placement. */
function getNaturalLayout(
  photos: Pair<PhotoGeometry>,
  { mode, isStacked }: Arrangement,
): ComparisonLayout {
  const a = getDisplayedSize(photos.a);
  const b = scaleSize(getDisplayedSize(photos.b), getDefaultTransform(photos).scale);
  const paneSize = { width: Math.max(a.width, b.width), height: Math.max(a.height, b.height) };
  const size = { ...paneSize };
  if (mode === 'side') size[isStacked ? 'height' : 'width'] *= 2 + PANE_GAP_RATIO;
  return { size, paneSize, photoSizes: { a, b } };
}

/** Returns width divided by height. */
export function getComparisonAspectRatio(
  photos: Pair<PhotoGeometry>,
  arrangement: Arrangement,
): number {
  const { size } = getNaturalLayout(photos, arrangement);
  return size.width / size.height;
}

/** Returns the largest layout that fits inside `bounds`. */
export function getComparisonLayout(
  photos: Pair<PhotoGeometry>,
  arrangement: Arrangement,
  bounds: Size,
): ComparisonLayout {
  const { size, paneSize, photoSizes } = getNaturalLayout(photos, arrangement);
  const scale = fitSize(size, bounds).width / size.width;
  return {
    size: scaleSize(size, scale),
    paneSize: scaleSize(paneSize, scale),
    photoSizes: { a: scaleSize(photoSizes.a, scale), b: scaleSize(photoSizes.b, scale) },
  };
}

/** Returns true when A above B shows clearly larger photos in `bounds` than A beside B. */
export function shouldStackPanes(photos: Pair<PhotoGeometry>, bounds: Size): boolean {
  const getPaneWidth = (isStacked: boolean) =>
    getComparisonLayout(photos, { mode: 'side', isStacked }, bounds).paneSize.width;
  return getPaneWidth(true) > MIN_STACKING_GAIN * getPaneWidth(false);
}

type PlacementTransform = [
  { translateX: number },
  { translateY: number },
  { rotate: string },
  { scale: number },
];

/** Returns the `transform` style that moves B from the default placement to `alignment`. */
export function getPlacementTransform(
  photos: Pair<PhotoGeometry>,
  alignment: Alignment,
  sizeOfA: Size,
): PlacementTransform {
  'worklet';
  const { a, b } = photos;
  const transform = resolveTransform(photos, alignment);
  const center = transformPoint(
    getDisplayTransform(a, sizeOfA),
    transformPoint(transform, getCenter(b)),
  );
  const rotation = transform.rotation + convertToRadians(a.rotationDegrees - b.rotationDegrees);
  return [
    { translateX: center.x - sizeOfA.width / 2 },
    { translateY: center.y - sizeOfA.height / 2 },
    // Fixed notation, because an angle with an exponent does not parse.
    { rotate: `${rotation.toFixed(6)}rad` },
    { scale: getRelativeScale(photos, alignment) },
  ];
}
