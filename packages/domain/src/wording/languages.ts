export const LANGUAGE_CODES = ['en', 'th', 'hi', 'es', 'pt', 'ar'] as const;
export type LanguageCode = (typeof LANGUAGE_CODES)[number];

/** Each name is in the language itself, so that its readers can find it. */
export const LANGUAGE_FACTS: Record<LanguageCode, { name: string; rtl: boolean }> = {
  en: { name: 'English', rtl: false },
  th: { name: 'ไทย', rtl: false },
  hi: { name: 'हिन्दी', rtl: false },
  es: { name: 'Español', rtl: false },
  pt: { name: 'Português', rtl: false },
  ar: { name: 'العربية', rtl: true },
};
