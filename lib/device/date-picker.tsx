import type { DatePickerProps } from '@/lib/services';

export function DatePicker({ children }: DatePickerProps) {
  return children(() => undefined);
}
