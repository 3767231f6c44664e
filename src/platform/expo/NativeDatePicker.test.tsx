import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DarkScope } from '../../components/layout/DarkScope';
import type { DatePickerProps } from '../types';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();

/** Returns the props of the inline picker on iOS, or of the opened dialog on Android. */
function openPicker(props: Pick<DatePickerProps, 'mode' | 'value' | 'maximumDate'>) {
  render(<NativeDatePicker accessibilityLabel="Visit date" onChange={onChange} {...props} />);
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
  fireEvent.press(screen.getByRole('button', { name: 'Visit date' }));
  return (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];
}

it('shows a date at local noon and allows the whole of the maximum date', () => {
  expect(
    openPicker({ mode: 'date', value: '2027-01-11', maximumDate: '2027-01-11' }),
  ).toMatchObject({
    value: new Date(2027, 0, 11, 12),
    maximumDate: new Date(2027, 0, 11, 23, 59, 59, 999),
  });
});

it.each([
  ['date', '2027-01-11', '2027-03-14'],
  ['time', '09:00', '23:30'],
] as const)('reports a %s in local time', (mode, value, expectedValue) => {
  openPicker({ mode, value }).onValueChange({}, new Date(2027, 2, 14, 23, 30));

  expect(onChange).toHaveBeenLastCalledWith(expectedValue);
});

it('makes the inline picker dark on a dark screen under a light system scheme', () => {
  render(
    <DarkScope>
      <NativeDatePicker mode="time" value="09:00" accessibilityLabel="Time" onChange={onChange} />
    </DarkScope>,
  );

  const themeVariant = screen.UNSAFE_queryByType(DateTimePicker)?.props.themeVariant;
  expect(themeVariant).toBe(Platform.OS === 'ios' ? 'dark' : undefined);
});
