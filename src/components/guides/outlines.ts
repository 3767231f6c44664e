import type { OutlineName } from '../../models/builtInSeries';
import { BODY_BACK, BODY_FRONT, BODY_OBLIQUE, BODY_PROFILE } from './bodyOutlines';
import {
  BASAL,
  BROWS_RAISED,
  EYES_SQUEEZED,
  FACE_FRONTAL,
  FACE_OBLIQUE,
  FACE_PROFILE,
  FROWN,
  SMILE,
  SMILING_PROFILE,
} from './faceOutlines';
import { CLOSE_UP, DETAIL, OVERVIEW } from './lesionOutlines';
import { mirrorOutline, type Outline } from './outlinePaths';

export const OUTLINES: Record<OutlineName, Outline> = {
  faceFrontal: FACE_FRONTAL,
  faceRightOblique: FACE_OBLIQUE,
  faceLeftOblique: mirrorOutline(FACE_OBLIQUE),
  faceRightProfile: FACE_PROFILE,
  faceLeftProfile: mirrorOutline(FACE_PROFILE),
  browsRaised: BROWS_RAISED,
  frown: FROWN,
  smile: SMILE,
  eyesSqueezed: EYES_SQUEEZED,
  basal: BASAL,
  smilingProfile: SMILING_PROFILE,
  bodyFront: BODY_FRONT,
  bodyBack: BODY_BACK,
  bodyRightOblique: BODY_OBLIQUE,
  bodyLeftOblique: mirrorOutline(BODY_OBLIQUE),
  bodyRightProfile: BODY_PROFILE,
  bodyLeftProfile: mirrorOutline(BODY_PROFILE),
  overview: OVERVIEW,
  closeUp: CLOSE_UP,
  detail: DETAIL,
};
