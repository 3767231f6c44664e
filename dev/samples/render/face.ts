import { createEllipse, createSymmetricPath } from '../../../src/components/guides/outlinePaths';
import { blurMarkup, fillPath, strokePath } from './shapes';
import { drawSkin, FULL_FRAME, SKIN_TONES } from './skin';

// An illustrated patient in the coordinates of the face outlines, so that the guides fit the photos.

interface FaceDrawing {
  /** Closed shapes whose union is the visible skin. */
  silhouette: string[];
  shadows: string;
  highlights: string;
  cheeks: string;
  creases: string;
  brows: string;
  eyelids: string;
  nostrils: string;
  lips: string;
  lipLine: string;
  hair: string;
  bun?: string;
  hairStrands: string;
  gown: string;
}

const FRONTAL: FaceDrawing = {
  silhouette: [
    'M0,40 C52,40 87,72 87,128 C87,146 85,160 84,174 C83,200 80,222 72,244 C64,265 36,301 0,301 C-36,301 -64,265 -72,244 C-80,222 -83,200 -84,174 C-85,160 -87,146 -87,128 C-87,72 -52,40 0,40 Z',
    'M-55,260 L55,260 C52,290 51,310 56,326 C63,346 104,356 150,376 L150,400 L-150,400 L-150,376 C-104,356 -63,346 -56,326 C-51,310 -52,290 -55,260 Z',
    createSymmetricPath(
      'M82,170 C89,152 99,154 99,170 C99,186 95,198 91,208 C88,218 82,222 76,217 Z',
    ),
  ],
  shadows: createSymmetricPath(
    'M0,302 C28,302 48,282 60,266 L60,300 C44,316 22,324 0,324 Z',
    'M12,158 C26,154 46,154 60,164 C44,160 26,162 16,176 Z',
    'M11,176 C11,192 15,202 21,214 L14,210 Z',
    'M10,366 C30,356 50,359 74,358 C50,364 30,362 10,366 Z',
    'M0,227 L16,225 L0,234 Z M0,270 L16,268 L0,278 Z',
    'M84,170 C80,206 76,236 62,262 L74,256 L92,176 Z',
  ),
  highlights: `${createEllipse(0, 120, 36, 16)} ${createEllipse(0, 200, 4, 22)} ${createEllipse(0, 286, 12, 6)} ${createSymmetricPath(createEllipse(48, 194, 16, 7))}`,
  cheeks: createSymmetricPath(createEllipse(50, 214, 20, 15)),
  creases: createSymmetricPath(
    'M15,209 C23,214 23,225 15,225 C9,223 6,229 0,229',
    'M84,172 C83,200 80,222 72,244 C64,265 36,301 0,301',
    'M88,172 C92,160 96,166 94,178 C93,188 90,196 86,202',
  ),
  brows: createSymmetricPath('M16,149 C30,143 52,136 69,153 C52,144 34,151 17,154 Z'),
  eyelids: createSymmetricPath('M19,172 C30,179 46,179 59,169 C50,184 28,182 19,172 Z'),
  nostrils: createSymmetricPath(createEllipse(10.5, 223.5, 4, 1.8)),
  lips: 'M0,247 L8,244 C15,245 23,251 31,254 C22,263 12,267 0,267 C-12,267 -22,263 -31,254 C-23,251 -15,245 -8,244 Z',
  lipLine: createSymmetricPath('M0,255 C8,255 10,252 31,254'),
  hair: 'M0,32 C58,32 93,68 93,126 C93,144 88,160 83,180 C80,160 76,146 73,130 C68,102 34,80 0,84 C-34,80 -68,102 -73,130 C-76,146 -80,160 -83,180 C-88,160 -93,144 -93,126 C-93,68 -58,32 0,32 Z',
  hairStrands: createSymmetricPath(
    'M4,76 C44,70 76,98 84,146 M4,62 C46,56 80,84 87,124 M4,48 C36,44 62,56 76,80',
  ),
  gown: 'M-150,372 L-92,350 C-70,400 70,400 92,350 L150,372 L150,400 L-150,400 Z',
};

