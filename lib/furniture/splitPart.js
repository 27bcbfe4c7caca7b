import { isGlazing } from '../materials/surfaces';
import { divideLength, MIN_OPENING_MM } from './builders/partSpecs';
import { applyEdits } from './createPart';
import { PLANE_AXES } from './partGeometry';
import { getPieceKey } from './partKeys';

// These carry no load across a joint, so they can be split anywhere.
const FREELY_SPLIT_ROLES = ['back', 'cover', 'filler', 'plinth', 'batten', 'slat'];
const END_EDGES = { width: ['left', 'right'], height: ['bottom', 'top'] };

function countPieces({ columnCount, rowCount }) {
  return columnCount * rowCount;
}

/** Returns the { columnCount, rowCount } with the fewest pieces of part that each fit a sheet. */
function getSmallestGrid(part, { maxPieceLengthMm, maxPieceWidthMm }) {
  const getGrid = (maxWidthMm, maxHeightMm) => ({
    columnCount: Math.ceil(part.widthMm / maxWidthMm),
    rowCount: Math.ceil(part.heightMm / maxHeightMm),
  });
  const upright = getGrid(maxPieceWidthMm, maxPieceLengthMm);
  const rotated = getGrid(maxPieceLengthMm, maxPieceWidthMm);
  if (part.grainLocked) return part.grainAxis === 'height' ? upright : rotated;
  return countPieces(rotated) < countPieces(upright) ? rotated : upright;
}

/** Cuts the width or height of part into lengthsMm. The cut edges get no banding. */
function cutPart(part, dimension, lengthsMm) {
  const positionField = `${PLANE_AXES[part.plane][dimension]}Mm`;
  const [startEdge, endEdge] = END_EDGES[dimension];
  let endMm = part[positionField];
  return lengthsMm.map((lengthMm, index) => {
    endMm += lengthMm;
    const bandEdges = { ...part.bandEdges };
    if (index > 0) bandEdges[startEdge] = false;
    if (index < lengthsMm.length - 1) bandEdges[endEdge] = false;
    return { ...part, [`${dimension}Mm`]: lengthMm, [positionField]: endMm - lengthMm, bandEdges };
  });
}

function splitEvenly(part, options) {
  const { columnCount, rowCount } = getSmallestGrid(part, options);
  return cutPart(part, 'width', divideLength(part.widthMm, columnCount)).flatMap((column) =>
    cutPart(column, 'height', divideLength(part.heightMm, rowCount)),
  );
}

/** Returns the bays that part crosses. Each but the last ends at a joint. */
function listCrossedBays({ xMm, widthMm }, bays = []) {
  const laterBays = bays.filter(({ maxX }) => maxX >= xMm + MIN_OPENING_MM);
  const lastIndex = laterBays.findIndex(({ maxX }) => maxX > xMm + widthMm - MIN_OPENING_MM);
  return laterBays.slice(0, lastIndex + 1);
}

/** Cuts part at each joint of bays where needsCut accepts the width that it would otherwise reach. */
function cutAtJoints(part, bays, needsCut) {
  const endMm = part.xMm + part.widthMm;
  const lengthsMm = [];
  let startMm = part.xMm;
  bays.slice(0, -1).forEach(({ maxX }, index) => {
    if (!needsCut(Math.min(bays[index + 1].maxX, endMm) - startMm)) return;
    lengthsMm.push(maxX - startMm);
    startMm = maxX;
  });
  return cutPart(part, 'width', [...lengthsMm, endMm - startMm]);
}

/** A part whose size the joiner typed stays whole, and the cut list flags it if it is too large. */
function isExemptFromSplit(module, part) {
  const override = module.partOverrides[part.key];
  return isGlazing(part) || Boolean(override?.isRemoved || override?.widthMm || override?.heightMm);
}

function splitToFitSheet(module, part, bays) {
  const options = module.constructionOptions;
  if (countPieces(getSmallestGrid(part, options)) === 1 || isExemptFromSplit(module, part))
    return [part];

  const isOversize = (widthMm) => getSmallestGrid({ ...part, widthMm }, options).columnCount > 1;
  const columns = bays ? cutAtJoints(part, listCrossedBays(part, bays), isOversize) : [part];
  const pieces = FREELY_SPLIT_ROLES.includes(part.role)
    ? columns.flatMap((column) => splitEvenly(column, options))
    : columns;
  if (pieces.length === 1) return [part];

  const [{ xMm, zMm }] = pieces;
  const rowCount = pieces.filter((piece) => piece.xMm === xMm && piece.zMm === zMm).length;
  return pieces.map((piece, index) =>
    applyEdits(module, {
      ...piece,
      key: getPieceKey(part.key, { index, pieceCount: pieces.length, rowCount }),
      label: `${part.label}.piece${index + 1}`,
    }),
  );
}

export function canBeSplit(part, { bays }) {
  return bays !== undefined || FREELY_SPLIT_ROLES.includes(part.role);
}

/** Returns [part], or its pieces: one for each bay if its spec says so, and none over a sheet. */
export function splitPart(module, part, { bays, isSplitPerBay }) {
  if (!isSplitPerBay || !bays || isExemptFromSplit(module, part)) {
    return splitToFitSheet(module, part, bays);
  }
  const crossedBays = listCrossedBays(part, bays);
  return cutAtJoints(part, crossedBays, () => true).flatMap((column, index) => {
    const bay = crossedBays[index];
    const label = bays.length > 1 ? `bay${bays.indexOf(bay) + 1}.${part.label}` : part.label;
    const section = applyEdits(module, { ...column, key: `${part.key}/${bay.id}`, label });
    return splitToFitSheet(module, section);
  });
}
