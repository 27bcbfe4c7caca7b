import { listDrawnParts } from '../furniture/drawnParts';
import { getPartBox, PLANE_AXES } from '../furniture/partGeometry';
import { getOverlapLength, getRange, isOverlapping } from '../geometry/boxes';
import { isBoard } from '../materials/surfaces';
import { convertToItemBox, getItemBox, getObstacleBox } from '../placement/moduleBox';
import { isPoint } from '../rooms/obstacleTypes';

// A board further from the wall than this leaves space for a plug or a valve behind it.
const MAX_WALL_DISTANCE_MM = 100;

function listModuleCutOuts(module, obstacle, roomBox) {
  const box = convertToItemBox(module, roomBox);
  const plane = (obstacle.rotationDeg - module.rotationDeg) % 180 === 0 ? 'front' : 'side';
  const { width, height } = PLANE_AXES[plane];
  // Slats are cut through together with their panel.
  const isCut = (part) =>
    part.plane === plane && isBoard(part) && !part.groupKey && part.role !== 'slat';

  return listDrawnParts(module)
    .filter((part) => isCut(part) && isOverlapping(getPartBox(part), box))
    .map((part) => {
      const partBox = getPartBox(part);
      const getOffsetMm = (axis) =>
        Math.max(0, getRange(box, axis).min - getRange(partBox, axis).min);
      return {
        obstacle,
        module,
        part,
        leftMm: getOffsetMm(width),
        bottomMm: getOffsetMm(height),
        widthMm: getOverlapLength(box, partBox, width),
        heightMm: getOverlapLength(box, partBox, height),
      };
    });
}

/**
 * Returns the holes that the sockets and the water, drain and gas points of design need:
 * [{ obstacle, module, part, leftMm, bottomMm, widthMm, heightMm }], measured from the part's edges.
 */
export function listCutOuts({ modules, obstacles }) {
  return obstacles.filter(isPoint).flatMap((obstacle) => {
    const roomBox = getObstacleBox({ ...obstacle, depthMm: MAX_WALL_DISTANCE_MM });
    return modules
      .filter((module) => isOverlapping(getItemBox(module), roomBox))
      .flatMap((module) => listModuleCutOuts(module, obstacle, roomBox));
  });
}
