// The i18next instance. Each namespace is one JSON file per language under locales/.

import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './locales/en';
import hi from './locales/hi';

export const LANGUAGE_NAMES = { en: 'English', hi: 'हिन्दी' };
const DEFAULT_LANGUAGE = 'en';

/** Returns `languageCode` when the app has that language, otherwise the default. */
export function resolveLanguage(languageCode) {
  return languageCode in LANGUAGE_NAMES ? languageCode : DEFAULT_LANGUAGE;
}

const i18n = createInstance();
i18n.use(initReactI18next).init({
  resources: { en, hi },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React escapes text; code that builds HTML escapes its own values.
  interpolation: { escapeValue: false },
});

export default i18n;
