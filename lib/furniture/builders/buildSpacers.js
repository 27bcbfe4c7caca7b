// Spacers move the slides of a pull-out inwards, so that it passes the open doors in front of it.
import maxBy from 'lodash/maxBy';
import { getThicknessMm, SpaceError } from './partSpecs';

const SPACER_MM = 50;
const MIN_SPACER_STRIP_MM = 20;
// A pull-out is refused if no sliding door uncovers this much of its zone.
const MIN_UNCOVERED_RATIO = 0.5;

/** Returns the { left, right } x between which opening one sliding door uncovers most of opening. */
function findSlidingPassage(opening, { layout: { face }, specs: doors }) {
  const passages = doors.map(({ box, motion: { travelMm } }, index) =>
    travelMm > 0
      ? { left: doors[index - 1]?.box.maxX ?? face.minX, right: box.minX + travelMm }
      : { left: box.maxX + travelMm, right: face.maxX },
  );
  const getUncoveredMm = ({ left, right }) =>
    Math.min(right, opening.maxX) - Math.max(left, opening.minX);
  const passage = maxBy(passages, getUncoveredMm);
  if (getUncoveredMm(passage) <= (opening.maxX - opening.minX) * MIN_UNCOVERED_RATIO) {
    throw new SpaceError('drawersBehindSlidingDoors');
  }
  return passage;
}

/** Returns { left?, right? }: the x of each open door that hangs beside opening. */
function findHingedPassage(opening, { layout, specs: doors }) {
  const passage = {};
  for (const { box, motion } of doors) {
    const thicknessMm = box.maxZ - box.minZ;
    if (motion.edge === 'left' && opening.minX === layout.opening.minX) {
      passage.left = box.minX + thicknessMm;
    }
    if (motion.edge === 'right' && opening.maxX === layout.opening.maxX) {
      passage.right = box.maxX - thicknessMm;
    }
  }
  return passage;
}

function findPassage(opening, cover) {
  if (!cover) return {};
  const { type } = cover.layout.zone.front;
  if (type === 'doors') return findHingedPassage(opening, cover);
  if (type === 'sliding') return findSlidingPassage(opening, cover);
  throw new SpaceError('drawersBehindPanel');
}

/** Returns an upright that carries the slides and reaches at least to doorXMm, and its strip. */
function buildSpacer(module, { contents, createLabel }, { opening, side, doorXMm }) {
  const key = `${contents.id}.${side}Spacer`;
  const stripKey = `${key}Strip`;
  const thicknessMm = getThicknessMm(module, key);
  const doorOverlapMm = side === 'left' ? doorXMm - opening.minX : opening.maxX - doorXMm;
  const widthMm = Math.max(SPACER_MM, doorOverlapMm, thicknessMm + MIN_SPACER_STRIP_MM);
  const getBox = (startMm, endMm) =>
    side === 'left'
      ? { ...opening, minX: opening.minX + startMm, maxX: opening.minX + endMm }
      : { ...opening, minX: opening.maxX - endMm, maxX: opening.maxX - startMm };

  const upright = {
    key,
    label: createLabel(`${side}Spacer`),
    type: 'spacer',
    plane: 'side',
    box: getBox(widthMm - thicknessMm, widthMm),
    bandedEdges: ['right'],
  };
  const strip = {
    key: stripKey,
    label: createLabel(`${side}SpacerStrip`),
    type: 'spacerStrip',
    plane: 'front',
    box: {
      ...getBox(0, widthMm - thicknessMm),
      minZ: opening.maxZ - getThicknessMm(module, stripKey),
    },
  };
  return [upright, strip];
}

/** Returns { specs, opening }: the spacers that compartment needs, and what they leave of opening. */
export function buildSpacers(module, compartment, opening) {
  const passage = findPassage(opening, compartment.cover);
  const [left, right] = ['left', 'right'].map((side) =>
    side in passage
      ? buildSpacer(module, compartment, { opening, side, doorXMm: passage[side] })
      : [],
  );
  return {
    specs: [...left, ...right],
    opening: {
      ...opening,
      minX: left[0]?.box.maxX ?? opening.minX,
      maxX: right[0]?.box.minX ?? opening.maxX,
    },
  };
}
