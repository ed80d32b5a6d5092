import { Directory, File, Paths } from 'expo-file-system';
import { accountFolder } from '../storage';
import type { PhotoStore } from './types';

export function photoStore(accountId: string): PhotoStore {
  // Not the cache folder, which the system empties when it likes.
  const folder = new Directory(Paths.document, accountFolder(accountId));
  const fileOf = (photoId: string) => new File(folder, `${photoId}.jpg`);
  const kept = (photoId: string) => [fileOf(photoId)].find((file) => file.exists);
  return {
    async put(photoId, jpeg) {
      folder.create({ idempotent: true });
      fileOf(photoId).write(new Uint8Array(jpeg));
    },
    read: async (photoId) => kept(photoId)?.arrayBuffer(),
    async show(photoId) {
      const file = kept(photoId);
      return file && { uri: file.uri, release: () => undefined };
    },
    remove: async (photoId) => kept(photoId)?.delete(),
    async clear() {
      if (folder.exists) folder.delete();
    },
  };
}
