// The smaller metadata sets check only the length, and accept a number without its area code.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

export function buildCallUrl(phone) {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}

/** Returns null unless phone is a complete number. A number without a country code is Brazilian. */
export function buildWhatsAppUrl(phone) {
  const phoneNumber = parsePhoneNumberFromString(phone, 'BR');
  return phoneNumber?.isValid() ? `https://wa.me/${phoneNumber.number.slice(1)}` : null;
}
