import { blurMarkup, createRandom, repeatMarkup } from './shapes';

// All lengths are millimetres on the skin, so texture and freckles stay fixed as the camera moves.

interface SkinTone {
  highlight: string;
  shadow: string;
  freckle: string;
}

export const SKIN_TONES = {
  pale: { highlight: '#F0D3C1', shadow: '#DDB19B', freckle: '#A56B45' },
  light: { highlight: '#E8BFA4', shadow: '#D09C7E', freckle: '#8F5835' },
  olive: { highlight: '#DDB391', shadow: '#BF8F6B', freckle: '#74451F' },
  brown: { highlight: '#B88360', shadow: '#94603F', freckle: '#4B2814' },
  dark: { highlight: '#86573C', shadow: '#5E3926', freckle: '#27130A' },
} satisfies Record<string, SkinTone>;

export const FULL_FRAME = 'M-200,-200 H200 V200 H-200 Z';

function drawFreckles(seed: number, color: string): string {
  const getRandom = createRandom(seed);
  const freckles = repeatMarkup(1900, () => {
    const radius = 0.14 + getRandom() ** 4 * 0.62;
    const position = `${(getRandom() - 0.5) * 280} ${(getRandom() - 0.5) * 180}`;
    return `<ellipse transform="translate(${position}) rotate(${getRandom() * 180})" rx="${radius}" ry="${radius * (0.7 + getRandom() * 0.3)}" opacity="${0.18 + getRandom() * 0.5}"/>`;
  });
  return blurMarkup(0.1, `<g fill="${color}">${freckles}</g>`);
}

/** Multiplies the source by low-frequency mottling and by a lit, fine relief. */
function defineTextureFilter(seed: number): string {
  return `<filter id="texture" filterUnits="userSpaceOnUse" x="-220" y="-220" width="440" height="440">
    <feTurbulence type="fractalNoise" baseFrequency="0.11" numOctaves="4" seed="${seed}"/>
    <feColorMatrix values="0.06 0 0 0 0.93  0.14 0.02 0 0 0.88  0.14 0 0.04 0 0.87  0 0 0 0 1"/>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1="1.04" result="mottled"/>
    <feTurbulence type="turbulence" baseFrequency="0.75 1.15" numOctaves="2" seed="${seed}"/>
    <feDiffuseLighting surfaceScale="0.75" diffuseConstant="1"><feDistantLight azimuth="235" elevation="55"/></feDiffuseLighting>
    <feComposite in2="mottled" operator="arithmetic" k1="0.75" k3="0.385"/>
    <feComposite in2="SourceGraphic" operator="in"/>
  </filter>`;
}

interface SkinOptions {
  seed: number;
  tone: SkinTone;
  /** Markup that lies in the skin and takes its texture. */
  marks: string;
  silhouette?: string;
  /** The distance from the origin at which the light has fallen off to `tone.shadow`. */
  lightRadius?: number;
}

export function drawSkin({
  seed,
  tone,
  marks,
  silhouette = FULL_FRAME,
  lightRadius = 70,
}: SkinOptions): string {
  return `${defineTextureFilter(seed)}
    <radialGradient id="light" gradientUnits="userSpaceOnUse" cx="-5" cy="-8" r="${lightRadius}">
      <stop stop-color="${tone.highlight}"/><stop offset="1" stop-color="${tone.shadow}"/>
    </radialGradient>
    <clipPath id="silhouette"><path d="${silhouette}"/></clipPath>
    <g clip-path="url(#silhouette)"><g filter="url(#texture)">
      <path d="${FULL_FRAME}" fill="url(#light)"/>${drawFreckles(seed, tone.freckle)}${marks}
    </g></g>`;
}
