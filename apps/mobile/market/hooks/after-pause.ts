import { useEffect, useState } from 'react';

const PAUSE_MS = 400;

/** The value once it has stopped changing, and undefined until then. */
export function useAfterPause<T>(value: T): T | undefined {
  const [rested, setRested] = useState<T>();
  useEffect(() => {
    const timer = setTimeout(() => setRested(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return rested === value ? value : undefined;
}
