import { setStringAsync } from 'expo-clipboard';

/** False when the device would not allow it. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}
