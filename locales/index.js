// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './en';
import ptBR from './pt-BR';

export const TRANSLATIONS = { en, 'pt-BR': ptBR };
const LANGUAGES = Object.keys(TRANSLATIONS);

function findLanguage(locale) {
  return LANGUAGES.find((language) => language.split('-')[0] === locale.split('-')[0]);
}

/** Returns the language of the first of phoneLocales that the app supports, or English. */
export function resolveLanguage(phoneLocales) {
  return phoneLocales.map(findLanguage).find(Boolean) ?? 'en';
}

/** Returns the phone's regional variant of language, such as en-GB, for numbers and dates. */
export function resolveFormatLocale(phoneLocales, language) {
  return phoneLocales.find((locale) => findLanguage(locale) === language) ?? language;
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en: { translation: en }, 'pt-BR': { translation: ptBR } },
    initAsync: false,
    // Text components need no escaping, and the html template tag escapes for documents.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
