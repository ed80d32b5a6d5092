// For the server. The app downloads one language at a time.
import ar from './ar.json';
import { english, type Translation } from './catalogue';
import es from './es.json';
import hi from './hi.json';
import { LANGUAGE_CODES, type LanguageCode } from './languages';
import pt from './pt.json';
import th from './th.json';

export const CATALOGUES: Record<LanguageCode, Translation> = { en: english, th, hi, es, pt, ar };

/** The refusals and events for a locale such as `pt-BR`, or in English if there are none. */
export function wordingIn(locale: string): Translation['wording'] {
  const code = LANGUAGE_CODES.find((each) => each === locale.split('-')[0]);
  return CATALOGUES[code ?? 'en'].wording;
}
