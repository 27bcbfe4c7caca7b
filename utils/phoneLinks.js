// The smaller metadata sets check only the length, and accept a number without its area code.
import { findPhoneNumbersInText } from 'libphonenumber-js/max';

const FALLBACK_REGION_CODE = 'BR';

function findNumbers(text, regionCode) {
  // extended includes a number without its area code, which can still be dialled.
  const matches = findPhoneNumbersInText(text, { defaultCountry: regionCode, extended: true });
  return matches.map(({ number, startsAt, endsAt }) => {
    const digits = text.slice(startsAt, endsAt).replace(/[^\d+]/g, '');
    return {
      typedDigits: number.ext ? digits.slice(0, -number.ext.length) : digits,
      internationalDigits: number.number.slice(1),
      isComplete: number.isValid(),
      isLandline: number.getType() === 'FIXED_LINE',
    };
  });
}

function listNumbers(phone, regionCode) {
  // libphonenumber reads digits after a comma or semicolon as an extension, and a space as part of
  // the same number.
  const text = phone.replace(/[,;]/g, '|').replace(/(\d{4}-\d{4}) (?=\d)/g, '$1|');
  const numbers = findNumbers(text, regionCode);
  return numbers.some((number) => number.isComplete)
    ? numbers
    : findNumbers(text, FALLBACK_REGION_CODE);
}

/**
 * Returns { callUrl, whatsAppUrl } for a text that may hold several numbers and remarks, or null if
 * it holds none. A call dials the first number. WhatsApp takes the first complete one that is no
 * landline, or a landline if all are; otherwise whatsAppUrl is null.
 */
export function buildPhoneLinks(phone, regionCode) {
  const numbers = listNumbers(phone, regionCode ?? FALLBACK_REGION_CODE);
  if (numbers.length === 0) return null;
  const whatsAppNumber = numbers.every((number) => number.isLandline)
    ? numbers[0]
    : numbers.find((number) => number.isComplete && !number.isLandline);
  return {
    callUrl: `tel:${numbers[0].typedDigits}`,
    whatsAppUrl: whatsAppNumber ? `https://wa.me/${whatsAppNumber.internationalDigits}` : null,
  };
}
