// A static Pix code (BR Code). Each field is a two-digit ID, a two-digit length and the value.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import deburr from 'lodash/deburr';
import { encode } from 'uqr';
import { z } from 'zod';
import { parseTaxId } from '../../utils/taxId';

export const PIX_CURRENCY = 'BRL';

const MAX_KEY_LENGTH = 77;
const MAX_NAME_LENGTH = 25;
const MAX_CITY_LENGTH = 15;
const MAX_REFERENCE_LENGTH = 25;
const CRC_POLYNOMIAL = 0x1021;
const QUIET_ZONE_SIZE = 4;

function parseTaxIdKey(text, type) {
  const taxId = parseTaxId(text);
  return taxId?.type === type && taxId.isValid ? taxId.characters : null;
}

const KEY_PARSERS = {
  cpf: (text) => parseTaxIdKey(text, 'cpf'),
  cnpj: (text) => parseTaxIdKey(text, 'cnpj'),
  phone(text) {
    const phoneNumber = parsePhoneNumberFromString(text, 'BR');
    return phoneNumber?.isValid() ? phoneNumber.number : null;
  },
  email: (text) => z.email().max(MAX_KEY_LENGTH).safeParse(text.toLowerCase()).data ?? null,
  random: (text) => z.guid().safeParse(text.toLowerCase()).data ?? null,
};

export const PIX_KEY_TYPES = Object.keys(KEY_PARSERS);

/** Returns the typed key in the form that banks look up, or null if it is no key of keyType. */
export function parsePixKey(keyType, text) {
  return KEY_PARSERS[keyType](text.trim());
}

/** Returns text in printable ASCII, since banks refuse a code with accents. */
export function convertToPixText(text) {
  return deburr(text.normalize('NFKD'))
    .replace(/[^!-~\s]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function buildField(id, value) {
  return id + String(value.length).padStart(2, '0') + value;
}

function buildTextField(id, text, maxLength) {
  return buildField(id, convertToPixText(text).slice(0, maxLength).trim());
}

/** Returns the CRC-16/CCITT-FALSE of ASCII text, as four hexadecimal digits. */
function computeCrc(text) {
  let crc = 0xffff;
  for (const character of text) {
    crc ^= character.charCodeAt(0) << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = (crc & 0x8000 ? (crc << 1) ^ CRC_POLYNOMIAL : crc << 1) & 0xffff;
    }
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

/** Returns the copy-and-paste text. pixKey is a result of parsePixKey; the last two are optional. */
export function buildPixPayload({ pixKey, payeeName, city, amountCents, reference }) {
  const referenceText = convertToPixText(reference ?? '')
    .replace(/[^A-Za-z0-9]/g, '')
    .slice(0, MAX_REFERENCE_LENGTH);
  const text = [
    buildField('00', '01'), // Format version
    buildField('26', buildField('00', 'br.gov.bcb.pix') + buildField('01', pixKey)),
    buildField('52', '0000'), // No merchant category
    buildField('53', '986'), // BRL in ISO 4217
    amountCents ? buildField('54', (amountCents / 100).toFixed(2)) : '',
    buildField('58', 'BR'),
    buildTextField('59', payeeName, MAX_NAME_LENGTH),
    buildTextField('60', city, MAX_CITY_LENGTH),
    buildField('62', buildField('05', referenceText || '***')),
    '6304', // The CRC covers its own ID and length.
  ].join('');
  return text + computeCrc(text);
}

/** buildPixPayload for a payment towards a quote, whose number the bank statement then shows. */
export function buildQuotePixPayload(pixAccount, { number }, amountCents) {
  return buildPixPayload({ ...pixAccount, amountCents, reference: `ORC${number}` });
}

/** Returns the QR code of payload as the SVG { viewBox, path } of its dark squares. */
export function buildQrDrawing(payload) {
  const { size, data: rows } = encode(payload, { ecc: 'M', border: QUIET_ZONE_SIZE });
  const squares = rows.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { viewBox: `0 0 ${size} ${size}`, path: squares.join('') };
}
