// A style is how a room is decorated for the client: { wall, floor, worktop, hasProps }.
import mapValues from 'lodash/mapValues';
import { getModuleTraits } from '../furniture/traits';
import { createSurface } from '../scene/surfaces';

/** The choices for each surface. Each is named by presentation.choices.<key>. */
export const STYLE_CHOICES = {
  wall: {
    greige: { color: '#D3CFC8' },
    white: { color: '#E7E6E3' },
    sand: { color: '#D8C8B1' },
    sage: { color: '#B0B9A8' },
    blue: { color: '#A5B4C0' },
    clay: { color: '#C29A86' },
    graphite: { color: '#75787D' },
  },
  floor: {
    greyTiles: { color: '#BDB8B0', material: 'tiles' },
    beigeTiles: { color: '#D7CDBD', material: 'tiles' },
    darkTiles: { color: '#6C6D70', material: 'tiles' },
    lightWood: { color: '#B9A48B', material: 'planks' },
    darkWood: { color: '#87694F', material: 'planks' },
  },
  worktop: {
    whiteMarble: { color: '#F0EFED', material: 'marble' },
    beigeMarble: { color: '#DDCFB8', material: 'marble' },
    greyGranite: { color: '#8F8E8C', material: 'granite' },
    blackGranite: { color: '#2F3032', material: 'granite', gloss: 0.5 },
  },
};

/** Returns the style of design. presentation is its stored record, or null if it has none. */
export function resolveStyle({ modules }, presentation) {
  const worktopModules = modules.filter((module) => getModuleTraits(module).hasWorktop);
  // White fronts would merge with a white stone.
  const isWhite = worktopModules.every(
    (module) => module.constructionOptions.frontFinish === 'white',
  );
  return {
    wall: presentation?.wall ?? 'greige',
    floor: presentation?.floor ?? (worktopModules.length > 0 ? 'greyTiles' : 'lightWood'),
    worktop: presentation?.worktop ?? (isWhite ? 'greyGranite' : 'whiteMarble'),
    hasProps: presentation?.hasProps ?? true,
  };
}

export function isBathroom({ modules }) {
  return modules.some((module) => getModuleTraits(module).fixtureType === 'basin');
}

/** Returns the { wall, floor, worktop } surfaces of design in style. A bathroom's walls are tiled. */
export function getStyleSurfaces(design, style) {
  const surfaces = mapValues(STYLE_CHOICES, (choices, field) => {
    const { color, ...options } = choices[style[field]];
    return createSurface(color, options);
  });
  return isBathroom(design)
    ? { ...surfaces, wall: { ...surfaces.wall, material: 'tiles' } }
    : surfaces;
}
