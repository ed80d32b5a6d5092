import type * as Library from 'react-native-mmkv';
import { phone } from '../state';

type Used = Pick<Library.MMKV, 'getString' | 'set' | 'remove' | 'getAllKeys' | 'clearAll'>;

export function createMMKV({ id, encryptionKey, encryptionType }: Library.Configuration): Used {
  if ((encryptionKey?.length ?? 0) > (encryptionType === 'AES-256' ? 32 : 16)) {
    throw new Error('The encryption key is too long.');
  }
  const values = () => {
    const kept = phone.stores.get(id);
    // MMKV discards a file that it cannot decrypt.
    const store =
      kept && kept.encryptionKey === encryptionKey ? kept : { encryptionKey, values: new Map() };
    phone.stores.set(id, store);
    return store.values;
  };
  return {
    getString: (key) => values().get(key),
    set(key, value) {
      if (phone.diskFull) throw new Error(`Failed to set value for key "${key}"!`);
      values().set(key, String(value));
    },
    remove: (key) => values().delete(key),
    getAllKeys: () => [...values().keys()],
    clearAll: () => values().clear(),
  };
}
