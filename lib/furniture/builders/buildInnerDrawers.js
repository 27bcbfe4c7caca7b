import range from 'lodash/range';
import { buildDrawers } from './buildDrawers';
import { buildFixedShelf, SHELF_SETBACK_MM } from './buildShelves';
import { getThicknessMm } from './drafts';

const DRAWER_PITCH_MM = 180;
const SPACER_MM = 50;
const MIN_SPACER_STRIP_MM = 20;

/**
 * Returns { drafts, widthMm } for a spacer on one side of opening: an upright that carries the
 * slides, and a strip that closes the gap behind it. It reaches at least to the open door at doorXMm.
 */
function buildSpacer(module, { keyPrefix, opening, side, doorXMm }) {
  if (doorXMm === undefined) return { drafts: [], widthMm: 0 };
  const key = `${keyPrefix}${side}Spacer`;
  const stripKey = `${key}Strip`;
  const thicknessMm = getThicknessMm(module, key);
  const doorOverlapMm = side === 'left' ? doorXMm - opening.minX : opening.maxX - doorXMm;
  const widthMm = Math.max(SPACER_MM, doorOverlapMm, thicknessMm + MIN_SPACER_STRIP_MM);
  const getBox = (startMm, endMm) =>
    side === 'left'
      ? { ...opening, minX: opening.minX + startMm, maxX: opening.minX + endMm }
      : { ...opening, minX: opening.maxX - endMm, maxX: opening.maxX - startMm };

  const uprightBox = getBox(widthMm - thicknessMm, widthMm);
  const stripBox = {
    ...getBox(0, widthMm - thicknessMm),
    minZ: opening.maxZ - getThicknessMm(module, stripKey),
  };
  const drafts = [
    { key, role: 'divider', plane: 'side', box: uprightBox, bandedEdges: ['right'] },
    { key: stripKey, role: 'filler', plane: 'front', box: stripBox },
  ];
  return { drafts, widthMm };
}

/**
 * Returns { drafts, maxY } for count drawers on the floor of a wardrobe bay, under a fixed shelf.
 * openDoors is { left?, right? }: the x up to which an open door obstructs that side.
 */
export function buildInnerDrawers(module, { keyPrefix, opening, count, openDoors }) {
  if (count === 0) return { drafts: [], maxY: opening.minY };
  const stack = {
    ...opening,
    maxY: opening.minY + count * DRAWER_PITCH_MM,
    maxZ: opening.maxZ - SHELF_SETBACK_MM,
  };
  const [leftSpacer, rightSpacer] = ['left', 'right'].map((side) =>
    buildSpacer(module, { keyPrefix, opening: stack, side, doorXMm: openDoors[side] }),
  );
  const frontThicknessesMm = range(count).map((index) =>
    getThicknessMm(module, `${keyPrefix}drawer${index + 1}.front`),
  );
  const drawerOpening = {
    ...stack,
    minX: stack.minX + leftSpacer.widthMm,
    maxX: stack.maxX - rightSpacer.widthMm,
    maxZ: stack.maxZ - Math.max(...frontThicknessesMm),
  };
  const top = buildFixedShelf(module, {
    key: `${keyPrefix}drawerTop`,
    span: stack,
    minY: stack.maxY,
  });
  const drafts = [
    top,
    ...leftSpacer.drafts,
    ...rightSpacer.drafts,
    ...buildDrawers(module, {
      keyPrefix,
      opening: drawerOpening,
      face: drawerOpening,
      count,
      isInner: true,
    }),
  ];
  return { drafts, maxY: top.box.maxY };
}
