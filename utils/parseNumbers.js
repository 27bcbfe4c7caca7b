import {
  MAX_AMOUNT_CENTS,
  MAX_LENGTH_MM,
  MAX_PERCENT,
  MAX_QUANTITY,
  MIN_LENGTH_MM,
} from '../constants/limits';

const DECIMAL = /^(\d*)(?:[.,](\d*))?$/;
// The group separator repeats, and differs from the decimal separator: 1.234.567,89 or 1'234.56.
// In India, the groups before the last have two digits: 12,34,567.89.
const GROUPED_DECIMAL =
  /^([1-9]\d{0,2}([., '’])(?:(?:\d{3}\2)*|(?:\d{2}\2)+)\d{3})(?:(?!\2)[.,](\d*))?$/;
const LENGTH_UNIT = / ?(mm|cm|m)\.?$/;
const CURRENCY_SYMBOL =
  /^(r\$|us\$|[$€£]|brl|usd|eur|gbp) ?| ?(r\$|us\$|[$€£]|brl|usd|eur|gbp|reais)$/;
const DECIMAL_PLACES_BY_UNIT = { mm: 0, cm: 1, m: 3 };
const MM_PER_METRE = 1000;

function normalizeText(text) {
  return text.replace(/\s+/g, ' ').trim().toLowerCase();
}

function splitDecimal(text) {
  const match = /\d/.test(text) && DECIMAL.exec(text);
  return match ? { whole: match[1], fraction: match[2] ?? '' } : null;
}

function splitGroupedDecimal(text) {
  const match = GROUPED_DECIMAL.exec(text);
  return match ? { whole: match[1].replace(/\D/g, ''), fraction: match[3] ?? '' } : null;
}

/** Returns the number times 10^decimalPlaces, or null if that is not an integer. */
function scaleToInteger({ whole, fraction }, decimalPlaces) {
  if (/[1-9]/.test(fraction.slice(decimalPlaces))) return null;
  return Number(whole + fraction.slice(0, decimalPlaces).padEnd(decimalPlaces, '0'));
}

function getSyntaxErrorCode(text) {
  if (text === '') return 'required';
  return /^[-−].*\d/.test(text) ? 'negative' : 'notNumber';
}

/** Returns { lengthMm } or { errorCode }. A number without a unit is in millimetres. */
export function parseLengthMm(text, { minMm = MIN_LENGTH_MM, maxMm = MAX_LENGTH_MM } = {}) {
  const normalizedText = normalizeText(text);
  const unit = LENGTH_UNIT.exec(normalizedText)?.[1];
  const numberText = normalizedText.replace(LENGTH_UNIT, '');
  const decimal = splitDecimal(numberText);
  const grouped = splitGroupedDecimal(numberText);
  if (!decimal && !grouped) return { errorCode: getSyntaxErrorCode(numberText) };

  // "1.000" is one metre or a thousand millimetres, but in centimetres both readings are plausible.
  if (unit === 'cm' && decimal && grouped) return { errorCode: 'ambiguousSeparator' };
  const digits = unit === 'm' ? (decimal ?? grouped) : (grouped ?? decimal);
  if (!unit && digits.fraction !== '') {
    return { errorCode: maxMm < MM_PER_METRE ? 'fractionalMm' : 'missingUnit' };
  }

  const lengthMm = scaleToInteger(digits, DECIMAL_PLACES_BY_UNIT[unit ?? 'mm']);
  if (lengthMm === null) return { errorCode: 'fractionalMm' };
  if (lengthMm < minMm) return { errorCode: 'lengthTooSmall' };
  if (lengthMm > maxMm) return { errorCode: 'lengthTooLarge' };
  return { lengthMm };
}

/** parseLengthMm for a saw kerf, which may have a fraction. That rounds up, and sets isRoundedUp. */
export function parseKerfMm(text, { maxMm }) {
  const normalizedText = normalizeText(text);
  const numberText = normalizedText.replace(LENGTH_UNIT, '');
  const digits = splitDecimal(numberText);
  if (!digits) return { errorCode: getSyntaxErrorCode(numberText) };

  const decimalPlaces = DECIMAL_PLACES_BY_UNIT[LENGTH_UNIT.exec(normalizedText)?.[1] ?? 'mm'];
  const isRoundedUp = scaleToInteger(digits, decimalPlaces) === null;
  const wholeMm = scaleToInteger(
    { whole: digits.whole, fraction: digits.fraction.slice(0, decimalPlaces) },
    decimalPlaces,
  );
  const lengthMm = isRoundedUp ? wholeMm + 1 : wholeMm;
  return lengthMm > maxMm ? { errorCode: 'lengthTooLarge' } : { lengthMm, isRoundedUp };
}

/**
 * Returns { amountCents } or { errorCode }. Three digits after a separator are a thousands group,
 * unless it is the locale's decimalSeparator: with a decimal comma, 1,250 may mean 1,25.
 */
export function parseMoneyCents(text, decimalSeparator = ',') {
  const numberText = normalizeText(text).replace(CURRENCY_SYMBOL, '');
  const decimal = splitDecimal(numberText);
  const grouped = splitGroupedDecimal(numberText);
  const digits = grouped ?? decimal;
  if (!digits) return { errorCode: getSyntaxErrorCode(numberText) };
  if (decimal && grouped && numberText.includes(decimalSeparator)) {
    return { errorCode: 'ambiguousSeparator' };
  }

  const amountCents = scaleToInteger(digits, 2);
  if (amountCents === null) return { errorCode: 'tooManyDecimals' };
  if (amountCents > MAX_AMOUNT_CENTS) return { errorCode: 'amountTooLarge' };
  return { amountCents };
}

/** Returns { percent }, with at most two decimal places, or { errorCode }. */
export function parsePercent(text) {
  const numberText = normalizeText(text).replace(/ ?%$/, '');
  const digits = splitDecimal(numberText);
  if (!digits) return { errorCode: getSyntaxErrorCode(numberText) };
  if (splitGroupedDecimal(numberText)) return { errorCode: 'ambiguousSeparator' };

  const basisPoints = scaleToInteger(digits, 2);
  if (basisPoints === null) return { errorCode: 'tooManyDecimals' };
  if (basisPoints > MAX_PERCENT * 100) return { errorCode: 'percentTooLarge' };
  return { percent: basisPoints / 100 };
}

/**
 * Returns { quantity }, with at most three decimal places, or { errorCode }. With a decimal comma,
 * 2,485 is a length in metres as the app prints it, but 2.485 may mean thousands.
 */
export function parseQuantity(text, decimalSeparator = ',') {
  const numberText = normalizeText(text).replace(/ ?m[²2]?$/, '');
  const decimal = splitDecimal(numberText);
  const grouped = splitGroupedDecimal(numberText);
  if (!decimal && !grouped) return { errorCode: getSyntaxErrorCode(numberText) };
  if (decimal && grouped && !numberText.includes(decimalSeparator))
    return { errorCode: 'ambiguousSeparator' };

  const thousandths = scaleToInteger(decimal ?? grouped, 3);
  if (!thousandths || thousandths > MAX_QUANTITY * 1000) return { errorCode: 'quantityRange' };
  return { quantity: thousandths / 1000 };
}
