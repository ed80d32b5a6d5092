import { wording as ar } from './ar';
import { wording as en, type Wording } from './en';
import { wording as es } from './es';
import { wording as hi } from './hi';
import { wording as pt } from './pt';
import { wording as th } from './th';

const TRANSLATIONS = new Map<string, Wording>(Object.entries({ en, th, hi, es, pt, ar }));

/** The wording for a locale such as `pt-BR`, or English if there is none. */
export function wordingIn(locale: string): Wording {
  return TRANSLATIONS.get(locale.replace(/-.*/, '')) ?? en;
}
