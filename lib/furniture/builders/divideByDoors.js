import sum from 'lodash/sum';
import { getDoorCount, listHingeEdges } from './buildDoors';
import { divideCarcassAt } from './divideCarcass';
import { divideFace, getWholeFace } from './drafts';

export const MAX_CABINET_DOOR_COUNT = 4;

/** Returns the hinge edges of each bay's doors. A third or fourth door needs a divider to hang on. */
export function listHingeEdgesByBay(module) {
  const { hingeSide } = module.constructionOptions;
  const doorCount = getDoorCount(module, module.widthMm, MAX_CABINET_DOOR_COUNT);
  const bayDoorCounts = doorCount > 2 ? [doorCount - 2, 2] : [doorCount];
  if (hingeSide === 'right') bayDoorCounts.reverse();
  return bayDoorCounts.map((count) => listHingeEdges(count, hingeSide));
}

/**
 * Divides carcass behind the gaps between doors of equal width. The result also has sections, one
 * { keyPrefix, opening, face, hingeEdges } for each bay.
 */
export function divideByDoors(module, carcass, hingeEdgesByBay) {
  const doorCounts = hingeEdgesByBay.map((hingeEdges) => hingeEdges.length);
  const doorFaces = divideFace(getWholeFace(module), sum(doorCounts));
  const faces = doorCounts.map((doorCount, index) => {
    const firstFace = doorFaces[sum(doorCounts.slice(0, index))];
    return { ...firstFace, maxX: firstFace.minX + doorCount * (firstFace.maxX - firstFace.minX) };
  });
  const divided = divideCarcassAt(
    module,
    carcass,
    faces.slice(1).map((face) => face.minX),
  );
  const sections = faces.map((face, index) => ({
    keyPrefix: faces.length > 1 ? `bay${index + 1}.` : '',
    opening: divided.bays[index],
    face,
    hingeEdges: hingeEdgesByBay[index],
  }));
  return { ...divided, sections };
}
