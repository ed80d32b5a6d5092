import en from './en.json';

/** All that the product says, by namespace. Each language's JSON file has the same keys. */
export const english = en;
export type Catalogue = typeof english;

type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many';

/** Every English key, with the plural forms that another language needs. */
export type Translation<Words = Catalogue> = Words extends string
  ? string
  : {
      [Key in keyof Words as Key extends `${string}_one` ? never : Key]: Translation<Words[Key]>;
    } & {
      [Key in keyof Words as Key extends `${infer Stem}_other`
        ? `${Stem}_${PluralForm}`
        : never]?: string;
    };
