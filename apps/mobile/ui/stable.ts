import { useCallback, useLayoutEffect, useRef } from 'react';

/** Calls the latest `handler`, and keeps its identity, so that memoised rows are not drawn again. */
export function useStable<Args extends unknown[]>(
  handler: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
