import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { randomId } from '@/platform/random';
import { accountStore, deviceStore } from '@/platform/storage';
import { killApp, phone } from '../phone/state';

test('an id is twenty lower-case letters and digits, and does not repeat', () => {
  const ids = Array.from({ length: 200 }, () => randomId());
  expect(ids.filter((id) => !/^[a-z0-9]{20}$/.test(id))).toEqual([]);
  expect(new Set(ids).size).toBe(200);
});

test('accounts are kept apart, also those whose ids differ only in case or punctuation', () => {
  const ids = ['a.b', 'a/b', 'A.b', 'a_46_b'];
  for (const id of ids) accountStore(id).set('owner', id);
  expect(ids.map((id) => accountStore(id).getString('owner'))).toEqual(ids);
  expect(deviceStore.keys()).toEqual([]);
  expect([...phone.stores.keys()].join('')).toMatch(/^[a-z0-9_-]+$/);
});

test('on a full phone a value is still read back, and the caller is told', () => {
  const store = accountStore('full');
  phone.diskFull = true;
  expect(store.set('draft', 'newspaper')).toBe(false);
  expect([store.getString('draft'), store.keys()]).toEqual(['newspaper', ['draft']]);
  phone.diskFull = false;
  expect(store.set('draft', 'cans')).toBe(true);
  expect(store.getString('draft')).toBe('cans');
});

test('a store is encrypted with a key that a locked phone can read, and outlives a restart', () => {
  accountStore('mali').set('draft', 'newspaper');
  const [key] = phone.keychain.values();
  expect(key.value).toHaveLength(32);
  expect(key.options.keychainAccessible).toBe(AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  expect([...phone.stores.values()].map((store) => store.encryptionKey)).toEqual([key.value]);

  killApp();
  expect(require('@/platform/storage').accountStore('mali').getString('draft')).toBe('newspaper');
});
