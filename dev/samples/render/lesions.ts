import { createSpline } from '../../../src/components/guides/outlinePaths';
import {
  blurMarkup,
  createIrregularEllipse,
  createRandom,
  fillPath,
  repeatMarkup,
  strokePath,
} from './shapes';

// Lengths are millimetres. Every lesion is centred on the origin; a scar runs along the x axis.

const SUTURE_SPACING = 5.6;

function repeatAtSutures(length: number, drawItem: (getRandom: () => number) => string): string {
  const getRandom = createRandom(length);
  const sutureCount = Math.floor(length / SUTURE_SPACING);
  return repeatMarkup(sutureCount, (index) => {
    const x = (index - (sutureCount - 1) / 2) * SUTURE_SPACING + (getRandom() - 0.5) * 0.7;
    return `<g transform="translate(${x} 0) rotate(${(getRandom() - 0.5) * 14})">${drawItem(createRandom(index + 1))}</g>`;
  });
}

function createScarPath(length: number, width: number): string {
  const getRandom = createRandom(length);
  const samples = Array.from({ length: 31 }, (_, index) => ({
    x: (index / 30 - 0.5) * length,
    y: Math.sin(index / 4) * 0.3 + (getRandom() - 0.5) * 0.22,
    halfWidth:
      (width / 2) *
      Math.sin(((index + 0.2) / 30.4) * Math.PI) ** 0.45 *
      (0.88 + getRandom() * 0.16 + Math.sin(index * 0.7) * 0.07),
  }));
  const upperEdge = samples.map(({ x, y, halfWidth }) => `${x},${y - halfWidth}`);
  const lowerEdge = samples.map(({ x, y, halfWidth }) => `${x},${y + halfWidth}`).reverse();
  return `${createSpline([...upperEdge, ...lowerEdge].join(' '))} Z`;
}

interface ScarOptions {
  length: number;
  width: number;
  color: string;
  haloColor: string;
  /** From 0, mature, to 1, fresh. */
  inflammation: number;
}

export function drawScar({ length, width, color, haloColor, inflammation }: ScarOptions): string {
  const scarPath = createScarPath(length, width);
  const punctures = repeatAtSutures(
    length,
    () => '<circle cy="-2.3" r="0.42"/><circle cy="2.3" r="0.42"/>',
  );
  return [
    blurMarkup(2.2, fillPath(createScarPath(length + 8, 10), haloColor, 0.55 * inflammation)),
    blurMarkup(
      0.6,
      fillPath(createScarPath(length, width + 1.8), haloColor, 0.2 + 0.5 * inflammation),
    ),
    blurMarkup(0.2, `<g fill="${color}" opacity="${0.3 + 0.4 * inflammation}">${punctures}</g>`),
    blurMarkup(0.06 + width * 0.08, fillPath(scarPath, color, 0.9)),
    blurMarkup(
      0.1 + width * 0.08,
      `<g transform="translate(0 ${-width * 0.22})">${fillPath(createScarPath(length, width * 0.25), '#FFF', 0.14)}</g>`,
    ),
  ].join('');
}

export function drawSutures(length: number): string {
  return repeatAtSutures(length, (getRandom) => {
    const thread = `M0,2.3 Q0.35,0 0,-2.3 q-0.6,-0.5 ${-1.2 - getRandom()},${0.6 - getRandom() * 2.2}
      M0,-2.3 q0.7,-0.2 ${1.1 + getRandom()},${0.9 - getRandom() * 2.2}`;
    return `<g transform="translate(0.18 0.16)">${strokePath(thread, '#5A2A20', 0.3, 0.2)}</g>
      ${strokePath(thread, '#22304F', 0.2)}${strokePath('M-0.15,-2.4 L0.15,-2.2', '#1A2440', 0.55)}
      ${strokePath('M0.08,0.7 L0.11,-0.6', '#B8C8E8', 0.06, 0.8)}`;
  });
}

/** Scatters spots of random opacity inside an ellipse. */
function drawSpeckles(
  seed: number,
  radiusX: number,
  radiusY: number,
  spotRadius: number,
  color: string,
): string {
  const getRandom = createRandom(seed);
  const spotCount = Math.round((radiusX * radiusY) / spotRadius ** 2 / 2);
  return repeatMarkup(spotCount, () => {
    const angle = getRandom() * 2 * Math.PI;
    const distance = Math.sqrt(getRandom());
    return `<circle cx="${Math.cos(angle) * distance * radiusX}" cy="${Math.sin(angle) * distance * radiusY}" r="${spotRadius * (0.4 + getRandom())}" fill="${color}" opacity="${0.1 + getRandom() * 0.35}"/>`;
  });
}

