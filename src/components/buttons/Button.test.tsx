import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppError } from '../../models/errors';
import { OverlayHost } from '../overlays/OverlayHost';
import { Button } from './Button';

function pressSave(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('ignores a second press while onPress is pending', () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  render(<Button label="Save" onPress={onPress} />);

  pressSave();
  pressSave();

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

it('accepts a press again after onPress has rejected', async () => {
  const onPress = jest.fn().mockRejectedValue(new Error('Write failed'));
  render(<Button label="Save" onPress={onPress} />, { wrapper: OverlayHost });

  await act(async () => pressSave());
  await act(async () => pressSave());

  expect(onPress).toHaveBeenCalledTimes(2);
});

it('shows the user message of a rejection', async () => {
  const error = new AppError('storage-full', 'ENOSPC');
  render(<Button label="Save" onPress={() => Promise.reject(error)} />, { wrapper: OverlayHost });

  await act(async () => pressSave());

  expect(screen.getByText(error.userMessage)).toBeOnTheScreen();
});

it.each(['isLoading', 'isDisabled'])('ignores a press while %s', (propName) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

  pressSave();

  expect(onPress).not.toHaveBeenCalled();
});
