import { MAX_LENGTH_MM } from '../../constants/limits';
import { UserError } from '../../utils/UserError';
import { buildDrafts } from './kinds';

export const SIZE_FIELDS = ['widthMm', 'heightMm', 'depthMm'];
const LARGEST_SIZE = { widthMm: MAX_LENGTH_MM, heightMm: MAX_LENGTH_MM, depthMm: MAX_LENGTH_MM };

/**
 * Returns the smallest value of field at which module, which must be buildable, still builds. It
 * searches with the builders, so that no construction rule is stated twice.
 */
export function findMinimumMm(module, field) {
  let refusedMm = 0;
  let acceptedMm = module[field];
  while (acceptedMm - refusedMm > 1) {
    const middleMm = Math.floor((refusedMm + acceptedMm) / 2);
    if (buildDrafts({ ...module, [field]: middleMm })) acceptedMm = middleMm;
    else refusedMm = middleMm;
  }
  return acceptedMm;
}

/** Returns the UserError that names the minimum which an unbuildable module is under. */
export function createTooSmallError(module) {
  // The sizes return from the largest to their own values one at a time, until one fails.
  let buildable = { ...module, ...LARGEST_SIZE };
  if (buildDrafts(buildable)) {
    for (const field of ['heightMm', 'depthMm', 'widthMm']) {
      const candidate = { ...buildable, [field]: module[field] };
      if (!buildDrafts(candidate)) {
        const minimumMm = findMinimumMm(buildable, field);
        return new UserError(`furniture.errors.tooSmall.${field}`, { minimumMm });
      }
      buildable = candidate;
    }
  }
  return new UserError('furniture.errors.optionsDoNotFit');
}
