// These are cut from bars. Every other hardware type has one price per unit, whatever its length.
const TYPES_PRICED_PER_METRE = ['rod', 'slidingTrack'];

export function isPricedPerMetre(hardwareType) {
  return TYPES_PRICED_PER_METRE.includes(hardwareType);
}
