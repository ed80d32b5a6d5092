import { APP_VERSION } from '@junk-market/client/version';

function memoryStore() {
  const values = new Map();
  return {
    values,
    getString: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
    keys: () => [...values.keys()],
    clear: () => values.clear(),
  };
}

/** The client's Environment on a phone that keeps its data in memory. */
export function newDevice(environment) {
  const accountStores = new Map();
  const kept = new Map();
  return {
    appVersion: APP_VERSION,
    isBrowser: false,
    deviceStore: memoryStore(),
    accountStore(userId) {
      if (!accountStores.has(userId)) accountStores.set(userId, memoryStore());
      return accountStores.get(userId);
    },
    photos: {
      kept,
      read: async (_userId, photoId) => kept.get(photoId),
      discard: async (_userId, photoId) => void kept.delete(photoId),
    },
    ...environment,
  };
}
