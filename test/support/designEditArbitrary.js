import * as fc from 'fast-check';
import { rebuildModule } from '../../lib/furniture/buildModuleParts';
import { MODULE_PRESETS } from '../../lib/furniture/presets';
import { rotateVector } from '../../lib/geometry/boxes';
import { duplicateModule } from '../../lib/placement/addModule';
import { deleteItem, listItems } from '../../lib/placement/designItems';
import { fillGap } from '../../lib/placement/fillGap';
import { findJoint, removeJointCovers } from '../../lib/placement/joint';
import { createMoveDrag } from '../../lib/placement/moveDrag';
import { positionItem, rotateItem } from '../../lib/placement/moveItem';
import { changePart } from '../../lib/placement/partDrags';
import { replaceItem } from '../../lib/placement/replaceItem';
import { createResizeDrag } from '../../lib/placement/resizeDrag';
import { resizeItem } from '../../lib/placement/resizeItem';
import { WALLS } from '../../lib/placement/walls';
import { OBSTACLE_TYPES } from '../../lib/rooms/obstacleTypes';
import { UserError } from '../../utils/UserError';
import { addTestItem } from './buildDesigns';

function finishDrag(design, drag, offset) {
  const step = drag.getStep(offset, 60);
  return step ? drag.applyStep(step) : design;
}

function addPreset(design, { preset, ...placement }) {
  return addTestItem(design, { presetKey: preset.key, ...placement });
}

// Each edit takes the design, one of its items and the random values.
const EDITS = {
  addObstacle: (design, _, { type, wall }) => addTestItem(design, { type, wall }),
  add: (design, _, { preset, wall }) => addPreset(design, { preset, wall }),
  addBeside: (design, { id }, { preset, side }) =>
    addPreset(design, { preset, side, neighbourId: id }),
  duplicate: (design, { id }) =>
    duplicateModule(design, id, `m${design.modules.at(-1).number + 1}`),
  delete: (design, { id }) => deleteItem(design, id),
  rotate: (design, { id }) => rotateItem(design, id),
  fillGap: (design, { id }) => fillGap(design, id),
  resize: (design, { id }, { axis, sizeMm }) => resizeItem(design, id, { axis, sizeMm }),
  position: (design, { id }, { sizeMm }) => positionItem(design, id, { alongWallMm: sizeMm }),
  resizePart: (design, { id, parts }, { index, sizeMm }) =>
    changePart(
      design,
      { moduleId: id, partKey: parts[index % parts.length].key },
      { widthMm: sizeMm },
    ),
  addCovers: (design, module) =>
    replaceItem(design, rebuildModule(module, { leftCover: true, rightCover: true })),
  dragOnFloor: (design, { id }, { offset }) =>
    finishDrag(design, createMoveDrag(design, id), { ...offset, y: 0 }),
  dragOnWall: (design, { id, rotationDeg }, { offset }) =>
    finishDrag(
      design,
      createMoveDrag(design, id, { isOnWall: true }),
      rotateVector({ ...offset, z: 0 }, rotationDeg),
    ),
  dragHandle: (design, { id }, { axis, direction, offset }) =>
    finishDrag(design, createResizeDrag(design, id, { axis, direction }), offset),
  join(design, { id }) {
    const joint = findJoint(design, id);
    return joint ? removeJointCovers(design, joint) : design;
  },
};

const OBSTACLE_EDIT_NAMES = [
  'addBeside',
  'delete',
  'resize',
  'position',
  'dragOnFloor',
  'dragOnWall',
  'dragHandle',
];

const distanceArbitrary = fc.integer({ min: -3000, max: 3000 });

/** Generates the description of any edit that the editor can make, for applyEdit. */
export const designEditArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom('add', 'addBeside', 'addObstacle'),
    fc.constantFrom(...Object.keys(EDITS)),
  ),
  index: fc.nat(),
  preset: fc.constantFrom(...MODULE_PRESETS),
  type: fc.constantFrom(...Object.keys(OBSTACLE_TYPES)),
  wall: fc.constantFrom(...WALLS),
  side: fc.constantFrom('left', 'right', 'front', 'above', 'below'),
  axis: fc.constantFrom('x', 'y', 'z'),
  direction: fc.constantFrom(1, -1),
  sizeMm: fc.integer({ min: 1, max: 2500 }),
  offset: fc.record({ x: distanceArbitrary, y: distanceArbitrary, z: distanceArbitrary }),
});

/** Returns design after edit, or design itself if the edit is refused. */
export function applyEdit(design, edit) {
  const items = OBSTACLE_EDIT_NAMES.includes(edit.name) ? listItems(design) : design.modules;
  const item = items[edit.index % items.length];
  try {
    return EDITS[item ? edit.name : 'add'](design, item, edit);
  } catch (error) {
    if (error instanceof UserError) return design;
    throw error;
  }
}
