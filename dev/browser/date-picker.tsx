import { useId, type CSSProperties } from 'react';
import { View } from 'react-native';

import { MIN_BIRTH_DATE } from '@/lib/athletes/athlete-schema';
import { formatCalendarDate } from '@/lib/format/calendar-date';
import type { DatePickerProps } from '@/lib/services';

/** Opens the calendar of an invisible date input that lies over the control. */
export function BrowserDatePicker({ label, value, theme, onChange, children }: DatePickerProps) {
  const inputId = useId();

  function openPicker() {
    (document.getElementById(inputId) as HTMLInputElement).showPicker();
  }

  return (
    <View>
      {children(openPicker)}
      <input
        id={inputId}
        type="date"
        aria-label={label}
        tabIndex={-1}
        min={MIN_BIRTH_DATE}
        max={formatCalendarDate(new Date())}
        value={value ?? ''}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{ ...INPUT_STYLE, colorScheme: theme.isDark ? 'dark' : 'light' }}
      />
    </View>
  );
}

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  opacity: 0,
  pointerEvents: 'none',
};
