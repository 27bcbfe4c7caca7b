// The drawing of the Inside editor: one module from the front, in mm, with x from its left side and
// y running down from the floor, as in every front view.
import clamp from 'lodash/clamp';
import intersection from 'lodash/intersection';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { buildHeightMarks, buildWidthChain } from '../drawing/dimensionChains';
import { listFrontShapes } from '../drawing/moduleShapes';
import { listApplianceFrontShapes } from '../drawing/obstacleShapes';
import { containsPoint, createShape } from '../drawing/shapes';
import { listAppliances } from '../furniture/appliances';
import { MIN_OPENING_MM } from '../furniture/builders/partSpecs';
import { listDrawnParts } from '../furniture/drawnParts';
import { editPart } from '../furniture/partEdits';
import { getPartBox } from '../furniture/partGeometry';
import {
  findBayRow,
  findDividerAt,
  findSiblingLevel,
  listLayouts,
} from '../furniture/zones/layOutZones';
import { limitDividerPosition, moveDivider } from '../furniture/zones/zoneEdits';
import { getCenter, mergeBoxes } from '../geometry/boxes';

const FILLS = {
  space: '#FFFFFF',
  board: '#A8AFB9',
  drawerFront: '#F1EADC',
  hanger: '#475569',
  clothes: '#E2E8F0',
  blindPanel: 'rgba(100, 116, 139, 0.25)',
};
const CLOTHES = { pitchMm: 130, widthMm: 44, maxHeightMm: 1200, dropRatio: 0.75 };
const SHELF_ROLES = ['shelf', 'shoeShelf', 'dishShelf', 'bottom'];
const SIDE_AXES = { left: 'x', right: 'x', top: 'y', bottom: 'y' };

export function projectBox(module, { minX, maxX, minY, maxY }) {
  return { minX, maxX, minY: -module.yMm - maxY, maxY: -module.yMm - minY };
}

/** Returns the parts that the contents of a zone are made of. */
export function listContentsParts({ parts }, { contents }) {
  return contents ? parts.filter(({ key }) => key.startsWith(`${contents.id}.`)) : [];
}

function listClothesBoxes(module, { zone, opening }) {
  if (zone.contents?.type !== 'hanger') return [];
  const dropMm = ((opening.maxY - opening.minY) / zone.contents.count) * CLOTHES.dropRatio;
  const count = Math.floor((opening.maxX - opening.minX) / CLOTHES.pitchMm);
  const startMm = getCenter(opening, 'x') - ((count - 1) * CLOTHES.pitchMm + CLOTHES.widthMm) / 2;
  return listContentsParts(module, zone).flatMap(({ yMm }) =>
    range(count).map((index) => {
      const minX = startMm + index * CLOTHES.pitchMm;
      const minY = yMm - Math.min(dropMm, CLOTHES.maxHeightMm);
      return { minX, maxX: minX + CLOTHES.widthMm, minY, maxY: yMm - CLOTHES.widthMm / 2 };
    }),
  );
}

function listInteriorShapes(module, layouts) {
  const createBoxShape = (box, fill) => createShape(projectBox(module, box), fill);
  const hidesInterior = ({ role, zMm }) =>
    role === 'back' || (zMm >= module.depthMm && role !== 'drawerFront');
  const parts = listDrawnParts(module).filter((part) => !hidesInterior(part));
  return [
    createBoxShape(layouts[0].opening, FILLS.space),
    ...layouts
      .flatMap((layout) => listClothesBoxes(module, layout))
      .map((box) => ({ ...createBoxShape(box, FILLS.clothes), stroke: 'none' })),
    ...sortBy(parts, (part) => getPartBox(part).maxZ).map((part) =>
      createBoxShape(getPartBox(part), FILLS[part.role] ?? FILLS.board),
    ),
    ...module.parts
      .filter(({ type }) => type === 'blindPanel')
      .map((part) => createBoxShape(getPartBox(part), FILLS.blindPanel)),
    ...listAppliances(module).flatMap((appliance) =>
      listApplianceFrontShapes(appliance, (box) => projectBox(module, box)),
    ),
  ];
}

