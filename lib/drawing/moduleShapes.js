import sortBy from 'lodash/sortBy';
import { DRAWING_COLORS } from '../../constants/drawing';
import { listAppliances } from '../furniture/appliances';
import { getHandleBox, isFrontPart, listDrawnParts } from '../furniture/drawnParts';
import { getPartColor } from '../furniture/partColor';
import { getPartBox } from '../furniture/partGeometry';
import { isInPath } from '../geometry/boxes';
import { convertToRoomBox, getCarcassBox, getModuleBox } from '../placement/moduleBox';
import { getModuleWall } from '../placement/walls';
import { listApplianceFrontShapes, listAppliancePlanShapes } from './applianceShapes';
import { PLAN_PROJECTION, WALL_PROJECTIONS } from './projections';
import { containsRect, createShape } from './shapes';

const MIN_RAISED_HEIGHT_MM = 500;

/** Returns whether module hangs high enough for another to stand below it. */
export function isRaised(module) {
  return getModuleBox(module).minY >= MIN_RAISED_HEIGHT_MM;
}

/** Returns the parts that a front view draws, from back to front. */
export function listFrontViewParts(module, { showsInteriors }) {
  const isOuterFront = (part) => isFrontPart(part) && part.zMm >= module.depthMm;
  const parts = listDrawnParts(module).filter((part) => !(showsInteriors && isOuterFront(part)));
  return sortBy(parts, (part) => getPartBox(part).maxZ);
}

/** Returns the shapes of module in the front view of its wall, in painting order. */
export function listFrontShapes(module, { showsInteriors = false } = {}) {
  const { projectBox } = WALL_PROJECTIONS[getModuleWall(module)];
  const projectModuleBox = (box) => projectBox(convertToRoomBox(module, box));
  const layers = listFrontViewParts(module, { showsInteriors }).map((part) => ({
    part,
    rect: projectModuleBox(getPartBox(part)),
  }));
  const isHidden = ({ rect }, index) =>
    layers.some((other, otherIndex) => otherIndex > index && containsRect(other.rect, rect));

  function listPartShapes({ part, rect }) {
    const handleBox = getHandleBox(module, part);
    return [
      createShape(rect, getPartColor(module, part)),
      part.role === 'back' && createShape(rect, DRAWING_COLORS.interiorShade),
      handleBox && createShape(projectModuleBox(handleBox), DRAWING_COLORS.handle),
    ].filter(Boolean);
  }

  return [
    ...layers.filter((layer, index) => !isHidden(layer, index)).flatMap(listPartShapes),
    ...listAppliances(module).flatMap(({ type, box }) =>
      listApplianceFrontShapes(type, projectModuleBox(box)),
    ),
  ];
}

/** Returns the shapes of module in the plan: its footprint and whatever lies around it. */
export function listPlanShapes(module) {
  const projectModuleBox = (box) => PLAN_PROJECTION.projectBox(convertToRoomBox(module, box));
  const carcassBox = getCarcassBox(module);
  const outerParts = listDrawnParts(module).filter(
    (part) => !isInPath(getPartBox(part), carcassBox, 'y'),
  );
  return [
    createShape(
      projectModuleBox(carcassBox),
      isRaised(module) ? DRAWING_COLORS.raisedFootprint : DRAWING_COLORS.footprint,
    ),
    ...outerParts.map((part) =>
      createShape(projectModuleBox(getPartBox(part)), getPartColor(module, part)),
    ),
    ...listAppliances(module).flatMap(({ type, box }) =>
      listAppliancePlanShapes(type, projectModuleBox(box)),
    ),
  ];
}
