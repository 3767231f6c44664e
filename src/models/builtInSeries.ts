/**
 * Right and left are the patient's, and name the side shown to the camera: for a right profile the
 * patient turns to their left and faces the right edge of the photo.
 */
const VIEWS_BY_OUTLINE = {
  faceFrontal: { name: 'Frontal', hint: 'Camera at eye level, hair back, face relaxed.' },
  faceRightOblique: {
    name: 'Right oblique',
    hint: 'Turn the patient 45° to show the right cheek.',
  },
  faceLeftOblique: { name: 'Left oblique', hint: 'Turn the patient 45° to show the left cheek.' },
  faceRightProfile: { name: 'Right profile', hint: 'Right side, head level, far eyebrow hidden.' },
  faceLeftProfile: { name: 'Left profile', hint: 'Left side, head level, far eyebrow hidden.' },
  browsRaised: { name: 'Brows raised', hint: 'Brows as high as they go, head still.' },
  frown: { name: 'Frown', hint: 'Brows drawn down and together, eyes open.' },
  smile: { name: 'Smile', hint: 'A full smile with teeth showing, head level.' },
  eyesSqueezed: { name: 'Eyes squeezed', hint: 'Eyes shut tight, mouth relaxed.' },
  basal: { name: 'Basal', hint: 'Head back until the nose tip is between the brows.' },
  smilingProfile: { name: 'Smiling profile', hint: 'Right side, head level, with a full smile.' },
  bodyFront: { name: 'Body front', hint: 'Feet hip-width apart, arms just off the body.' },
  bodyBack: { name: 'Body back', hint: 'Same stance, weight even on both feet.' },
  bodyRightOblique: {
    name: 'Body right oblique',
    hint: 'Feet and body turned 45°, right side nearer.',
  },
  bodyLeftOblique: {
    name: 'Body left oblique',
    hint: 'Feet and body turned 45°, left side nearer.',
  },
  bodyRightProfile: {
    name: 'Body right profile',
    hint: 'Right side, standing tall, abdomen relaxed.',
  },
  bodyLeftProfile: {
    name: 'Body left profile',
    hint: 'Left side, standing tall, abdomen relaxed.',
  },
  overview: { name: 'Overview', hint: 'Include a joint or landmark that locates the site.' },
  closeUp: { name: 'Close-up', hint: 'Square to the skin, with a ruler beside the site.' },
  detail: { name: 'Detail', hint: 'Fill the frame and keep the edges in focus.' },
} as const;

export type OutlineName = keyof typeof VIEWS_BY_OUTLINE;

interface BuiltInView {
  name: string;
  hint: string;
  outline: OutlineName;
}

interface BuiltInSeries {
  id: string;
  name: string;
  views: readonly BuiltInView[];
}

function createViews(...outlines: OutlineName[]): BuiltInView[] {
  return outlines.map((outline) => ({ ...VIEWS_BY_OUTLINE[outline], outline }));
}

export const FACE_VIEWS = createViews(
  'faceFrontal',
  'faceRightOblique',
  'faceLeftOblique',
  'faceRightProfile',
  'faceLeftProfile',
);

export const BUILT_IN_SERIES: readonly BuiltInSeries[] = [
  { id: 'built-in-face', name: 'Face', views: FACE_VIEWS },
  {
    id: 'built-in-injectables',
    name: 'Injectables',
    views: [...FACE_VIEWS, ...createViews('browsRaised', 'frown', 'smile', 'eyesSqueezed')],
  },
  {
    id: 'built-in-nose',
    name: 'Nose',
    views: [...FACE_VIEWS, ...createViews('basal', 'smilingProfile')],
  },
  {
    id: 'built-in-body',
    name: 'Body',
    views: createViews(
      'bodyFront',
      'bodyBack',
      'bodyRightOblique',
      'bodyLeftOblique',
      'bodyRightProfile',
      'bodyLeftProfile',
    ),
  },
  {
    id: 'built-in-wound',
    name: 'Wound or lesion',
    views: createViews('overview', 'closeUp', 'detail'),
  },
];

const VIEWS_BY_LOWERCASE_NAME = new Map(
  BUILT_IN_SERIES.flatMap((series) => series.views).map((view) => [view.name.toLowerCase(), view]),
);

/** Ignores case, so a view of a user's own series named "frontal" also gets the outline and hint. */
export function findBuiltInView(viewName: string): BuiltInView | undefined {
  return VIEWS_BY_LOWERCASE_NAME.get(viewName.toLowerCase());
}
