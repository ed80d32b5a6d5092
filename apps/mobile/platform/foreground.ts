import { AppState } from 'react-native';
import type { Unsubscribe } from './types';

/** Tells when the app, or its browser tab, comes to the front or leaves it. */
export function onForegroundChange(listener: (inFront: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is `inactive` behind a system dialog, which is no reason to stop anything.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}
