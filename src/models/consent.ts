import type { Point } from './geometry';

export type ConsentScope = 'care' | 'teaching' | 'publication';

/** The strokes of a drawn signature. */
export type Signature = Point[][];