/** Returns the SVG path of a V on each hinged door, with its point at the hinges. */
function buildSwingPath(module) {
  const doors = module.parts.filter(({ motion }) => motion?.type === 'hinge');
  const paths = doors.map((door) => {
    const { minX, maxX, minY, maxY } = projectBox(module, getPartBox(door));
    const [x, y] = [(minX + maxX) / 2, (minY + maxY) / 2];
    return {
      left: `M${maxX} ${minY}L${minX} ${y}L${maxX} ${maxY}`,
      right: `M${minX} ${minY}L${maxX} ${y}L${minX} ${maxY}`,
      top: `M${minX} ${maxY}L${x} ${minY}L${maxX} ${maxY}`,
      bottom: `M${minX} ${minY}L${x} ${maxY}L${maxX} ${minY}`,
    }[door.motion.edge];
  });
  return paths.join('');
}

/** Returns the horizontal boards that no front among layouts hides. */
function listVisibleShelves({ parts }, layouts) {
  const isHidden = ({ xMm, yMm }) =>
    layouts.some(
      ({ zone, opening }) => zone.front && containsPoint(opening, { x: xMm, y: yMm + 1 }),
    );
  return parts.filter((part) => SHELF_ROLES.includes(part.role) && !isHidden(part));
}

/** Returns { module, layouts, shelves, bounds, shapes, swingPath }, with or without the fronts. */
export function buildInsideView(module, { showsFronts }) {
  const layouts = listLayouts(module);
  return {
    module,
    layouts,
    shelves: listVisibleShelves(module, showsFronts ? layouts : []),
    bounds: projectBox(module, listDrawnParts(module).map(getPartBox).reduce(mergeBoxes)),
    shapes: showsFronts
      ? listFrontShapes({ ...module, xMm: 0, zMm: 0, rotationDeg: 0 })
      : listInteriorShapes(module, layouts),
    swingPath: showsFronts ? buildSwingPath(module) : '',
  };
}

/** Returns the layout of the undivided zone nearest to point. */
export function findLeafAt({ module, layouts }, { x, y }) {
  return minBy(
    layouts.filter(({ zone }) => !zone.split),
    ({ opening }) => {
      const { minX, maxX, minY, maxY } = projectBox(module, opening);
      return Math.hypot(x - clamp(x, minX, maxX), y - clamp(y, minY, maxY));
    },
  );
}

/** Returns the box of a divider as it is built, which a typed mounting height may have moved. */
export function getDividerBox({ parts }, { key, box }) {
  const part = parts.find((other) => other.key === key);
  return part ? getPartBox(part) : box;
}

/**
 * Returns the { widths, heights } marks for the selected layout: the openings of its row, and the
 * undersides of the shelves in its column.
 */
export function buildInsideMarks({ module, layouts, shelves, bounds }, selected, fontSizeMm) {
  const row = findSiblingLevel(selected, 'x')?.parent ?? findBayRow(layouts[0]);
  const openings = (row?.children ?? [layouts[0]]).map(({ opening }) => opening);
  const widths = buildWidthChain(
    openings.flatMap(({ minX, maxX }) => [minX, maxX]),
    {
      y: bounds.minY - fontSizeMm * 0.7,
      fontSizeMm,
      hasLabel: ({ minX }) => openings.some((opening) => opening.minX === minX),
    },
  );
  const { minX, maxX } = selected.opening;
  const column = shelves.filter(({ xMm, widthMm }) => xMm < maxX && xMm + widthMm > minX);
  const heights = buildHeightMarks(
    [0, module.heightMm, ...column.map(({ yMm }) => yMm)].map((yMm) => module.yMm + yMm),
    { x: bounds.maxX + fontSizeMm * 0.2, fontSizeMm },
  );
  return { widths, heights };
}

