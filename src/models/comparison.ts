import type { Point, SimilarityTransform } from './geometry';

export type ComparisonMode = 'side' | 'overlay' | 'slider';

/** Two landmarks in each photo, in pixels of the stored files. */
export interface AlignPoints {
  a: [Point, Point];
  b: [Point, Point];
}

/** A comparison as it is on screen: all that an export or a presentation needs to draw it again. */
export interface ComparisonView {
  mediaAId: string;
  mediaBId: string;
  mode: ComparisonMode;
  opacity: number;
  sliderPos: number;
  /** Maps pixels of B's stored file onto pixels of A's. */
  transform: SimilarityTransform;
  alignPoints: AlignPoints | null;
}
