import { createEllipse, createSymmetricPath, type Outline } from './outlinePaths';

// Every upright view has the crown at y = 40, the eyes at y = 170 and the chin at y = 301, so the
// camera stays where it is while the patient turns. Turned views show the patient's right side.

const EYE_AXIS = 'M-140,170 L140,170';
const FRONTAL_AXES = `M0,20 L0,380 ${EYE_AXIS}`;

const FRONTAL = {
  head: 'M0,40 C52,40 87,72 87,128 C87,146 85,160 84,174 C83,200 80,222 72,244 C64,265 42,286 24,296 C16,300 8,301 0,301',
  ear: 'M85,166 C89,154 99,154 99,170 C99,186 95,198 91,208 C88,218 82,222 79,217',
  neck: 'M55,271 C53,290 53,310 57,326 C63,346 104,356 140,372',
  brow: 'M16,151 C30,145 50,139 68,152',
  eye: 'M19,173 C26,162 46,160 57,171 C47,179 30,179 19,173',
  iris: createEllipse(37.5, 170.5, 6.5),
  nose: 'M15,209 C23,214 23,225 15,225 C9,223 6,229 0,229',
  bridge: 'M12,166 C8,178 9,192 12,202',
  lips: 'M0,247 C3,247 5,244 8,244 C15,245 23,251 31,254 C22,263 12,267 0,267',
  lipLine: 'M0,255 C8,255 10,252 31,254',
  clavicle: 'M14,368 C30,360 56,364 84,364',
};

const FRONTAL_CONTOUR = createSymmetricPath(FRONTAL.head, FRONTAL.ear, FRONTAL.neck);

/** Each part of `expression` is half of a symmetric path, and replaces the relaxed one. */
function createFrontalOutline(expression: Partial<typeof FRONTAL>, creases = ''): Outline {
  const parts = { ...FRONTAL, ...expression };
  return {
    contour: FRONTAL_CONTOUR,
    features: createSymmetricPath(parts.brow, parts.eye, parts.nose, parts.lips),
    details: createSymmetricPath(parts.iris, parts.bridge, parts.lipLine, parts.clavicle, creases),
    axes: FRONTAL_AXES,
  };
}

export const FACE_OVAL: Outline = {
  contour: createSymmetricPath('M0,56 C62,56 102,104 102,178 C102,262 56,336 0,336'),
  features: '',
  details: '',
  axes: 'M0,32 L0,360 M-126,182 L126,182',
};

export const FACE_FRONTAL = createFrontalOutline({});

export const BROWS_RAISED = createFrontalOutline(
  {
    brow: 'M16,138 C28,126 52,121 69,141',
    eye: 'M19,173 C24,158 48,156 57,171 C47,180 30,180 19,173',
  },
  'M0,112 C18,112 36,102 58,113 M0,99 C18,99 32,92 52,99 M0,86 C14,86 24,82 40,85',
);

export const FROWN = createFrontalOutline(
  {
    brow: 'M13,159 C28,154 48,141 68,149',
    eye: 'M19,173 C28,165 46,162 57,171 C47,178 30,178 19,173',
    iris: createEllipse(37.5, 171, 5.5),
  },
  'M8,130 C5,138 5,146 6,154',
);

export const SMILE = createFrontalOutline(
  {
    eye: 'M19,173 C26,162 46,160 57,171 C46,177 30,177 19,173',
    iris: createEllipse(37.5, 170, 6),
    lips: 'M0,245 C3,245 5,242 9,242 C18,243 28,245 37,244 C30,263 15,271 0,271',
    lipLine: 'M0,250 C12,250 26,248 37,244 C26,258 12,262 0,262',
  },
  'M31,221 C38,227 43,234 44,243',
);

export const EYES_SQUEEZED = createFrontalOutline(
  { brow: 'M15,157 C30,152 50,146 68,156', eye: 'M19,174 C30,168 46,168 58,173', iris: '' },
  'M26,182 C34,179 46,179 54,182 M64,168 L74,163 M65,174 L76,175 M63,180 L72,186',
);

