import type { Unsubscribe } from '../types';

function onStorage(matches: (storedKey: string) => boolean, listener: () => void): Unsubscribe {
  const heard = (event: StorageEvent) => matches(event.key ?? '') && listener();
  window.addEventListener('storage', heard);
  return () => window.removeEventListener('storage', heard);
}

/** Tells when another tab of this browser changes a key of `deviceStore`. */
export function onChangeElsewhere(key: string, listener: () => void): Unsubscribe {
  return onStorage((storedKey) => storedKey === `device/${key}`, listener);
}

/** The same for the keys of an account's store that start with `keyPrefix`. */
export function onAccountChangeElsewhere(keyPrefix: string, listener: () => void): Unsubscribe {
  return onStorage((storedKey) => storedKey.includes(`/${keyPrefix}`), listener);
}
