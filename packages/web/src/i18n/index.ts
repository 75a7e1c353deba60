// Sets up i18next with the chosen language, or else the browser's. Catalogues
// load on demand.

import { DEFAULT_LOCALE, resolveLocale } from '@quadrello/shared';
import i18next from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import { initReactI18next } from 'react-i18next';
import { readStoredValue } from '../services/storage';

const LOCALE_STORAGE_KEY = 'quadrello.locale';

export async function initializeI18n(): Promise<void> {
  const storedLocale = readStoredValue(LOCALE_STORAGE_KEY);

  i18next.on('languageChanged', locale => {
    document.documentElement.lang = locale;
  });
  await i18next
    .use(initReactI18next)
    .use(
      resourcesToBackend((locale: string) => import(`./locales/${locale}.json`))
    )
    .init({
      lng: resolveLocale(storedLocale ? [storedLocale] : navigator.languages),
      fallbackLng: DEFAULT_LOCALE,
      // React escapes the rendered text.
      interpolation: { escapeValue: false },
    });
}

export async function selectLocale(locale: string): Promise<void> {
  localStorage.setItem(LOCALE_STORAGE_KEY, locale);
  await i18next.changeLanguage(locale);
}
