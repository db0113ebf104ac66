import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const TYPING_DELAY_MS = 250;

export function useDebouncedValue<Value>(value: Value, delayMs: number = TYPING_DELAY_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, delayMs), [delayMs]);

  useEffect(() => {
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [value, scheduleUpdate]);

  return debouncedValue;
}
