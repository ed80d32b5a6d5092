import type * as Library from 'expo-clipboard';

let held = '';

export const setStringAsync: typeof Library.setStringAsync = async (text) => {
  held = text;
  return true;
};

export const getStringAsync: typeof Library.getStringAsync = async () => held;