const OBLIQUE: FaceDrawing = {
  silhouette: [
    'M-4,40 C44,40 76,68 82,114 C84,128 87,142 85,152 C84,160 81,165 81,172 C82,182 86,190 85,202 C84,222 78,240 74,256 C71,268 68,280 63,290 C59,300 48,303 35,301 C32,314 33,326 40,336 C52,350 84,356 106,376 L124,400 L-150,400 L-150,386 C-104,350 -73,334 -68,310 C-62,284 -64,242 -76,218 C-88,196 -101,170 -101,134 C-101,78 -62,40 -4,40 Z',
  ],
  shadows: `M38,301 C10,296 -28,278 -46,230 C-46,280 -6,322 36,326 Z M32,158 C18,154 0,154 -14,164 C4,160 20,162 30,178 Z
    M42,172 C44,190 42,202 33,214 L46,208 Z M54,164 L80,158 L78,166 L60,184 Z M36,226 L64,226 L52,235 Z M34,269 L62,268 L50,278 Z
    ${createEllipse(-62, 188, 6, 15)}`,
  highlights: `${createEllipse(36, 120, 30, 16)} ${createEllipse(58, 208, 4, 12)} ${createEllipse(2, 196, 20, 8)} ${createEllipse(50, 286, 9, 6)}`,
  cheeks: createEllipse(-2, 216, 24, 16),
  creases: `M51,172 C54,186 62,199 68,211 C72,220 63,227 53,228 C48,227 45,223 39,225 C30,225 30,214 37,209
    M36,301 C10,296 -24,278 -38,256 M-58,176 C-62,163 -71,165 -70,177 C-69,187 -65,195 -59,200 M-76,180 C-74,194 -68,204 -63,213 C-58,222 -50,221 -50,211`,
  brows:
    'M32,148 C16,141 -4,137 -21,153 C-4,144 14,150 31,153 Z M58,149 C66,144 76,141 84,149 C76,146 68,151 59,154 Z',
  eyelids:
    'M26,172 C16,179 0,179 -13,169 C-4,184 18,182 26,172 Z M59,173 C66,178 74,177 82,169 C78,182 64,181 59,173 Z',
  nostrils: createEllipse(45, 223, 5, 1.9),
  lips: 'M16,254 C27,251 38,245 46,244 L52,247 L58,244 C62,246 65,250 67,253 C64,262 58,267 48,267 C36,267 25,262 16,254 Z',
  lipLine: 'M16,254 C30,254 42,252 51,255 C57,255 61,253 67,253',
  hair: `M78,98 C72,54 40,32 -4,32 C-66,32 -107,74 -107,134 C-107,174 -92,204 -71,232 C-68,214 -77,192 -77,172 C-77,152 -57,152 -52,170 L-45,182 C-42,160 -34,150 -32,132 C-26,104 8,80 44,83 C60,80 72,88 78,98 Z`,
  bun: createEllipse(-108, 150, 24, 32),
  hairStrands:
    'M30,74 C-14,72 -50,110 -94,140 M44,62 C-8,48 -62,84 -96,124 M24,44 C-30,36 -76,66 -94,104 M-34,116 C-50,136 -72,146 -94,152',
  gown: 'M-150,382 L-104,350 C-60,398 60,404 72,352 C94,360 112,374 128,400 L-150,400 Z',
};

