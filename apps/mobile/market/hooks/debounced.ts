import { useEffect, useState } from 'react';

const PAUSE_MS = 400;

/** The value once it has stopped changing, and undefined until then. */
export function useDebounced<T>(value: T): T | undefined {
  const [settled, setSettled] = useState<T>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled === value ? value : undefined;
}
