import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import { randomId } from '../random';
import type { RawStore } from './types';

const KEY_NAME = 'storage-key';
const AES_256_KEY_BYTES = 32;

function encryptionKey(): string {
  // The location task reads the session while the phone is locked in a pocket.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  const kept = SecureStore.getItem(KEY_NAME, options);
  if (kept) return kept;
  const made = randomId(AES_256_KEY_BYTES);
  SecureStore.setItem(KEY_NAME, made, options);
  return made;
}

export function openStore(id: string): RawStore {
  const mmkv = createMMKV({ id, encryptionKey: encryptionKey(), encryptionType: 'AES-256' });
  return {
    getString: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
    keys: () => mmkv.getAllKeys(),
    clear: () => mmkv.clearAll(),
  };
}
