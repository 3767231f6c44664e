import type { PhotoDescription, SampleSubject } from '../photoCatalog';
import { drawFace } from './face';
import { drawMole, drawPigmentPatch, drawRuler, drawScar, drawSutures, drawWound } from './lesions';
import { blurMarkup, fillPath, strokePath } from './shapes';
import { drawSkin, FULL_FRAME, SKIN_TONES } from './skin';

const FOREARM =
  'M-170,-44 C-130,-40 -110,-50 -70,-49 C-10,-48 50,-33 105,-28 C125,-27 140,-34 170,-40 L170,42 C140,36 125,28 105,29 C50,33 -10,46 -70,47 C-110,48 -130,44 -170,46 Z';

function getVisitValue<Value>(values: Value[], visitIndex: number): Value {
  const value = values[visitIndex];
  if (value === undefined) throw new RangeError(`No value for visitIndex ${visitIndex}.`);
  return value;
}

function rotateMarkup(degrees: number, markup: string): string {
  return `<g transform="rotate(${degrees})">${markup}</g>`;
}

function drawForearmExcision({ visitIndex, viewName }: PhotoDescription): string {
  const length = 44;
  const stage = getVisitValue(
    [
      { width: 0.75, color: '#8A2630', inflammation: 1 },
      { width: 1.05, color: '#B9555A', inflammation: 0.6 },
      { width: 0.95, color: '#D39488', inflammation: 0.12 },
    ],
    visitIndex,
  );
  const scar = rotateMarkup(-12, drawScar({ length, haloColor: '#D8686A', ...stage }));
  const edgeShadow = blurMarkup(5, strokePath(FOREARM, '#6E3D28', 11, 0.55));
  const drape =
    fillPath(FULL_FRAME, '#4C7FA3') +
    blurMarkup(5, `<g transform="translate(2 6)">${fillPath(FOREARM, '#12293B', 0.6)}</g>`);
  const skinOptions = { seed: 3, tone: SKIN_TONES.light, marks: scar };
  const forearm =
    viewName === 'Overview'
      ? drape + drawSkin({ ...skinOptions, silhouette: FOREARM, marks: scar + edgeShadow })
      : drawSkin(skinOptions);
  const sutures = visitIndex === 0 ? rotateMarkup(-12, drawSutures(length)) : '';
  return rotateMarkup(-12, forearm + sutures);
}

function drawShoulderScar({ visitIndex }: PhotoDescription): string {
  const stage = getVisitValue(
    [
      { width: 4.4, color: '#87493C', inflammation: 1 },
      { width: 3.4, color: '#87503F', inflammation: 0.6 },
      { width: 2.4, color: '#8D6048', inflammation: 0.25 },
    ],
    visitIndex,
  );
  const scar = drawScar({ length: 56, haloColor: '#4F261E', ...stage });
  return drawSkin({ seed: 5, tone: SKIN_TONES.dark, marks: rotateMarkup(-28, scar) });
}

function drawKneeScar({ visitIndex }: PhotoDescription): string {
  const stage = getVisitValue(
    [
      { width: 1.7, color: '#AE4650', inflammation: 0.85 },
      { width: 1.9, color: '#DDA29C', inflammation: 0.25 },
    ],
    visitIndex,
  );
  const scar = drawScar({ length: 84, haloColor: '#D8747A', ...stage });
  return drawSkin({ seed: 23, tone: SKIN_TONES.pale, marks: rotateMarkup(86, scar) });
}

function drawLegWound({ visitIndex }: PhotoDescription): string {
  const wound = drawWound(19, 17, getVisitValue([17, 12, 6], visitIndex));
  const skin = drawSkin({
    seed: 19,
    tone: SKIN_TONES.light,
    marks: `<g transform="translate(0 -7)">${wound}</g>`,
  });
  return `${skin}<g transform="translate(0 17)">${drawRuler()}</g>`;
}

/** Each scene is SVG markup in millimetres, centred on the origin. */
export const SCENES: Record<SampleSubject, (photo: PhotoDescription) => string> = {
  forearmExcision: drawForearmExcision,
  shoulderScar: drawShoulderScar,
  backMole: ({ visitIndex }) =>
    drawSkin({
      seed: 7,
      tone: SKIN_TONES.pale,
      marks: drawMole(7, 4.2 + 0.4 * visitIndex, '#7A4628'),
    }),
  armMole: () =>
    drawSkin({ seed: 11, tone: SKIN_TONES.brown, marks: drawMole(11, 3.4, '#452413') }),
  calfMole: () =>
    drawSkin({ seed: 29, tone: SKIN_TONES.olive, marks: drawMole(29, 3.8, '#63371C') }),
  cheekPigment: ({ visitIndex }) =>
    drawSkin({
      seed: 13,
      tone: SKIN_TONES.olive,
      marks: drawPigmentPatch(13, 13, '#74431F', 1 - 0.39 * visitIndex),
    }),
  handPigment: ({ visitIndex }) =>
    drawSkin({
      seed: 17,
      tone: SKIN_TONES.brown,
      marks: drawPigmentPatch(17, 11, '#4E2A15', 1 - 0.6 * visitIndex),
    }),
  legWound: drawLegWound,
  kneeScar: drawKneeScar,
  face: ({ viewName }) => drawFace(viewName),
};
