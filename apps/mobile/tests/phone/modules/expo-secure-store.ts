import type * as Library from 'expo-secure-store';
import { phone } from '../state';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: typeof Library.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const getItem: typeof Library.getItem = (key) => phone.keychain.get(key)?.value ?? null;

export const setItem: typeof Library.setItem = (key, value, options) => {
  phone.keychain.set(key, { value, options });
};
