import minBy from 'lodash/minBy';
import { isGlazing } from '../materials/surfaces';
import { divideLength } from './builders/drafts';
import { PLANE_AXES } from './partGeometry';

// These carry no load across a joint, so they can be split anywhere.
const FREELY_SPLIT_ROLES = ['back', 'cover', 'filler', 'plinth', 'batten', 'slat'];
const END_EDGES = { width: ['left', 'right'], height: ['bottom', 'top'] };

/** Returns the { columnCount, rowCount } with the fewest pieces of part that each fit a sheet. */
function getSmallestGrid(part, { maxPieceLengthMm, maxPieceWidthMm }) {
  const getGrid = (maxWidthMm, maxHeightMm) => ({
    columnCount: Math.ceil(part.widthMm / maxWidthMm),
    rowCount: Math.ceil(part.heightMm / maxHeightMm),
  });
  const gridsByGrainAxis = {
    height: getGrid(maxPieceWidthMm, maxPieceLengthMm),
    width: getGrid(maxPieceLengthMm, maxPieceWidthMm),
  };
  if (part.grainLocked) return gridsByGrainAxis[part.grainAxis];
  return minBy(Object.values(gridsByGrainAxis), (grid) => grid.columnCount * grid.rowCount);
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
  if (columnCount * rowCount === 1) return [part];
  return cutPart(part, 'width', divideLength(part.widthMm, columnCount)).flatMap((column) =>
    cutPart(column, 'height', divideLength(part.heightMm, rowCount)),
  );
}

function splitAtJoints(part, { jointsMm, isSplitAtEveryJoint }, options) {
  const endMm = part.xMm + part.widthMm;
  const lengthsMm = [];
  let startMm = part.xMm;
  jointsMm.forEach((jointMm, index) => {
    const widthMm = (jointsMm[index + 1] ?? endMm) - startMm;
    if (isSplitAtEveryJoint || getSmallestGrid({ ...part, widthMm }, options).columnCount > 1) {
      lengthsMm.push(jointMm - startMm);
      startMm = jointMm;
    }
  });
  return cutPart(part, 'width', [...lengthsMm, endMm - startMm]);
}

/**
 * Returns [part], or its pieces if it exceeds the module's sheet size. A part that cannot take a
 * joint, or whose size the joiner typed, stays whole, and the cut list flags it.
 */
export function splitPart(module, part, draft) {
  if (isGlazing(part)) return [part];
  const isFreelySplit = FREELY_SPLIT_ROLES.includes(part.role);
  const override = module.partOverrides[part.key];
  if ((!isFreelySplit && !draft.jointsMm) || override?.widthMm || override?.heightMm) return [part];

  const options = module.constructionOptions;
  const columns = draft.jointsMm ? splitAtJoints(part, draft, options) : [part];
  const pieces = isFreelySplit
    ? columns.flatMap((column) => splitEvenly(column, options))
    : columns;
  if (pieces.length === 1) return [part];
  return pieces.map((piece, index) => ({ ...piece, key: `${part.key}.piece${index + 1}` }));
}
