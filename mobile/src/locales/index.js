import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en/index.js';
import { es } from './es/index.js';

/** Each language goes by its own name, so that it can be found from the other. */
export const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'es-ES', label: 'Español' },
];

const LOCALE_OF_LANGUAGE = { en: 'en', es: 'es-ES' };

/** The first of the device's preferred languages that the app speaks, or English. */
export function deviceLocale() {
  return (
    getLocales()
      .map(({ languageCode }) => LOCALE_OF_LANGUAGE[languageCode])
      .find(Boolean) ?? 'en'
  );
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, 'es-ES': { translation: es } },
  lng: deviceLocale(),
  fallbackLng: 'en',
  initAsync: false,
  // Strings end up in Text, never in markup.
  interpolation: { escapeValue: false },
});

/**
 * Formats a number alone. Inside a string, write `{{count, number}}`.
 * `locale` is an argument, because React Compiler caches a call's result by its arguments.
 */
export function formatNumber(value, locale) {
  return new Intl.NumberFormat(locale).format(value);
}
