import type { ReactElement } from 'react';

import type { DatePickerProps } from '../../src/platform/types';
import { useIsDark } from '../../src/theme/ThemeProvider';

/** Looks like the compact iOS picker and opens the browser's own calendar. */
export function DateInput({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  const isDark = useIsDark();
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={value}
      max={mode === 'date' ? maximumDate : undefined}
      required
      // The value is empty while a date is incomplete, which a system picker never reports.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        height: 36,
        padding: '0 10px',
        border: 0,
        borderRadius: 8,
        font: '17px Inter_400Regular, system-ui, sans-serif',
        color: 'CanvasText',
        background: isDark ? 'rgba(118, 118, 128, 0.24)' : 'rgba(118, 118, 128, 0.12)',
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
