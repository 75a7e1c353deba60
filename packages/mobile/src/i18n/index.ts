// Creates the i18next instance that screens and notifications share.

// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';
import { DEFAULT_LOCALE, type Locale } from '@quadrello/shared';
import { createInstance, type i18n, type ResourceLanguage } from 'i18next';
import cs from './locales/cs.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import nl from './locales/nl.json';
import pl from './locales/pl.json';
import pt from './locales/pt.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES: Record<Locale, ResourceLanguage> = {
  en: { translation: en },
  de: { translation: de },
  fr: { translation: fr },
  nl: { translation: nl },
  es: { translation: es },
  it: { translation: it },
  pt: { translation: pt },
  pl: { translation: pl },
  cs: { translation: cs },
};

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    resources: RESOURCES,
    lng: DEFAULT_LOCALE,
    fallbackLng: DEFAULT_LOCALE,
    initAsync: false,
    // Text is never rendered as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
