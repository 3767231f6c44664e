import { render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import {
  createLayer,
  createTextLayer,
  HALF_MILLIMETER_CALIBRATION,
} from '../../../test/annotationFactories';
import { AnnotatedPhoto } from './AnnotatedPhoto';

const ITEM = {
  width: 800,
  height: 600,
  rotationDegrees: 0,
  fileUri: null,
  thumbUri: null,
} as const;
const LAYERS = [
  createLayer('redaction', [201, 101], [41, 21]),
  createLayer('ruler', [100, 300], [176, 300]),
  createTextLayer('Scar', 400, 400),
];

function renderPhoto(props: Partial<ComponentProps<typeof AnnotatedPhoto>> = {}): void {
  const annotation = { layers: LAYERS, calibration: HALF_MILLIMETER_CALIBRATION };
  render(
    <AnnotatedPhoto
      item={ITEM}
      size={{ width: 400, height: 300 }}
      annotation={annotation}
      {...props}
    />,
  );
}

it('draws only the redactions when annotations are off', () => {
  renderPhoto({ showsAnnotations: false });

  expect(screen.getByTestId('redaction')).toBeOnTheScreen();
  expect(screen.queryByTestId('ruler-stroke')).toBeNull();
  expect(screen.queryByText(/Scar|mm/)).toBeNull();
});

it('draws a redaction opaque and rounded outward, whatever its color', () => {
  renderPhoto();

  expect(screen.getByTestId('redaction')).toHaveStyle({
    backgroundColor: '#000000',
    left: 20,
    top: 10,
    width: 81,
    height: 41,
  });
});

it('turns a redaction with the photo', () => {
  renderPhoto({ item: { ...ITEM, rotationDegrees: 90 }, size: { width: 300, height: 400 } });

  expect(screen.getByTestId('redaction')).toHaveStyle({
    left: 249,
    top: 20,
    width: 41,
    height: 81,
  });
});

it('labels a ruler line with its length', () => {
  renderPhoto();

  expect(screen.getByText('38 mm')).toBeOnTheScreen();
});

it('shows no number without a calibration', () => {
  renderPhoto({ annotation: { layers: LAYERS, calibration: null } });

  expect(screen.getByTestId('ruler-stroke')).toBeOnTheScreen();
  expect(screen.queryByText(/\d/)).toBeNull();
});

it('does not scale a label with the system text size', () => {
  renderPhoto();

  expect(screen.getByText('Scar')).toHaveProp('allowFontScaling', false);
});
