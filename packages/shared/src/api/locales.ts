// The supported languages, and the choice of one from a device's preferences.

export const LOCALES = [
  'en',
  'de',
  'fr',
  'nl',
  'es',
  'it',
  'pt',
  'pl',
  'cs',
] as const;
export type Locale = (typeof LOCALES)[number];

export const DEFAULT_LOCALE: Locale = 'en';

/** Each language's own name for itself. */
export const LOCALE_NAMES: Record<Locale, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  nl: 'Nederlands',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
  pl: 'Polski',
  cs: 'Čeština',
};

function isLocale(language: string): language is Locale {
  return LOCALES.some(locale => locale === language);
}

/** `languageTags` are BCP 47 tags in order of preference. */
export function resolveLocale(languageTags: readonly string[]): Locale {
  const languages = languageTags.map(tag => tag.split('-')[0].toLowerCase());
  return languages.find(isLocale) ?? DEFAULT_LOCALE;
}
