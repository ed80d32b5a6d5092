import type { Unsubscribe } from './types';

export function onNetworkChange(listener: (online: boolean) => void): Unsubscribe {
  const subscription = new AbortController();
  const report = () => listener(navigator.onLine);
  window.addEventListener('online', report, { signal: subscription.signal });
  window.addEventListener('offline', report, { signal: subscription.signal });
  report();
  return () => subscription.abort();
}
