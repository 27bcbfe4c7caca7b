// A surface is { color, gloss, material, grainDirection }: how a quad looks, in the view and in the
// picture alike.

/** The number by which the shaders know each material. */
export const MATERIALS = {
  plain: 0,
  veneer: 1,
  planks: 2,
  tiles: 3,
  marble: 4,
  granite: 5,
  fabric: 6,
  foliage: 7,
  glass: 8,
  mirror: 9,
  emissive: 10,
};

/** Converts #RRGGBB to [red, green, blue], each from 0 to 1. */
export function parseColor(hexColor) {
  const value = parseInt(hexColor.slice(1), 16);
  return [(value >> 16) / 255, ((value >> 8) & 255) / 255, (value & 255) / 255];
}

/**
 * gloss is the share of the surroundings that the surface reflects, from 0 to 1. material is a key
 * of MATERIALS, and grainDirection is the unit vector along the grain of a wood.
 */
export function createSurface(
  hexColor,
  { gloss = 0, material = 'plain', grainDirection = null } = {},
) {
  return { color: parseColor(hexColor), gloss, material, grainDirection };
}
