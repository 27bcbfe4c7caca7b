// A hardware item is { type, arm?, lengthMm?, isSoftClose? }, as countHardware gives it.
import range from 'lodash/range';
import { HINGE_ARMS } from '../materials/hinges';
import { HARDWARE_TYPES } from '../records/part';

// These are cut from bars. Every other hardware type is priced by the unit.
const TYPES_PRICED_PER_METRE = ['rod', 'slidingTrack', 'doorFrame'];

const SIZES_BY_TYPE = {
  hinge: HINGE_ARMS.map((arm) => ({ arm })),
  slide: range(250, 700, 50).map((lengthMm) => ({ lengthMm })),
};

export function isPricedPerMetre(hardwareType) {
  return TYPES_PRICED_PER_METRE.includes(hardwareType);
}

/** Returns the key of item in settings.hardwarePrices, such as hinge or slide:450:softClose. */
export function getHardwarePriceKey({ type, arm, lengthMm, isSoftClose }) {
  return [type, arm, lengthMm, isSoftClose && 'softClose'].filter(Boolean).join(':');
}

/** Returns the arms or lengths of type that can have their own price, as standard items. */
export function listHardwareSizes(type) {
  return (SIZES_BY_TYPE[type] ?? []).map((size) => ({ type, ...size }));
}

/** Returns every item that can have a price. */
export function listPriceableHardware() {
  return HARDWARE_TYPES.flatMap((type) => {
    const sizes = listHardwareSizes(type);
    if (sizes.length === 0) return [{ type }];
    return [{ type }, ...sizes].flatMap((item) => [item, { ...item, isSoftClose: true }]);
  });
}

/** Returns the cents of item, or null. Soft-close changes a price more than a size does. */
export function getHardwarePrice(hardwarePrices, item) {
  const { type, isSoftClose } = item;
  const softCloseFallbacks = isSoftClose
    ? [
        { type, isSoftClose },
        { ...item, isSoftClose: false },
      ]
    : [];
  const prices = [item, ...softCloseFallbacks, { type }].map(
    (candidate) => hardwarePrices[getHardwarePriceKey(candidate)],
  );
  return prices.find(Number.isInteger) ?? null;
}
