import { Platform } from 'react-native';

/** What a person's list of devices calls this one. Brand names need no translation. */
export function deviceName(): string {
  return Platform.OS === 'ios' ? 'iPhone' : 'Android';
}
