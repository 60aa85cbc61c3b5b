import { useEffect, useState } from 'react';

const DELAY_MS = 250;

/** Returns `value` once it has stopped changing. Memoise an object. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), DELAY_MS);
    return () => clearTimeout(timeout);
  }, [value]);
  return debouncedValue;
}
