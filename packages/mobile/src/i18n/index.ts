// Creates the i18next instance that screens and notifications share.

// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';
import { DEFAULT_LOCALE } from '@quadrello/shared';
import { createInstance, type i18n } from 'i18next';
import en from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    resources: { en: { translation: en } },
    lng: DEFAULT_LOCALE,
    fallbackLng: DEFAULT_LOCALE,
    initAsync: false,
    // Text is never rendered as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
