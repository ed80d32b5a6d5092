import type { Unsubscribe } from '../types';

/** Tells when another tab of this browser changes a key of `deviceStore`. */
export function onChangeElsewhere(key: string, listener: () => void): Unsubscribe {
  const heard = (event: StorageEvent) => event.key === `device/${key}` && listener();
  window.addEventListener('storage', heard);
  return () => window.removeEventListener('storage', heard);
}
