import type { Catalogue } from '@junk-market/domain/wording/catalogue';

// This is what makes each key that a screen asks for type-checked.
declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Catalogue;
  }
}
