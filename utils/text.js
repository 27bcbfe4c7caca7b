import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

export const NO_BREAK_SPACE = '\u00a0';
const MAX_FILE_NAME_LENGTH = 60;

/** Returns text without case, accents or repeated and outer spaces, for comparing and searching. */
export function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a file name that is valid on every platform: the letters and digits of title. */
export function buildFileName(title, extension) {
  const words = title.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? ['Esquadro'];
  const characters = [...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH);
  return `${characters.join('')}.${extension}`;
}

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
