import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { ComparisonView } from '../../models/comparison';
import type { Viewport } from '../../models/viewport';

export type ControlValues = Pick<ComparisonView, 'sliderPos' | 'opacity' | 'viewport'>;

/** The parts of a comparison that a drag changes. They live on the UI thread, outside React. */
export interface ComparisonControls {
  sliderPos: SharedValue<number>;
  opacity: SharedValue<number>;
  viewport: SharedValue<Viewport>;
}

export function useComparisonControls(initialValues: ControlValues): ComparisonControls {
  return {
    sliderPos: useSharedValue(initialValues.sliderPos),
    opacity: useSharedValue(initialValues.opacity),
    viewport: useSharedValue(initialValues.viewport),
  };
}

export function readControlValues({
  sliderPos,
  opacity,
  viewport,
}: ComparisonControls): ControlValues {
  return { sliderPos: sliderPos.get(), opacity: opacity.get(), viewport: viewport.get() };
}