export const BASAL: Outline = {
  contour: createSymmetricPath(
    'M0,78 C46,78 78,102 85,146 C89,174 87,204 80,228 C76,242 66,252 63,268',
    'M86,190 C92,182 101,186 99,202 C97,220 88,242 74,241',
    'M63,268 C59,288 57,310 61,326 C67,346 104,356 140,372',
  ),
  features: createSymmetricPath(
    'M22,120 C36,112 54,114 68,128',
    'M31,140 C40,133 53,135 62,146 C52,146 40,144 31,140',
    'M0,120 C9,120 13,128 18,138 C23,147 29,156 25,164 C23,168 18,168 14,167',
    'M6,143 C10,142 18,153 17,158 C15,162 8,161 6,157 C4,153 4,146 6,143',
    'M0,186 C3,186 5,183 8,183 C17,184 26,192 33,199 C22,202 12,203 0,203',
    'M0,234 C14,234 22,238 34,245 C44,251 56,256 63,268',
  ),
  details: createSymmetricPath(
    'M0,194 C12,193 22,195 33,199',
    'M38,286 C32,312 22,338 12,356',
    FRONTAL.clavicle,
  ),
  axes: 'M0,20 L0,380 M-140,120 L140,120',
};

export const FACE_OBLIQUE: Outline = {
  contour: `M-4,40 C44,40 76,68 82,114 C84,128 87,142 85,152 C84,160 81,165 81,172
    C82,182 86,190 85,202 C85,222 80,240 75,256 C71,268 68,280 63,290 C58,300 48,303 36,301
    M-4,40 C-62,40 -101,78 -101,134 C-101,170 -88,196 -76,218 C-64,242 -62,284 -68,310
    C-73,334 -104,350 -128,372 M30,300 C28,314 31,326 39,336 C52,350 84,356 106,376`,
  features: `M36,301 C10,296 -24,278 -38,256 C-44,246 -47,234 -49,222
    M-52,172 C-56,152 -76,152 -76,172 C-76,188 -69,202 -63,213 C-58,222 -50,221 -50,211
    M-20,152 C-4,140 16,143 32,150 M58,151 C66,146 76,143 83,148
    M-10,171 C0,161 18,161 26,173 C15,179 0,179 -10,171
    M57,172 C61,163 72,162 77,170 C73,177 65,178 59,175
    M49,162 C50,180 61,198 68,211 C72,220 63,227 53,228 C48,227 45,223 39,225 C30,225 30,214 37,209
    M16,254 C27,251 38,245 46,244 L52,247 L58,244 C62,246 65,250 67,253 C64,262 58,267 48,267
    C36,267 25,262 16,254`,
  details: `${createEllipse(11, 170.5, 6, 6.5)} ${createEllipse(68, 170.5, 4.5, 6)}
    M16,254 C30,254 42,252 51,255 C57,255 61,253 67,253
    M-58,176 C-62,163 -71,165 -70,177 C-69,187 -65,195 -59,200
    M-40,278 C-28,310 -6,338 14,360`,
  axes: `M45,20 L45,380 ${EYE_AXIS}`,
};

const PROFILE = {
  head: `M-102,378 C-92,352 -78,332 -72,310 C-64,280 -64,246 -76,224 C-90,200 -112,178 -112,136
    C-112,78 -68,40 -5,40 C45,40 78,62 88,108 C91,124 95,140 94,152 C93,160 90,165 92,172
    C97,186 108,200 115,210 C120,218 113,225 100,228`,
  chin: 'C94,283 97,290 91,297 C84,305 66,302 50,300 C38,299 31,304 29,316 C26,334 32,352 46,378',
  features: `M-4,172 C-6,154 -30,150 -34,172 C-36,190 -26,204 -18,216 C-12,225 -1,220 -3,208
    M52,152 C64,143 78,143 88,149
    M56,172 C64,168 71,164 78,163 M56,172 C62,176 69,178 75,178 M75,164 C78,168 78,174 75,178
    M93,209 C84,212 85,225 95,224 C99,221 103,221 106,222`,
  details: `M-11,176 C-14,162 -27,163 -27,176 C-27,187 -22,196 -14,201
    M-2,232 C0,248 5,261 16,271 C27,281 40,288 54,293`,
  axes: `M92,20 L92,380 ${EYE_AXIS}`,
};

export const FACE_PROFILE: Outline = {
  contour: `${PROFILE.head} C97,232 100,240 104,246 C105,250 100,253 97,254
    C100,256 103,259 101,263 C99,268 92,269 93,276 ${PROFILE.chin}`,
  features: `${PROFILE.features} M97,254 C90,253 84,256 77,256`,
  details: PROFILE.details,
  axes: PROFILE.axes,
};

export const SMILING_PROFILE: Outline = {
  contour: `${PROFILE.head} C97,232 99,237 102,241 C103,245 99,247 96,247 C86,247 77,245 68,243
    C74,254 84,261 95,262 C100,262 101,266 99,269 C97,272 92,273 93,278 ${PROFILE.chin}`,
  features: PROFILE.features,
  details: `${PROFILE.details} M95,247 L95,255 C88,255 80,253 74,250 M80,214 C69,222 61,232 60,247`,
  axes: PROFILE.axes,
};
