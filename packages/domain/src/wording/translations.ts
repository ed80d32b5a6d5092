import { wording as en, type Wording } from './en';

const TRANSLATIONS = new Map<string, Wording>([['en', en]]);

/** The wording for a locale such as `pt-BR`, or English if there is none. */
export function wordingIn(locale: string): Wording {
  return TRANSLATIONS.get(locale.replace(/-.*/, '')) ?? en;
}
