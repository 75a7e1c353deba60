// Types the translation keys after the English catalogue.

import type englishCatalogue from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishCatalogue };
  }
}
