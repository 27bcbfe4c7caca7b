import range from 'lodash/range';
import { buildInnerDrawers } from './buildInnerDrawers';
import { buildShelves, createShelves, placeShelf } from './buildShelves';
import { centerSpan, getThicknessMm, requireSpace } from './drafts';

const SHOE_GAP_MM = 210;
const FOLDED_CLOTHES_GAP_MM = 280;
const UPPER_SHELF_GAP_MM = 400;
const MIN_HANGING_HEIGHT_MM = 600;
const ROD = { heightMm: 30, thicknessMm: 15, playMm: 5, topGapMm: 60 };

/** Returns { drafts, maxY } with shelves stacked above minY, the last one lowest. */
function stackShelves(shelves, minY, gapMm) {
  const drafts = [];
  let maxY = minY;
  for (const shelf of [...shelves].reverse()) {
    drafts.unshift(placeShelf(shelf, maxY + gapMm));
    maxY = drafts[0].box.maxY;
  }
  return { drafts, maxY };
}

function buildHangers(module, { keyPrefix, opening, count }) {
  const pitchMm = Math.floor((opening.maxY - opening.minY) / count);
  requireSpace(pitchMm, MIN_HANGING_HEIGHT_MM);
  const span = centerSpan(opening, opening.maxX - opening.minX - ROD.playMm);
  return range(count).map((index) => {
    const key = `${keyPrefix}hanger${index + 1}`;
    const thicknessMm = getThicknessMm(module, key, ROD.thicknessMm);
    const maxY = opening.maxY - index * pitchMm - ROD.topGapMm;
    const minZ = Math.floor((opening.minZ + opening.maxZ - thicknessMm) / 2);
    const box = { ...span, minY: maxY - ROD.heightMm, maxY, minZ, maxZ: minZ + thicknessMm };
    return { key, role: 'hanger', plane: 'front', material: 'metal', grainAxis: 'width', box };
  });
}

/** The first shelf goes above the hangers, and the others below the hanging clothes. */
function buildHangingSection(module, { keyPrefix, opening, hangerCount, shelfCount }) {
  const shelves = createShelves(module, { keyPrefix, opening, count: shelfCount });
  const upperShelves = shelves
    .slice(0, 1)
    .map((shelf) => placeShelf(shelf, opening.maxY - UPPER_SHELF_GAP_MM - shelf.box.maxY));
  const lowerShelves = stackShelves(shelves.slice(1), opening.minY, FOLDED_CLOTHES_GAP_MM);
  const hangers = buildHangers(module, {
    keyPrefix,
    opening: {
      ...opening,
      minY: lowerShelves.maxY,
      maxY: upperShelves[0]?.box.minY ?? opening.maxY,
    },
    count: hangerCount,
  });
  return [...upperShelves, ...hangers, ...lowerShelves.drafts];
}

/** Fills opening from the floor up: drawers, shoe shelves, then shelves and hangers. */
export function buildWardrobeBay(module, { keyPrefix, opening, bay, openDoors }) {
  const { hangerCount, shelfCount, drawerCount, shoeShelfCount } = bay;
  const drawers = buildInnerDrawers(module, { keyPrefix, opening, count: drawerCount, openDoors });
  const shoeShelves = stackShelves(
    createShelves(module, { keyPrefix, opening, count: shoeShelfCount, style: 'shoe' }),
    drawers.maxY,
    SHOE_GAP_MM,
  );
  const upperOpening = { ...opening, minY: shoeShelves.maxY };
  const upperDrafts =
    hangerCount > 0
      ? buildHangingSection(module, { keyPrefix, opening: upperOpening, hangerCount, shelfCount })
      : buildShelves(module, { keyPrefix, opening: upperOpening, count: shelfCount });
  return [...upperDrafts, ...shoeShelves.drafts, ...drawers.drafts];
}
