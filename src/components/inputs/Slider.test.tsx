import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { makeMutable } from 'react-native-reanimated';

import { Slider } from './Slider';

/** The thumb is 24 pt wide, so it travels 200 pt, from x = 12 to x = 212. */
const SLIDER_WIDTH = 224;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderSlider(initialValue: number) {
  const value = makeMutable(initialValue);
  const onChangeEnd = jest.fn();
  const onRender = jest.fn();
  render(
    <Profiler id="slider" onRender={onRender}>
      <Slider label="Opacity" value={value} onChangeEnd={onChangeEnd} />
    </Profiler>,
  );
  const slider = screen.getByRole('adjustable', { name: 'Opacity' });
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: SLIDER_WIDTH } } });
  return { slider, value, onChangeEnd, onRender };
}

async function dragThumb(xPositions: number[]): Promise<void> {
  await act(async () => {
    fireGestureHandler(
      getByGestureTestId('slider'),
      xPositions.map((x) => ({ x })),
    );
    await jest.advanceTimersByTimeAsync(0);
  });
}

it('reports the value at which a drag ends', async () => {
  const { onChangeEnd } = renderSlider(0.4);

  await dragThumb([92, 120, 150, 162]);

  expect(onChangeEnd.mock.calls).toEqual([[0.75]]);
});

it('clamps a drag past the end of the track', async () => {
  const { value } = renderSlider(0.4);

  await dragThumb([92, 120, 300, 900]);

  expect(value.get()).toBe(1);
});

it('does not render while the value changes on every frame', async () => {
  const { value, onRender } = renderSlider(0.4);
  onRender.mockClear();

  for (let frame = 0; frame < 30; frame++) {
    value.set(frame / 30);
    await act(() => jest.advanceTimersByTimeAsync(16));
  }

  expect(onRender).not.toHaveBeenCalled();
});

it('exposes an external change once the value has settled', async () => {
  const { slider, value } = renderSlider(0.4);

  value.set(0.3);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(slider).toHaveAccessibilityValue({ now: 30 });
});

it('steps by 5% for a screen reader', () => {
  const { slider, onChangeEnd } = renderSlider(0.4);

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(onChangeEnd).toHaveBeenCalledWith(0.45);
  expect(slider).toHaveAccessibilityValue({ now: 45 });
});
