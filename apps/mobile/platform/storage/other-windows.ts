import type { Unsubscribe } from '../types';

/** A phone runs the app in one window only. */
export function onChangeElsewhere(_key: string, _listener: () => void): Unsubscribe {
  return () => {};
}

export function onAccountChangeElsewhere(_keyPrefix: string, _listener: () => void): Unsubscribe {
  return () => {};
}
