import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/**
 * True from a change of `value` until a double tap has ended. It disables a button whose second
 * tap would act on the next step or athlete.
 */
export function useHasJustChanged<Value>(value: Value): boolean {
  const [settledValue, setSettledValue] = useState(value);

  useEffect(() => {
    if (value === settledValue) return;
    const timer = setTimeout(() => setSettledValue(value), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [value, settledValue]);

  return value !== settledValue;
}
