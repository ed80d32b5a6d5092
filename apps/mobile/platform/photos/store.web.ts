import { del, delMany, get, keys, set } from 'idb-keyval';
import { accountFolder } from '../storage';
import type { PhotoStore } from './types';

export function photoStore(accountId: string): PhotoStore {
  const prefix = `${accountFolder(accountId)}/`;
  const read = (photoId: string) => get<ArrayBuffer>(prefix + photoId);
  return {
    put: (photoId, jpeg) => set(prefix + photoId, jpeg),
    read,
    async show(photoId) {
      const jpeg = await read(photoId);
      if (!jpeg) return undefined;
      const uri = URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' }));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    remove: (photoId) => del(prefix + photoId),
    clear: async () => delMany((await keys<string>()).filter((key) => key.startsWith(prefix))),
  };
}
