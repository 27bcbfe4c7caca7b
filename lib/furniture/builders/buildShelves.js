import range from 'lodash/range';
import sum from 'lodash/sum';
import { EDGES } from '../partGeometry';
import { MIN_OPENING_MM } from './buildCarcass';
import { divideLength, getThicknessMm, requireSpace } from './drafts';

export const SHELF_SETBACK_MM = 20;
const SHELF_PLAY_MM = 1;
const AUTOMATIC_SPACING_MM = 380;

const ON_PINS = { hardwareItems: [{ type: 'shelfPin', qty: 4 }], bandedEdges: ['top'] };
const SHELF_STYLES = {
  plain: { name: 'shelf', fields: { ...ON_PINS, role: 'shelf' } },
  shoe: { name: 'shoeShelf', maxDepthMm: 300, fields: { ...ON_PINS, role: 'shoeShelf' } },
  boardDishRack: {
    name: 'dishShelf',
    fields: { ...ON_PINS, role: 'dishShelf', bandedEdges: EDGES },
  },
  steelDishRack: {
    name: 'dishRack',
    thicknessMm: 20,
    fields: { role: 'dishShelf', material: 'metal' },
  },
};

/** Returns the chosen shelf count, or the one that suits the module's height. */
export function getShelfCount({ heightMm, constructionOptions }) {
  return (
    constructionOptions.shelfCount ?? Math.max(0, Math.round(heightMm / AUTOMATIC_SPACING_MM) - 1)
  );
}

/** Returns count loose shelves that fit opening, each with its underside at y = 0. */
export function createShelves(module, { keyPrefix = '', opening, count, style = 'plain' }) {
  const { name, thicknessMm, maxDepthMm = Infinity, fields } = SHELF_STYLES[style];
  return range(count).map((index) => {
    const key = `${keyPrefix}${name}${index + 1}`;
    const box = {
      minX: opening.minX,
      maxX: opening.maxX - SHELF_PLAY_MM,
      minY: 0,
      maxY: getThicknessMm(module, key, thicknessMm),
      minZ: opening.minZ,
      maxZ: Math.min(opening.maxZ - SHELF_SETBACK_MM, opening.minZ + maxDepthMm),
    };
    return { ...fields, key, plane: 'horizontal', box };
  });
}

/** Returns a shelf of createShelves with its underside at minY. */
export function placeShelf(shelf, minY) {
  return { ...shelf, box: { ...shelf.box, minY, maxY: minY + shelf.box.maxY } };
}

/** Returns the shelves of createShelves, numbered from the top, with equal gaps in the opening. */
export function buildShelves(module, layout) {
  const { opening, count } = layout;
  const shelves = createShelves(module, layout);
  const thicknessesMm = shelves.map(({ box }) => box.maxY);
  const gapsMm = divideLength(opening.maxY - opening.minY - sum(thicknessesMm), count + 1);
  requireSpace(gapsMm.at(-1), MIN_OPENING_MM);
  let minY = opening.maxY;
  return shelves.map((shelf, index) => {
    minY -= gapsMm[index] + thicknessesMm[index];
    return placeShelf(shelf, minY);
  });
}

/** Returns a shelf that is screwed in place and fills the width and depth of span. */
export function buildFixedShelf(module, { key, span, minY }) {
  const box = { ...span, minY, maxY: minY + getThicknessMm(module, key) };
  return { key, role: 'shelf', plane: 'horizontal', box, bandedEdges: ['top'] };
}