function createHandle(module, { axis, box, across, ...target }) {
  const rect = projectBox(module, box);
  const zoneRect = projectBox(module, across);
  const [xRect, yRect] = axis === 'x' ? [rect, zoneRect] : [zoneRect, rect];
  const point = { x: getCenter(xRect, 'x'), y: getCenter(yRect, 'y') };
  return { ...target, axis, rect, point, positionMm: axis === 'x' ? box.minX : box.minY };
}

/**
 * Returns what can be dragged when a layout is selected: the dividers around it and its loose
 * shelves. Each is { axis, rect, point, positionMm } with a dividerId, or a partKey and its limitsMm.
 */
export function listInsideHandles({ module, shelves: visibleShelves }, selected) {
  const { zone, opening: across } = selected;
  const dividers = Object.entries(SIDE_AXES).flatMap(([side, axis]) => {
    const divider = findDividerAt(selected, side);
    return divider
      ? [{ axis, side, box: getDividerBox(module, divider), dividerId: divider.id }]
      : [];
  });
  const parts = zone.contents?.type === 'shelves' ? listContentsParts(module, zone) : [];
  const shelves = sortBy(intersection(parts, visibleShelves), 'yMm').map((part, index, sorted) => {
    const floorMm = index > 0 ? getPartBox(sorted[index - 1]).maxY : across.minY;
    const ceilingMm = sorted[index + 1]?.yMm ?? across.maxY;
    const limitsMm = [floorMm + MIN_OPENING_MM, ceilingMm - MIN_OPENING_MM - part.thicknessMm];
    return { axis: 'y', box: getPartBox(part), partKey: part.key, limitsMm };
  });
  return [...dividers, ...shelves].map((target) => createHandle(module, { ...target, across }));
}

/** Returns handle with its limitsMm, which for a divider take a search, so it runs once a drag. */
export function addDragLimits({ module }, handle) {
  const endsMm = [0, handle.axis === 'x' ? module.widthMm : module.heightMm];
  const findLimitMm = (endMm) => limitDividerPosition(module, handle.dividerId, endMm);
  return { ...handle, limitsMm: handle.limitsMm ?? endsMm.map(findLimitMm) };
}

/**
 * Returns { positionMm, isSnapped, rect } for handle after a finger's travel. It snaps to the boards
 * of the other bays, and stops where its zones would be too small.
 */
export function getDragStep({ module }, handle, travel, snapDistanceMm) {
  const { axis, limitsMm, rect } = handle;
  const targetMm = Math.round(handle.positionMm + (axis === 'x' ? travel.x : -travel.y));
  const snapPositionsMm = module.parts
    .filter(({ role, type }) => (axis === 'x' ? type === 'divider' : SHELF_ROLES.includes(role)))
    .map((part) => part[`${axis}Mm`])
    .filter((mm) => mm !== handle.positionMm && Math.abs(mm - targetMm) <= snapDistanceMm);
  const snappedMm = minBy(snapPositionsMm, (mm) => Math.abs(mm - targetMm));
  const positionMm = clamp(snappedMm ?? targetMm, ...limitsMm);
  const shiftMm = positionMm - handle.positionMm;
  const movedRect =
    axis === 'x'
      ? { ...rect, minX: rect.minX + shiftMm, maxX: rect.maxX + shiftMm }
      : { ...rect, minY: rect.minY - shiftMm, maxY: rect.maxY - shiftMm };
  return { positionMm, isSnapped: positionMm === snappedMm, rect: movedRect };
}

/** Returns module with the divider or shelf of handle at positionMm. */
export function applyDrag(module, { dividerId, partKey }, positionMm) {
  return partKey
    ? editPart(module, partKey, { yMm: positionMm })
    : moveDivider(module, dividerId, positionMm);
}
