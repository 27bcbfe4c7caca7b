import mapValues from 'lodash/mapValues';
import { DRAWING_COLORS } from '../../constants/drawing';
import { GLAZING_COLORS } from '../../constants/materials';
import { FINISH_COLORS } from '../../constants/theme';
import { listAppliances } from '../furniture/appliances';
import { getHandleBox, isFrontPart, listDrawnParts } from '../furniture/drawnParts';
import { getPartBox } from '../furniture/partGeometry';
import { getModuleTraits } from '../furniture/traits';
import { isInPath } from '../geometry/boxes';
import { indexByColumn } from '../geometry/boxSets';
import { FRAME_WIDTH_MM, getSurfaceColor, isFramed, isGlazing } from '../materials/surfaces';
import { getCarcassBox, getItemBox } from '../placement/moduleBox';
import { getItemWall } from '../placement/walls';
import { listFittedAppliances } from '../rooms/worktops';
import { listApplianceFrontShapes, listAppliancePlanShapes } from './obstacleShapes';
import { createItemProjector, PLAN_PROJECTION, WALL_PROJECTIONS } from './projections';
import {
  containsRect,
  createFrameShape,
  createLineShape,
  createShape,
  expandRect,
  getRectCenter,
} from './shapes';

const MIN_RAISED_HEIGHT_MM = 500;
const INDEX_COLUMN_MM = 500;

/** Returns whether item hangs high enough for another to stand below it. */
export function isRaised(item) {
  return getItemBox(item).minY >= MIN_RAISED_HEIGHT_MM;
}

/** Returns [{ part, box }] for the parts that a front view draws, from back to front. */
export function listFrontViewLayers(module, { showsInteriors }) {
  const isOuterFront = (part) => isFrontPart(part) && part.zMm >= module.depthMm;
  return listDrawnParts(module)
    .filter((part) => !(showsInteriors && isOuterFront(part)))
    .map((part) => ({ part, box: getPartBox(part) }))
    .sort((a, b) => a.box.maxZ - b.box.maxZ);
}

/** Returns layers without those that one opaque part in front of them hides. */
function removeHiddenLayers(layers) {
  const opaqueLayers = layers
    .map(({ part, box }, index) => ({ part, box, index }))
    .filter(({ part }) => part.finish !== 'glass');
  const listNearLayers = indexByColumn(opaqueLayers, INDEX_COLUMN_MM);
  return layers.filter(
    ({ box }, index) =>
      !listNearLayers({ minX: box.minX, maxX: box.minX }).some(
        (other) => other.index > index && containsRect(other.box, box),
      ),
  );
}

/** Returns the two diagonal strokes that mark glass or mirror. */
function createGlintShape(rect) {
  const { x, y } = mapValues(getRectCenter(rect), Math.round);
  const unit = Math.round(Math.min(rect.maxX - rect.minX, rect.maxY - rect.minY) / 8);
  return createLineShape([
    { x1: x - 2 * unit, y1: y + unit, x2: x + unit, y2: y - 2 * unit },
    { x1: x - unit, y1: y + 2 * unit, x2: x + 2 * unit, y2: y - unit },
  ]);
}

/** Returns an aluminium frame around its pane. What is behind glass shows through it. */
function listFramedShapes(part, rect, color) {
  const shorterSideMm = Math.min(part.widthMm, part.heightMm);
  const paneRect = expandRect(rect, -Math.min(FRAME_WIDTH_MM, Math.floor(shorterSideMm / 2)));
  return [
    createFrameShape(rect, paneRect, FINISH_COLORS.metal),
    createShape(paneRect, part.finish === 'glass' ? DRAWING_COLORS.glassPane : color),
    createGlintShape(paneRect),
  ];
}

function listFaceShapes(module, part, rect) {
  const color = part.hasMirror ? GLAZING_COLORS.mirror : getSurfaceColor(part);
  if (isFramed(part)) return listFramedShapes(part, rect, color);
  const shape = createShape(rect, color);
  if (part.plane === 'front' && (part.hasMirror || isGlazing(part)))
    return [shape, createGlintShape(rect)];
  return part.role === 'back' ? [shape, createShape(rect, DRAWING_COLORS.interiorShade)] : [shape];
}

/**
 * Returns the shapes of module in the front view of its wall, in painting order. hasOwnFridge leaves
 * out the fridge that a housing otherwise shows.
 */
export function listFrontShapes(module, { showsInteriors = false, hasOwnFridge = false } = {}) {
  const projectBox = createItemProjector(WALL_PROJECTIONS[getItemWall(module)], module);

  function listPartShapes({ part, box }) {
    const handleBox = getHandleBox(module, part);
    const shapes = listFaceShapes(module, part, projectBox(box));
    return handleBox
      ? [...shapes, createShape(projectBox(handleBox), DRAWING_COLORS.handle)]
      : shapes;
  }

  const appliances = hasOwnFridge ? [] : listFittedAppliances(module);
  return removeHiddenLayers(listFrontViewLayers(module, { showsInteriors }))
    .flatMap(listPartShapes)
    .concat(appliances.flatMap((appliance) => listApplianceFrontShapes(appliance, projectBox)));
}

function getFootprintFill(module) {
  if (getModuleTraits(module).hasWorktop) return 'none';
  return isRaised(module) ? DRAWING_COLORS.raisedFootprint : DRAWING_COLORS.footprint;
}

/** Returns the shapes of module in the plan: its footprint and whatever lies around or on it. */
export function listPlanShapes(module) {
  const projectBox = createItemProjector(PLAN_PROJECTION, module);
  const carcassBox = getCarcassBox(module);
  const outerParts = listDrawnParts(module).filter(
    (part) => !isInPath(getPartBox(part), carcassBox, 'y'),
  );
  return [
    createShape(projectBox(carcassBox), getFootprintFill(module)),
    ...outerParts.map((part) => createShape(projectBox(getPartBox(part)), getSurfaceColor(part))),
    ...listAppliances(module)
      .filter(({ type }) => type === getModuleTraits(module).fixtureType)
      .flatMap((fixture) => listAppliancePlanShapes(fixture, projectBox)),
  ];
}
