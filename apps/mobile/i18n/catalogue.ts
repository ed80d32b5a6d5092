import type * as app from './en';
import type { operator } from './en/operator';

/** Every namespace, in English. */
export type Catalogue = typeof app & { operator: typeof operator };

type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many';

type Translated<Words> = Words extends string
  ? string
  : {
      [Key in keyof Words as Key extends `${string}_one` ? never : Key]: Translated<Words[Key]>;
    } & {
      [Key in keyof Words as Key extends `${infer Stem}_other`
        ? `${Stem}_${PluralForm}`
        : never]?: string;
    };

/** A namespace in another language: every English key, with the plural forms that it needs. */
export type Translation<Namespace extends keyof Catalogue> = Translated<Catalogue[Namespace]>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Catalogue;
  }
}
