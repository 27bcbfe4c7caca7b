import sumBy from 'lodash/sumBy';
import { MAX_LENGTH_MM, MIN_LENGTH_MM } from '../../constants/limits';
import { UserError } from '../../utils/UserError';

export const MAX_PART_COUNT = 20000;

function assertInteger(name, value, min, max = Infinity) {
  if (Number.isInteger(value) && value >= min && value <= max) return;
  const range = max === Infinity ? `of at least ${min}` : `from ${min} to ${max}`;
  throw new RangeError(`${name} must be an integer ${range}, got ${value}`);
}

/** Throws a UserError above MAX_PART_COUNT parts, and a RangeError for an invalid number. */
export function validateJob({ sheet, kerfMm, parts, offcuts = [] }) {
  assertInteger('sheet.lengthMm', sheet.lengthMm, MIN_LENGTH_MM, MAX_LENGTH_MM);
  assertInteger('sheet.widthMm', sheet.widthMm, MIN_LENGTH_MM, MAX_LENGTH_MM);
  assertInteger('kerfMm', kerfMm, 0, MAX_LENGTH_MM);
  for (const part of parts) {
    assertInteger('part.lengthMm', part.lengthMm, MIN_LENGTH_MM);
    assertInteger('part.widthMm', part.widthMm, MIN_LENGTH_MM);
    assertInteger('part.qty', part.qty, 0);
  }
  for (const offcut of offcuts) {
    assertInteger('offcut.lengthMm', offcut.lengthMm, MIN_LENGTH_MM, MAX_LENGTH_MM);
    assertInteger('offcut.widthMm', offcut.widthMm, MIN_LENGTH_MM, MAX_LENGTH_MM);
  }
  const partCount = sumBy(parts, 'qty');
  if (partCount > MAX_PART_COUNT) {
    throw new UserError('cutting.errors.tooManyParts', { partCount, maxPartCount: MAX_PART_COUNT });
  }
}
