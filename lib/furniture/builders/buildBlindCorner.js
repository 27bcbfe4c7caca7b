import { EDGES } from '../partGeometry';
import { MIN_OPENING_MM } from './buildCarcass';
import { buildSideHungDoors } from './buildDoors';
import { subtractDoorGap } from './buildFront';
import { buildShelves, getShelfCount, SHELF_SETBACK_MM } from './buildShelves';
import {
  centerSpan,
  getFrontThicknessMm,
  getThicknessMm,
  getWholeFace,
  requireSpace,
  STRIP_WIDTH_MM,
} from './drafts';

// Lets the door open past the handles of the adjoining run.
const CORNER_CLEARANCE_MM = 50;

/** A corner's shelf also rests on a pin in the upright, which shortens its span. */
function addUprightPin(shelf) {
  const hardwareItems = shelf.hardwareItems?.map((pins) => ({ ...pins, qty: pins.qty + 1 }));
  return { ...shelf, hardwareItems };
}

/** Returns the fixed panel, the upright behind its edge, the doors and the shelves of a corner. */
export function buildBlindCorner(module, { opening, grooveEdge, shelfStyle }) {
  const { widthMm, depthMm } = module;
  const { blindSide, adjoiningDepthMm, frontThicknessMm } = module.constructionOptions;
  const panelWidthMm = adjoiningDepthMm + frontThicknessMm + CORNER_CLEARANCE_MM;
  const jointXMm = blindSide === 'left' ? panelWidthMm : widthMm - panelWidthMm;
  const leftSpan = { minX: 0, maxX: jointXMm };
  const rightSpan = { minX: jointXMm, maxX: widthMm };
  const [panelSpan, doorSpan] =
    blindSide === 'left' ? [leftSpan, rightSpan] : [rightSpan, leftSpan];
  const face = getWholeFace(module);

  const panelBox = {
    ...subtractDoorGap(module, face),
    ...panelSpan,
    minZ: depthMm,
    maxZ: depthMm + getFrontThicknessMm(module, 'blindPanel'),
  };
  const uprightBox = {
    ...opening,
    ...centerSpan({ minX: jointXMm, maxX: jointXMm }, STRIP_WIDTH_MM),
    minZ: depthMm - getThicknessMm(module, 'upright'),
  };
  requireSpace(uprightBox.minX - opening.minX, MIN_OPENING_MM);
  requireSpace(opening.maxX - uprightBox.maxX, MIN_OPENING_MM);
  requireSpace(uprightBox.minZ - opening.minZ, MIN_OPENING_MM);

  return [
    {
      key: 'upright',
      role: 'divider',
      plane: 'front',
      box: uprightBox,
      bandedEdges: ['left', 'right'],
    },
    ...buildShelves(module, {
      opening: { ...opening, maxZ: Math.min(depthMm, uprightBox.minZ + SHELF_SETBACK_MM) },
      count: getShelfCount(module),
      style: shelfStyle,
    }).map(addUprightPin),
    {
      key: 'blindPanel',
      role: 'filler',
      plane: 'front',
      material: 'front',
      box: panelBox,
      bandedEdges: EDGES,
    },
    ...buildSideHungDoors(module, {
      face: { ...face, ...doorSpan },
      hingeSide: blindSide,
      grooveEdge,
    }),
  ];
}