export function drawMole(seed: number, radius: number, color: string): string {
  return [
    blurMarkup(
      0.35,
      fillPath(createIrregularEllipse(seed, radius * 1.1, radius * 0.9, 0.12), color, 0.45),
    ),
    blurMarkup(
      0.12,
      fillPath(createIrregularEllipse(seed, radius, radius * 0.8, 0.11), color, 0.75),
    ),
    blurMarkup(
      0.45,
      fillPath(
        createIrregularEllipse(seed + 1, radius * 0.62, radius * 0.5, 0.25),
        '#2E170E',
        0.65,
      ),
    ),
    blurMarkup(0.07, drawSpeckles(seed, radius * 0.88, radius * 0.7, 0.16, '#2E170E')),
  ].join('');
}

export function drawPigmentPatch(
  seed: number,
  radius: number,
  color: string,
  opacity: number,
): string {
  const patch = createIrregularEllipse(seed, radius, radius * 0.72, 0.24);
  return `<g opacity="${opacity}">
    <filter id="diffuse" x="-0.3" y="-0.3" width="1.6" height="1.6">
      <feTurbulence type="fractalNoise" baseFrequency="0.45" numOctaves="3" seed="${seed}"/>
      <feDisplacementMap in="SourceGraphic" scale="4" xChannelSelector="R" yChannelSelector="G"/>
    </filter>
    ${blurMarkup(1.6, fillPath(patch, color, 0.35))}${blurMarkup(0.18, `<g filter="url(#diffuse)">${fillPath(patch, color, 0.34)}</g>`)}
    ${blurMarkup(0.3, drawSpeckles(seed, radius * 0.9, radius * 0.64, 0.4, color))}
  </g>`;
}

/** The wound bed shrinks to `radius` inside the new skin that covers its `initialRadius`. */
export function drawWound(seed: number, initialRadius: number, radius: number): string {
  const createMargin = (size: number): string =>
    createIrregularEllipse(seed, size, size * 0.68, 0.13);
  const openFraction = radius / initialRadius;
  const [radiusX, radiusY] = [radius, radius * 0.68];
  return `${blurMarkup(3, fillPath(createMargin(initialRadius + 5), '#C4605C', 0.55 * openFraction))}
    ${blurMarkup(0.7, fillPath(createMargin(initialRadius + 1.3), '#DE9C94', 0.75))}
    ${blurMarkup(0.4, strokePath(createMargin(radius + 0.6), '#F0C4BA', 1.3, 0.7))}
    ${blurMarkup(0.15, fillPath(createMargin(radius), '#B9484A'))}
    <clipPath id="woundBed"><path d="${createMargin(radius)}"/></clipPath>
    <g clip-path="url(#woundBed)">
      ${blurMarkup(0.16, drawSpeckles(seed, radiusX, radiusY, 0.5, '#84202A') + drawSpeckles(seed + 1, radiusX, radiusY, 0.4, '#E8837C'))}
      <g opacity="${openFraction ** 2}" transform="translate(-3 1)">${blurMarkup(0.4, drawSpeckles(seed + 2, radiusX * 0.5, radiusY * 0.5, 0.9, '#E5C48A'))}</g>
      ${blurMarkup(0.45, strokePath(createMargin(radius), '#6E1C22', 1.1, 0.55))}
    </g>`;
}

/** A paper ruler graduated from 0 to 50 mm, with the middle of its upper edge at the origin. */
export function drawRuler(): string {
  const body = 'M-29,0 H29 V11 H-29 Z';
  const ticks = repeatMarkup(
    51,
    (index) => `M${index - 25},0.1 v${index % 10 === 0 ? 4 : index % 5 === 0 ? 3 : 1.9} `,
  );
  const labels = repeatMarkup(
    6,
    (index) => `<text x="${index * 10 - 25}" y="7">${index * 10}</text>`,
  );
  return `${blurMarkup(0.5, `<g transform="translate(0.3 0.5)">${fillPath(body, '#3A1C10', 0.45)}</g>`)}
    ${fillPath(body, '#F6F5F0')}${strokePath(ticks, '#1C1C1E', 0.16)}
    <g font-family="sans-serif" font-size="2.5" text-anchor="middle" fill="#1C1C1E">${labels}<text y="9.9" font-size="2">mm</text></g>`;
}
