import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import { buildCutSequence, getAreaMm2 } from './cutSequence';
import { orientPart } from './partOrientation';

/**
 * Returns the sheets of cutPlan in sawing order, each with its material. A material's stocked offcuts
 * come first. number counts its other sheets from 1.
 */
export function listSheets(cutPlan) {
  return cutPlan.materials.flatMap((material) => [
    ...material.offcutSheets.map((sheet) => ({ ...sheet, material })),
    ...material.sheets.map((sheet, index) => ({ ...sheet, material, number: index + 1 })),
  ]);
}

function getPlacedLengthAxis(part, placement) {
  if (part.widthMm === part.heightMm) return part.grainAxis;
  return placement.lengthMm === part.widthMm ? 'width' : 'height';
}

function buildPlacedPart(placement) {
  const { row } = placement;
  const blank = { ...row.part, ...row.cutSize };
  const lengthAxis = getPlacedLengthAxis(blank, placement);
  return { row, xMm: placement.xMm, yMm: placement.yMm, ...orientPart(blank, lengthAxis) };
}

function getPieceKey({ xMm, yMm, lengthMm, widthMm }) {
  return `${xMm} ${yMm} ${lengthMm} ${widthMm}`;
}

/**
 * Returns the geometry of an entry of listSheets, which the screen and the PDF both draw:
 * { lengthMm, widthMm, usedPercent, parts, cuts, offcuts }. A part is a piece with its table row and
 * its bandEdges as placed. Each cut lists the finishedParts that it releases. A placement without a
 * row is no part, but keeps its cuts, so that their numbers never change.
 */
export function buildSheetDiagram({ lengthMm, widthMm, kerfMm, placements }) {
  const sheet = { lengthMm, widthMm };
  const parts = placements.filter(({ row }) => row).map(buildPlacedPart);
  const partsByPieceKey = new Map(parts.map((part) => [getPieceKey(part), part]));
  const listFinishedParts = ({ fencePiece, outerPiece }) =>
    [fencePiece, outerPiece].flatMap((piece) => partsByPieceKey.get(getPieceKey(piece)) ?? []);
  const { cuts, offcuts } = buildCutSequence(placements, { sheet, kerfMm });
  return {
    ...sheet,
    usedPercent: Math.round((100 * sumBy(parts, getAreaMm2)) / getAreaMm2(sheet)),
    parts,
    cuts: cuts.map((cut) => ({ ...cut, finishedParts: listFinishedParts(cut) })),
    offcuts,
  };
}

function getDistanceMm({ xMm, yMm, lengthMm, widthMm }, { x, y }) {
  return Math.hypot(
    Math.max(xMm - x, 0, x - xMm - lengthMm),
    Math.max(yMm - y, 0, y - yMm - widthMm),
  );
}

/** Returns the part of diagram nearest to point { x, y }, or null if none is within toleranceMm. */
export function findPartAt(diagram, point, toleranceMm) {
  const nearestPart = minBy(diagram.parts, (part) => getDistanceMm(part, point));
  return nearestPart && getDistanceMm(nearestPart, point) <= toleranceMm ? nearestPart : null;
}

/** Returns the table rows of parts, in order, each with the qty that parts holds. */
export function listPlacedRows(parts) {
  const qtyByRow = new Map();
  parts.forEach(({ row }) => qtyByRow.set(row, (qtyByRow.get(row) ?? 0) + 1));
  return [...qtyByRow]
    .map(([row, qty]) => ({ ...row, qty }))
    .sort((first, second) => first.number - second.number);
}
