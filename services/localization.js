import { getLocales } from 'expo-localization';

/** Returns the phone's preferred locales as BCP 47 tags, most preferred first. */
export function listLocales() {
  return getLocales().map((locale) => locale.languageTag);
}
