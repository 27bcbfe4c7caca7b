import { EDGES } from '../furniture/partGeometry';

/**
 * Returns part as it lies with its lengthAxis ('width' or 'height') running left to right:
 * { lengthMm, widthMm, bandEdges }. The top and bottom edges of the result are lengthMm long.
 */
export function orientPart({ widthMm, heightMm, bandEdges }, lengthAxis) {
  if (lengthAxis === 'width') return { lengthMm: widthMm, widthMm: heightMm, bandEdges };
  // A clockwise quarter turn.
  const { top, right, bottom, left } = bandEdges;
  return {
    lengthMm: heightMm,
    widthMm,
    bandEdges: { top: left, right: top, bottom: right, left: bottom },
  };
}

/** Returns the names of the edges that bandEdges marks, clockwise from the top. */
export function listBandedEdges(bandEdges) {
  return EDGES.filter((edge) => bandEdges[edge]);
}

/** Counts the banded edges that are as long as the part's width, and as its height. */
export function countBandedEdges({ top, right, bottom, left }) {
  return {
    widthEdgeCount: Number(top) + Number(bottom),
    heightEdgeCount: Number(left) + Number(right),
  };
}

/** Returns a row of the part table as layoutSheets takes it: its cut size, length along the grain. */
export function getJobPart({ part, cutSize, qty }) {
  const { lengthMm, widthMm } = orientPart({ ...part, ...cutSize }, part.grainAxis);
  return { lengthMm, widthMm, qty, grainLocked: part.grainLocked };
}
