import { OPPOSITE_EDGES } from '../partGeometry';
import { buildFront } from './buildFront';
import { divideFace } from './drafts';

export const MAX_DOOR_WIDTH_MM = 600;

/** Returns the chosen door count, or if there is none up to maxCount, the one that suits widthMm. */
export function getDoorCount(module, widthMm, maxCount = 2) {
  const { doorCount } = module.constructionOptions;
  if (doorCount !== null && doorCount <= maxCount) return doorCount;
  return widthMm > MAX_DOOR_WIDTH_MM ? 2 : 1;
}

/** Returns the hinge edges of the one or two doors that close a bay. */
export function listHingeEdges(doorCount, hingeSide) {
  return doorCount === 1 ? [hingeSide] : ['left', 'right'];
}

/**
 * Returns one door for each of hingeEdges, side by side across face. Without grooveEdge, a handle
 * groove is on the edge opposite the hinges.
 */
export function buildDoors(module, { keyPrefix = '', face, hingeEdges, grooveEdge }) {
  return divideFace(face, hingeEdges.length).map((doorFace, index) => {
    const key = `${keyPrefix}door${index + 1}`;
    const edge = hingeEdges[index];
    return buildFront(module, {
      key,
      role: 'door',
      groupKey: key,
      face: doorFace,
      motion: { type: 'hinge', edge },
      grooveEdge: grooveEdge ?? OPPOSITE_EDGES[edge],
    });
  });
}

/** Returns the one or two doors that the module's options put on face. */
export function buildSideHungDoors(
  module,
  { keyPrefix, face, grooveEdge, hingeSide = module.constructionOptions.hingeSide },
) {
  const hingeEdges = listHingeEdges(getDoorCount(module, face.maxX - face.minX), hingeSide);
  return buildDoors(module, { keyPrefix, face, hingeEdges, grooveEdge });
}
