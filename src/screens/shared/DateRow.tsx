import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from '../../components/inputs/FieldError';
import { Text } from '../../components/text/Text';
import { useToday } from '../../hooks/useToday';
import type { CalendarDate } from '../../models/dates';
import { usePlatform } from '../../platform/PlatformContext';

interface DateRowProps {
  label: string;
  /** Null leaves the picker out. */
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  error?: string;
  /** Controls after the picker. */
  children?: ReactNode;
}

/** A `ListGroup` row for a date up to today. */
export function DateRow({ label, value, onChange, error, children }: DateRowProps): ReactElement {
  const { DatePicker } = usePlatform();
  const today = useToday();
  return (
    <View className="px-4">
      <View className="min-h-[50px] flex-row flex-wrap items-center justify-between gap-x-3 py-[3px]">
        <Text aria-hidden>{label}</Text>
        <View className="flex-row items-center">
          {value !== null && (
            <DatePicker
              mode="date"
              value={value}
              maximumDate={today}
              accessibilityLabel={label}
              onChange={onChange}
            />
          )}
          {children}
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
