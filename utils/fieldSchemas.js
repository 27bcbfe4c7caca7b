// zod schemas that turn the text of a field into its value, with messages in the user's language.
import { z } from 'zod';
import {
  MAX_LENGTH_MM,
  MAX_NAME_LENGTH,
  MAX_PERCENT,
  MAX_QUANTITY,
  MIN_LENGTH_MM,
} from '../constants/limits';
import {
  parseKerfMm,
  parseLengthMm,
  parseMoneyCents,
  parsePercent,
  parseQuantity,
} from './parseNumbers';

/** parseText returns { value, errorCode }. Blank text becomes null when isOptional is true. */
function createFieldSchema(t, parseText, { isOptional = false, ...messageValues }) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '' && isOptional) return null;
      const { value, errorCode } = text === '' ? { errorCode: 'required' } : parseText(text);
      if (!errorCode) return value;
      context.addIssue({
        code: 'custom',
        message: t(`common.validation.${errorCode}`, messageValues),
      });
      return z.NEVER;
    });
}

export function createTextSchema(t, { isOptional, maxLength = MAX_NAME_LENGTH } = {}) {
  const parseText = (text) =>
    text.length > maxLength ? { errorCode: 'textTooLong' } : { value: text };
  return createFieldSchema(t, parseText, { isOptional, maxLength });
}

export function createLengthSchema(
  t,
  { isOptional, minMm = MIN_LENGTH_MM, maxMm = MAX_LENGTH_MM } = {},
) {
  function parseText(text) {
    const { lengthMm, errorCode } = parseLengthMm(text, { minMm, maxMm });
    return { value: lengthMm, errorCode };
  }
  return createFieldSchema(t, parseText, { isOptional, minMm, maxMm });
}

export function createKerfSchema(t, { maxMm }) {
  function parseText(text) {
    const { lengthMm, errorCode } = parseKerfMm(text, { maxMm });
    return { value: lengthMm, errorCode };
  }
  return createFieldSchema(t, parseText, { maxMm });
}

/** decimalSeparator is that of useFormatters. */
export function createMoneySchema(t, { isOptional, decimalSeparator }) {
  function parseText(text) {
    const { amountCents, errorCode } = parseMoneyCents(text, decimalSeparator);
    return { value: amountCents, errorCode };
  }
  return createFieldSchema(t, parseText, { isOptional });
}

export function createQuantitySchema(t, { decimalSeparator }) {
  function parseText(text) {
    const { quantity, errorCode } = parseQuantity(text, decimalSeparator);
    return { value: quantity, errorCode };
  }
  return createFieldSchema(t, parseText, { maxQuantity: MAX_QUANTITY });
}

export function createPercentSchema(t, { isOptional } = {}) {
  function parseText(text) {
    const { percent, errorCode } = parsePercent(text);
    return { value: percent, errorCode };
  }
  return createFieldSchema(t, parseText, { isOptional, maxPercent: MAX_PERCENT });
}

export function createIntegerSchema(t, { min, max }) {
  function parseText(text) {
    const value = Number(text);
    return /^\d+$/.test(text) && value >= min && value <= max
      ? { value }
      : { errorCode: 'integerRange' };
  }
  return createFieldSchema(t, parseText, { min, max });
}
