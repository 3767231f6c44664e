/** Describes the JPEGs in `photos/`. Imports no asset, so Node scripts and tests can load it. */

const LANDSCAPE = { width: 1600, height: 1200 };
const PORTRAIT = { width: 1200, height: 1600 };

/** `views` maps each view name to its magnification in pixels per millimetre. */
const SUBJECTS = [
  {
    subject: 'forearmExcision',
    visitCount: 3,
    size: LANDSCAPE,
    views: { Overview: 7, 'Close-up': 18, Detail: 30 },
  },
  { subject: 'shoulderScar', visitCount: 3, size: LANDSCAPE, views: { 'Close-up': 16 } },
  { subject: 'backMole', visitCount: 2, size: LANDSCAPE, views: { 'Close-up': 26 } },
  { subject: 'armMole', visitCount: 2, size: LANDSCAPE, views: { 'Close-up': 26 } },
  { subject: 'calfMole', visitCount: 1, size: LANDSCAPE, views: { 'Close-up': 26 } },
  { subject: 'cheekPigment', visitCount: 3, size: LANDSCAPE, views: { 'Close-up': 22 } },
  { subject: 'handPigment', visitCount: 2, size: LANDSCAPE, views: { 'Close-up': 22 } },
  { subject: 'legWound', visitCount: 3, size: LANDSCAPE, views: { 'Close-up': 16 } },
  { subject: 'kneeScar', visitCount: 2, size: PORTRAIT, views: { 'Close-up': 13 } },
  {
    subject: 'face',
    visitCount: 1,
    size: PORTRAIT,
    views: {
      Frontal: 4,
      'Right oblique': 4,
      'Left oblique': 4,
      'Right profile': 4,
      'Left profile': 4,
    },
  },
] as const;

export type SampleSubject = (typeof SUBJECTS)[number]['subject'];

export interface PhotoDescription {
  /** The file is `photos/<name>.jpg`. */
  name: string;
  subject: SampleSubject;
  /** 0 is the first visit. */
  visitIndex: number;
  viewName: string;
  width: number;
  height: number;
  pixelsPerMillimeter: number;
  /** The camera's roll, and its offset as a fraction of the photo's size. */
  pose: { rotationDegrees: number; offsetX: number; offsetY: number };
}

/** By visit index. A hand-held camera never returns to exactly the same pose. */
const VISIT_POSES = [
  { zoom: 1, rotationDegrees: 0, offsetX: 0, offsetY: 0 },
  { zoom: 1.04, rotationDegrees: 3, offsetX: 0.025, offsetY: -0.02 },
  { zoom: 0.96, rotationDegrees: -4, offsetX: -0.03, offsetY: 0.025 },
];

export const PHOTO_CATALOG: readonly PhotoDescription[] = SUBJECTS.flatMap(
  ({ subject, visitCount, size, views }) =>
    VISIT_POSES.slice(0, visitCount).flatMap(({ zoom, ...pose }, visitIndex) =>
      Object.entries(views).map(([viewName, magnification]) => ({
        name: `${subject}-${visitIndex}-${viewName.toLowerCase().replace(' ', '-')}`,
        subject,
        visitIndex,
        viewName,
        ...size,
        pixelsPerMillimeter: magnification * zoom,
        pose,
      })),
    ),
);
