import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { Text } from '../../components/text/Text';
import { useIsDark } from '../../theme/ThemeProvider';
import type { DatePickerProps } from '../types';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Carries a `time` value. No time zone changed its clocks on this day. */
const TIME_REFERENCE_DATE = '2001-01-10';

/** Uses local time, as the pickers do. Noon exists on days whose midnight is skipped. */
function parseValue(mode: DatePickerProps['mode'], value: string): Date {
  return dayjs(mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`).toDate();
}

/** An inline control on iOS, and a button that opens the system's dialog on Android. */
export function NativeDatePicker({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  const isDark = useIsDark();
  const pickerProps = {
    mode,
    value: parseValue(mode, value),
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(dayjs(date).format(VALUE_FORMATS[mode])),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        themeVariant={isDark ? 'dark' : 'light'}
        display="compact"
        accessibilityLabel={accessibilityLabel}
      />
    );
  }

  const text = new Intl.DateTimeFormat(
    undefined,
    mode === 'date'
      ? { year: 'numeric', month: 'short', day: 'numeric' }
      : { hour: 'numeric', minute: '2-digit' },
  ).format(pickerProps.value);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityValue={{ text }}
      className="min-h-[44px] justify-center rounded-lg bg-fill px-3"
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      <Text>{text}</Text>
    </Touchable>
  );
}
