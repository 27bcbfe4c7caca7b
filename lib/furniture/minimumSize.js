import { MAX_LENGTH_MM } from '../../constants/limits';
import { UserError } from '../../utils/UserError';
import { canBuild } from './builders/buildBody';

export const SIZE_FIELDS = ['widthMm', 'heightMm', 'depthMm'];
const LARGEST_SIZE = { widthMm: MAX_LENGTH_MM, heightMm: MAX_LENGTH_MM, depthMm: MAX_LENGTH_MM };

/** Returns the whole length nearest to range.refusedMm, from range.acceptedMm, that isAccepted. */
export function bisectLimitMm(range, isAccepted) {
  let { acceptedMm, refusedMm } = range;
  while (Math.abs(refusedMm - acceptedMm) > 1) {
    const middleMm = Math.floor((acceptedMm + refusedMm) / 2);
    if (isAccepted(middleMm)) acceptedMm = middleMm;
    else refusedMm = middleMm;
  }
  return acceptedMm;
}

/**
 * Returns the smallest value of field at which module, which must be buildable, still builds. It
 * searches with the builders, so that no construction rule is stated twice.
 */
export function findMinimumMm(module, field) {
  const isAccepted = (sizeMm) => canBuild({ ...module, [field]: sizeMm });
  return bisectLimitMm({ acceptedMm: module[field], refusedMm: 0 }, isAccepted);
}

/** Returns the UserError that says what a SpaceError found no space for. */
export function createNoSpaceError({ subject }) {
  return new UserError(`furniture.errors.noSpaceFor.${subject}`);
}

/** Returns the UserError that names the minimum which module is under, if any size would do. */
export function createTooSmallError(module, spaceError) {
  // The sizes return from the largest to their own values one at a time, until one fails.
  let buildable = { ...module, ...LARGEST_SIZE };
  if (canBuild(buildable)) {
    for (const field of ['heightMm', 'depthMm', 'widthMm']) {
      const candidate = { ...buildable, [field]: module[field] };
      if (!canBuild(candidate)) {
        const minimumMm = findMinimumMm(buildable, field);
        return new UserError(`furniture.errors.tooSmall.${field}`, { minimumMm });
      }
      buildable = candidate;
    }
  }
  return createNoSpaceError(spaceError);
}
