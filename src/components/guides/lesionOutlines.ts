import { createEllipse, createSymmetricPath, type Outline } from './outlinePaths';

// The target, centred at y = 200, grows from view to view to show how much of the frame the site fills.

const CORNER_BRACKETS = createSymmetricPath(
  'M98,64 L120,64 Q136,64 136,80 L136,102',
  'M98,336 L120,336 Q136,336 136,320 L136,298',
);

function createTargetAxes(radius: number): string {
  const gap = radius + 8;
  return `${createSymmetricPath(`M${gap},200 L136,200`)} M0,${200 - gap} L0,64 M0,${200 + gap} L0,336`;
}

const RULER_TICKS = Array.from({ length: 21 }, (_, index) => {
  const x = index * 7 - 70;
  return `M${x},292 L${x},${index % 5 === 0 ? 304 : 298}`;
}).join(' ');

export const OVERVIEW: Outline = {
  contour: CORNER_BRACKETS,
  features: createEllipse(0, 200, 28),
  details: '',
  axes: createTargetAxes(28),
};

export const CLOSE_UP: Outline = {
  contour: CORNER_BRACKETS,
  features: `${createEllipse(0, 200, 70)} M-78,292 L78,292 L78,316 L-78,316 Z`,
  details: RULER_TICKS,
  axes: `${createSymmetricPath('M78,200 L136,200')} M0,122 L0,64`,
};

export const DETAIL: Outline = {
  contour: CORNER_BRACKETS,
  features: createEllipse(0, 200, 112),
  details: 'M-8,200 L8,200 M0,192 L0,208',
  axes: createTargetAxes(112),
};
