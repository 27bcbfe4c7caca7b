import { isFramed } from '../materials/surfaces';

// A door has two hinges, and one more for each of these lengths that its hinged edge exceeds.
const HINGE_LIMITS_MM = [900, 1600, 2000, 2400];
const MAX_HEIGHT_WITHOUT_STRAIGHTENER_MM = 2000;
const MIN_WIDTH_FOR_TWO_STRAIGHTENERS_MM = 700;
const MAX_ROD_ON_TWO_SUPPORTS_MM = 1000;
const MAX_BRACKET_PITCH_MM = 400;

function createHingeItem({ hingeCount }, edgeLengthMm) {
  const usualCount = 2 + HINGE_LIMITS_MM.filter((limitMm) => edgeLengthMm > limitMm).length;
  return { type: 'hinge', qty: hingeCount ?? usualCount };
}

/** An aluminium frame does not warp. */
function listStraighteners(part, qty) {
  return isFramed(part) ? [] : [{ type: 'straightener', qty }];
}

function listDoorItems(part) {
  const { motion, widthMm, heightMm } = part;
  if (motion.type === 'slide') {
    return listStraighteners(part, widthMm >= MIN_WIDTH_FOR_TWO_STRAIGHTENERS_MM ? 2 : 1);
  }
  if (motion.edge === 'top' || motion.edge === 'bottom') {
    return [createHingeItem(part, widthMm), { type: 'flapStay', qty: 2 }];
  }
  return [
    createHingeItem(part, heightMm),
    ...(heightMm > MAX_HEIGHT_WITHOUT_STRAIGHTENER_MM ? listStraighteners(part, 1) : []),
  ];
}

/** A part that was edited from metal to a board is cut from a sheet, so it is no longer bought. */
function listBoughtItems(part, item) {
  return part.finish === 'metal' ? [{ ...item, qty: 1 }] : [];
}

const ITEM_LISTERS_BY_TYPE = {
  door: listDoorItems,
  flapDoor: listDoorItems,
  slidingDoor: listDoorItems,
  floatingShelf: ({ widthMm }) => [
    { type: 'shelfBracket', qty: Math.max(2, Math.ceil(widthMm / MAX_BRACKET_PITCH_MM)) },
  ],
  foot: (part) => listBoughtItems(part, { type: 'foot' }),
  dishShelf: (part) => listBoughtItems(part, { type: 'dishRack' }),
  hanger: (part) => [
    ...listBoughtItems(part, { type: 'rod', lengthMm: part.widthMm }),
    { type: 'rodSupport', qty: part.widthMm > MAX_ROD_ON_TWO_SUPPORTS_MM ? 3 : 2 },
  ],
};

/** Returns part with the hardware that depends on its final, possibly edited, size and finish. */
export function addSizedHardware(part) {
  const items = ITEM_LISTERS_BY_TYPE[part.type]?.(part);
  return items ? { ...part, hardwareItems: [...items, ...part.hardwareItems] } : part;
}
