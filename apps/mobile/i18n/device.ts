import 'intl-pluralrules';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import type { Language } from './languages';

/** The person's locales, best first, such as `pt-BR`. */
export function deviceLocales(): readonly string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

/** A phone takes a new direction only as the app starts. */
export function applyDirection({ rtl }: Language): void {
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
  if (I18nManager.isRTL !== rtl) void reloadAppAsync('The writing direction changed');
}

/** A phone's app does not start from an address. */
export function linkedLanguage(): string | null {
  return null;
}
