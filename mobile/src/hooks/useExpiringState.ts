import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';

/** State that returns to its first value durationMs after its latest change. */
export function useExpiringState<Value>(
  initialValue: Value,
  durationMs: number,
): [Value, Dispatch<SetStateAction<Value>>] {
  const [defaultValue] = useState(initialValue);
  const [value, setValue] = useState(defaultValue);

  useEffect(() => {
    if (value === defaultValue) return undefined;
    const timer = setTimeout(() => setValue(defaultValue), durationMs);
    return () => clearTimeout(timer);
  }, [value, defaultValue, durationMs]);

  return [value, setValue];
}