const PROFILE: FaceDrawing = {
  silhouette: [
    'M-110,400 C-98,356 -78,332 -72,310 C-64,280 -64,246 -76,224 C-90,200 -112,178 -112,136 C-112,78 -68,40 -5,40 C45,40 78,62 88,108 C91,124 95,140 94,152 C93,160 90,165 92,172 C97,186 108,200 115,210 C120,218 113,225 100,228 C97,232 100,240 104,246 C105,250 100,253 97,254 C100,256 103,259 101,263 C99,268 92,269 93,276 C94,283 97,290 91,297 C84,305 66,302 50,300 C38,299 31,304 29,316 C26,340 38,366 58,400 Z',
  ],
  shadows: `M56,298 C24,286 -2,270 -6,226 C-20,270 4,306 34,320 Z M86,158 C74,154 62,158 50,166 C64,162 76,164 82,182 Z
    M84,226 L104,224 L98,234 Z M82,270 L98,268 L94,279 Z ${createEllipse(-15, 188, 7, 14)}`,
  highlights: `${createEllipse(70, 122, 16, 16)} ${createEllipse(104, 208, 4, 8)} ${createEllipse(54, 196, 20, 8)}`,
  cheeks: createEllipse(54, 216, 24, 16),
  creases: `M93,209 C84,212 85,225 95,224 M-11,176 C-14,162 -27,163 -27,176 C-27,187 -22,196 -14,201
    M-34,180 C-33,194 -25,205 -18,216 C-12,225 -1,220 -3,208 M16,271 C27,281 40,291 54,297`,
  brows: 'M89,147 C78,141 64,140 50,153 C64,146 76,149 88,152 Z',
  eyelids: 'M54,171 C62,177 72,178 84,174 C76,183 60,180 54,171 Z',
  nostrils: createEllipse(101, 222.5, 5.5, 1.8),
  lips: 'M78,256 C88,252 96,246 103,244 C106,250 100,253 97,254 C100,256 103,259 101,263 C96,270 86,262 78,256 Z',
  lipLine: 'M97,254 C90,253 84,256 77,256',
  hair: `M82,86 C72,50 40,32 -5,32 C-72,32 -118,74 -118,136 C-118,182 -92,210 -69,240 C-54,230 -36,206 -35,172 C-31,149 -6,152 -3,170 L6,186 C10,164 24,152 30,132 C36,108 58,86 82,86 Z`,
  bun: createEllipse(-120, 150, 25, 32),
  hairStrands:
    'M56,78 C6,74 -44,116 -104,140 M56,60 C-6,46 -68,84 -106,124 M24,44 C-34,36 -84,66 -104,104 M24,120 C-10,140 -60,142 -104,152 M-48,208 C-62,190 -84,176 -104,166',
  gown: 'M-114,400 C-108,374 -98,352 -86,336 C-50,346 10,384 52,386 L62,400 Z',
};

const SHADOW_COLOR = '#7A4630';
const HAIR_COLOR = '#33221B';

/** Moves the centre of the 300 × 400 outline space to the origin. */
function centerMarkup(markup: string): string {
  return `<g transform="translate(0 -200)">${markup}</g>`;
}

function drawFeatures(drawing: FaceDrawing): string {
  return [
    blurMarkup(
      4,
      fillPath(drawing.shadows, SHADOW_COLOR, 0.42) +
        strokePath(drawing.hair, SHADOW_COLOR, 6, 0.4),
    ),
    blurMarkup(7, fillPath(drawing.highlights, '#FFEBDC', 0.4)),
    blurMarkup(10, fillPath(drawing.cheeks, '#D9706A', 0.3)),
    blurMarkup(0.7, strokePath(drawing.creases, SHADOW_COLOR, 1.4, 0.5)),
    blurMarkup(
      0.6,
      fillPath(drawing.lips, '#B9665F', 0.9) +
        fillPath(drawing.nostrils, '#55291D', 0.75) +
        fillPath(drawing.brows, HAIR_COLOR, 0.85),
    ),
    strokePath(drawing.lipLine, '#74352F', 1, 0.8),
    fillPath(drawing.eyelids, HAIR_COLOR),
  ].join('');
}

/** `viewName` is one of the five views of the Face series. */
export function drawFace(viewName: string): string {
  const turnedDrawing = viewName.endsWith('oblique') ? OBLIQUE : PROFILE;
  const drawing = viewName === 'Frontal' ? FRONTAL : turnedDrawing;
  const silhouette = centerMarkup(
    drawing.silhouette.map((path) => fillPath(path, '#FFF')).join(''),
  );
  const skin = drawSkin({
    seed: 31,
    tone: SKIN_TONES.light,
    lightRadius: 170,
    marks: centerMarkup(drawFeatures(drawing)),
  });
  const hair =
    blurMarkup(0.5, fillPath(drawing.bun ?? '', '#281A15') + fillPath(drawing.hair, HAIR_COLOR)) +
    blurMarkup(1.2, strokePath(drawing.hairStrands, '#6B4A39', 2.5, 0.5));
  return `${fillPath(FULL_FRAME, '#A9C4DA')}
    <g transform="scale(${viewName.startsWith('Left') ? -1 : 1} 1)">
      <mask id="head">${silhouette}</mask><g mask="url(#head)">${skin}</g>
      ${centerMarkup(hair + fillPath(drawing.gown, '#35617F'))}
    </g>`;
}
