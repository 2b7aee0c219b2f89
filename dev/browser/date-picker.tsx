import type { DatePickerProps } from '@/lib/services';

export function BrowserDatePicker({ children }: DatePickerProps) {
  return children(() => undefined);
}
