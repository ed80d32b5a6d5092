import type { Catalogue, Translation } from './catalogue';

type AppNamespace = Exclude<keyof Catalogue, 'operator'>;

export interface Language {
  code: string;
  /** In the language itself, so that its readers can find it. */
  name: string;
  rtl: boolean;
  loadApp(): Promise<{ [Namespace in AppNamespace]: Translation<Namespace> }>;
  loadOperator(): Promise<{ operator: Translation<'operator'> }>;
}

export const ENGLISH: Language = {
  code: 'en',
  name: 'English',
  rtl: false,
  loadApp: () => import('./en'),
  loadOperator: () => import('./en/operator'),
};

export const LANGUAGES: readonly Language[] = [
  ENGLISH,
  {
    code: 'th',
    name: 'ไทย',
    rtl: false,
    loadApp: () => import('./th'),
    loadOperator: () => import('./th/operator'),
  },
  {
    code: 'hi',
    name: 'हिन्दी',
    rtl: false,
    loadApp: () => import('./hi'),
    loadOperator: () => import('./hi/operator'),
  },
  {
    code: 'es',
    name: 'Español',
    rtl: false,
    loadApp: () => import('./es'),
    loadOperator: () => import('./es/operator'),
  },
  {
    code: 'pt',
    name: 'Português',
    rtl: false,
    loadApp: () => import('./pt'),
    loadOperator: () => import('./pt/operator'),
  },
  {
    code: 'ar',
    name: 'العربية',
    rtl: true,
    loadApp: () => import('./ar'),
    loadOperator: () => import('./ar/operator'),
  },
];

export function findLanguage(code: string | null | undefined): Language | undefined {
  return LANGUAGES.find((language) => language.code === code);
}
