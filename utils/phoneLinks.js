// The smaller metadata sets check only the length, and accept a number without its area code.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const MIN_DIGIT_COUNT = 8;

/** Returns the first number of a text that may hold several, or a remark such as an extension. */
function getFirstNumber(phone) {
  const isWholeNumber = (text) => text.replace(/\D/g, '').length >= MIN_DIGIT_COUNT;
  return phone.split(/[a-z/,;|]/i).find(isWholeNumber) ?? phone;
}

export function buildCallUrl(phone) {
  return `tel:${getFirstNumber(phone).replace(/[^\d+]/g, '')}`;
}

/** Returns null unless phone is a complete number. A number without a country code is Brazilian. */
export function buildWhatsAppUrl(phone) {
  const phoneNumber = parsePhoneNumberFromString(getFirstNumber(phone), 'BR');
  return phoneNumber?.isValid() ? `https://wa.me/${phoneNumber.number.slice(1)}` : null;
}
