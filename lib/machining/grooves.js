import { PLANE_AXES } from '../furniture/partGeometry';
import { getCenter, getOverlapLength, getRange, isOverlapping } from '../geometry/boxes';
import { isBoard } from '../materials/surfaces';

const PANEL_ROLES = ['back', 'drawerBottom'];
const FRAME_ROLES = ['side', 'divider', 'bottom', 'top', 'stretcher', 'shelf', 'drawerBox'];
// A groove is this much wider and deeper than the panel in it: 6.7 × 8 for 7 mm of a 6 mm back.
const WIDTH_CLEARANCE_MM = 0.7;
const DEPTH_CLEARANCE_MM = 1;

/** Returns the groove of board in which the edge of panel lies. */
function createGroove(board, panel, usualDepthMm) {
  const axes = PLANE_AXES[board.part.plane];
  const crossAxis = PLANE_AXES[panel.part.plane].thickness;
  const [minEdge, maxEdge] = crossAxis === axes.width ? ['left', 'right'] : ['bottom', 'top'];
  const boardRange = getRange(board.box, crossAxis);
  const panelRange = getRange(panel.box, crossAxis);
  const minDistanceMm = panelRange.min - boardRange.min;
  const maxDistanceMm = boardRange.max - panelRange.max;
  const insertMm = getOverlapLength(board.box, panel.box, axes.thickness);
  return {
    type: 'groove',
    face: getCenter(panel.box, axes.thickness) > getCenter(board.box, axes.thickness) ? 1 : -1,
    edge: minDistanceMm <= maxDistanceMm ? minEdge : maxEdge,
    distanceMm: Math.max(0, Math.min(minDistanceMm, maxDistanceMm)),
    widthMm: panel.part.thicknessMm + WIDTH_CLEARANCE_MM,
    depthMm: Math.min(
      Math.max(usualDepthMm, insertMm + DEPTH_CLEARANCE_MM),
      board.part.thicknessMm,
    ),
  };
}

/** Returns the rebate along the lower edge of a stretcher on edge, into which a back rises. */
function createRebate(board, panel) {
  return {
    type: 'groove',
    face: 1,
    edge: 'bottom',
    distanceMm: 0,
    widthMm: getOverlapLength(board.box, panel.box, 'y') + WIDTH_CLEARANCE_MM,
    depthMm: board.box.maxZ - Math.max(board.box.minZ, panel.box.minZ),
  };
}

function holdsPanel({ part, box }, panel) {
  return part.groupKey === panel.part.groupKey && isOverlapping(box, panel.box);
}

/** Returns a step for each board that a back or a drawer bottom reaches into. */
export function listGrooves({ constructionOptions: { grooveDepthMm } }, solids) {
  const boards = solids.filter(({ part }) => isBoard(part) && FRAME_ROLES.includes(part.role));
  return solids
    .filter(({ part }) => PANEL_ROLES.includes(part.role))
    .flatMap((panel) =>
      boards
        .filter((board) => holdsPanel(board, panel))
        .map((board) => ({
          part: board.part,
          operation:
            board.part.plane === panel.part.plane
              ? createRebate(board, panel)
              : createGroove(board, panel, grooveDepthMm),
        })),
    );
}
