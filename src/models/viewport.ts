import { clampValue, type Point, type Size } from './geometry';

/**
 * A zoom about the center of some content, then a shift. The offsets are fractions of the unzoomed
 * content's width and height, so a viewport shows the same region at any size.
 */
export interface Viewport {
  scale: number;
  offsetX: number;
  offsetY: number;
}

/** Content that is centered in its container while it is not zoomed. */
export interface ZoomBounds {
  containerSize: Size;
  contentSize: Size;
}

export const FULL_VIEWPORT: Viewport = { scale: 1, offsetX: 0, offsetY: 0 };

const MAX_ZOOM_SCALE = 8;

function clampOffset(offset: number, scale: number, containerRatio: number): number {
  'worklet';
  const limit = Math.max(0, (scale - containerRatio) / 2);
  return clampValue(offset, 0 - limit, limit);
}

/** Returns the point of the unzoomed content, from its top-left corner, under `containerPoint`. */
export function getContentPoint(
  viewport: Viewport,
  bounds: ZoomBounds,
  containerPoint: Point,
): Point {
  'worklet';
  const { containerSize, contentSize } = bounds;
  const x = containerPoint.x - containerSize.width / 2 - viewport.offsetX * contentSize.width;
  const y = containerPoint.y - containerSize.height / 2 - viewport.offsetY * contentSize.height;
  return {
    x: x / viewport.scale + contentSize.width / 2,
    y: y / viewport.scale + contentSize.height / 2,
  };
}

/** The inverse of `getContentPoint`. */
export function getContainerPoint(
  viewport: Viewport,
  bounds: ZoomBounds,
  contentPoint: Point,
): Point {
  'worklet';
  const origin = getContentPoint(viewport, bounds, { x: 0, y: 0 });
  return {
    x: (contentPoint.x - origin.x) * viewport.scale,
    y: (contentPoint.y - origin.y) * viewport.scale,
  };
}

/**
 * Returns the viewport at `scale` that shows at `to` what `viewport` shows at `from`, as nearly as
 * the zoom limits and the content's edges allow. Both points are in the container.
 */
export function moveViewport(
  viewport: Viewport,
  bounds: ZoomBounds,
  scale: number,
  from: Point,
  to: Point,
): Viewport {
  'worklet';
  const { containerSize, contentSize } = bounds;
  const anchor = getContentPoint(viewport, bounds, from);
  const nextScale = clampValue(scale, 1, MAX_ZOOM_SCALE);
  const x = to.x - containerSize.width / 2 - (anchor.x - contentSize.width / 2) * nextScale;
  const y = to.y - containerSize.height / 2 - (anchor.y - contentSize.height / 2) * nextScale;
  return {
    scale: nextScale,
    offsetX: clampOffset(x / contentSize.width, nextScale, containerSize.width / contentSize.width),
    offsetY: clampOffset(
      y / contentSize.height,
      nextScale,
      containerSize.height / contentSize.height,
    ),
  };
}

type ViewportTransform = [{ translateX: number }, { translateY: number }, { scale: number }];

/** Returns the `transform` style that applies `viewport` to a view of `contentSize`. */
export function getViewportTransform(viewport: Viewport, contentSize: Size): ViewportTransform {
  'worklet';
  return [
    { translateX: viewport.offsetX * contentSize.width },
    { translateY: viewport.offsetY * contentSize.height },
    { scale: viewport.scale },
  ];
}
