import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { foldText } from './text';

/** foldText without apostrophes, which keyboards spell in several ways and people leave out. */
export function foldSearchText(text) {
  return foldText(text).replace(/['‘’ʼ`´]/g, '');
}

/**
 * Folds a typed query. A phone number loses its country code, trunk prefix and punctuation, so that
 * it matches the stored digits however either was typed.
 */
export function foldSearchQuery(query) {
  const number = /\p{L}/u.test(query) ? undefined : parsePhoneNumberFromString(query, 'BR');
  const isPhoneNumber = number && (query.includes('+') || number.isValid());
  return isPhoneNumber ? number.nationalNumber : foldSearchText(query);
}
