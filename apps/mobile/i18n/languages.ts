import { LANGUAGE_FACTS, type LanguageCode } from '@junk-market/domain/wording/languages';
import type { Catalogue, Translation } from './catalogue';

type AppNamespace = Exclude<keyof Catalogue, 'operator'>;

export interface Language {
  code: LanguageCode;
  /** In the language itself, so that its readers can find it. */
  name: string;
  rtl: boolean;
  loadApp(): Promise<{ [Namespace in AppNamespace]: Translation<Namespace> }>;
  loadOperator(): Promise<{ operator: Translation<'operator'> }>;
}

const factsOf = (code: LanguageCode) => ({ code, ...LANGUAGE_FACTS[code] });

export const ENGLISH: Language = {
  ...factsOf('en'),
  loadApp: () => import('./en'),
  loadOperator: () => import('./en/operator'),
};

export const LANGUAGES: readonly Language[] = [
  ENGLISH,
  {
    ...factsOf('th'),
    loadApp: () => import('./th'),
    loadOperator: () => import('./th/operator'),
  },
  {
    ...factsOf('hi'),
    loadApp: () => import('./hi'),
    loadOperator: () => import('./hi/operator'),
  },
  {
    ...factsOf('es'),
    loadApp: () => import('./es'),
    loadOperator: () => import('./es/operator'),
  },
  {
    ...factsOf('pt'),
    loadApp: () => import('./pt'),
    loadOperator: () => import('./pt/operator'),
  },
  {
    ...factsOf('ar'),
    loadApp: () => import('./ar'),
    loadOperator: () => import('./ar/operator'),
  },
];

export const LANGUAGE_OPTIONS = LANGUAGES.map(({ code, name }) => ({ value: code, label: name }));

export function findLanguage(code: string | null | undefined): Language | undefined {
  return LANGUAGES.find((language) => language.code === code);
}
