import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput, type HostInstance } from 'react-native';

import { FormScrollView } from './FormScrollView';

const VISIBLE_HEIGHT = 300;

/** Shrinks a form with a focused input at `top`, and returns the offsets that it scrolled to. */
function openKeyboard(top: number, height: number, scrollOffset = 0): number[] {
  const input: Pick<HostInstance, 'measureLayout'> = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 200, height),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  render(<FormScrollView testID="form" />);

  const form = screen.getByTestId('form');
  fireEvent.scroll(form, { nativeEvent: { contentOffset: { y: scrollOffset } } });
  fireEvent(form, 'layout', { nativeEvent: { layout: { height: VISIBLE_HEIGHT } } });
  return scrollTo.mock.calls.map(([position]) => (position as { y: number }).y);
}

it('scrolls a covered input above the keyboard on iOS only', () => {
  expect(openKeyboard(400, 50)).toEqual(Platform.OS === 'ios' ? [166] : []);
});

it('shows the top of an input that is taller than the visible area', () => {
  expect(openKeyboard(400, 500)).toEqual(Platform.OS === 'ios' ? [400] : []);
});

it('keeps its position when the input is visible', () => {
  expect(openKeyboard(400, 50, 250)).toEqual([]);
});
