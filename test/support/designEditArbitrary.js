import * as fc from 'fast-check';
import { rebuildModule } from '../../lib/furniture/buildModuleParts';
import { MODULE_PRESETS } from '../../lib/furniture/presets';
import { rotateVector } from '../../lib/geometry/boxes';
import { duplicateModule } from '../../lib/placement/addModule';
import { deleteModule } from '../../lib/placement/designModules';
import { fillGap } from '../../lib/placement/fillGap';
import { findJoint, removeJointCovers } from '../../lib/placement/joint';
import { createMoveDrag } from '../../lib/placement/moveDrag';
import { positionModule, rotateModule } from '../../lib/placement/moveModule';
import { changePart } from '../../lib/placement/partDrags';
import { replaceModule } from '../../lib/placement/replaceModule';
import { createResizeDrag } from '../../lib/placement/resizeDrag';
import { resizeModule } from '../../lib/placement/resizeModule';
import { WALLS } from '../../lib/placement/walls';
import { UserError } from '../../utils/UserError';
import { addTestModule } from './buildDesigns';

function finishDrag(design, drag, offset) {
  const step = drag.getStep(offset, 60);
  return step ? drag.applyStep(step) : design;
}

function addPreset(design, { preset: { kind, variant }, ...placement }) {
  return addTestModule(design, { kind, constructionOptions: { variant }, ...placement });
}

// Each edit takes the design, one of its modules and the random values.
const EDITS = {
  add: (design, _, { preset, wall }) => addPreset(design, { preset, wall }),
  addBeside: (design, { id }, { preset, side }) =>
    addPreset(design, { preset, side, neighbourId: id }),
  duplicate: (design, { id }) =>
    duplicateModule(design, id, `m${design.modules.at(-1).number + 1}`),
  delete: (design, { id }) => deleteModule(design, id),
  rotate: (design, { id }) => rotateModule(design, id),
  fillGap: (design, { id }) => fillGap(design, id),
  resize: (design, { id }, { axis, sizeMm }) => resizeModule(design, id, { axis, sizeMm }),
  position: (design, { id }, { sizeMm }) => positionModule(design, id, { alongWallMm: sizeMm }),
  resizePart: (design, { id, parts }, { index, sizeMm }) =>
    changePart(
      design,
      { moduleId: id, partKey: parts[index % parts.length].key },
      { widthMm: sizeMm },
    ),
  addCovers: (design, module) =>
    replaceModule(design, rebuildModule(module, { leftCover: true, rightCover: true })),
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

const distanceArbitrary = fc.integer({ min: -3000, max: 3000 });

/** Generates the description of any edit that the editor can make, for applyEdit. */
export const designEditArbitrary = fc.record({
  name: fc.oneof(fc.constantFrom('add', 'addBeside'), fc.constantFrom(...Object.keys(EDITS))),
  index: fc.nat(),
  preset: fc.constantFrom(...MODULE_PRESETS),
  wall: fc.constantFrom(...WALLS),
  side: fc.constantFrom('left', 'right', 'front'),
  axis: fc.constantFrom('x', 'y', 'z'),
  direction: fc.constantFrom(1, -1),
  sizeMm: fc.integer({ min: 1, max: 2500 }),
  offset: fc.record({ x: distanceArbitrary, y: distanceArbitrary, z: distanceArbitrary }),
});

/** Returns design after edit, or design itself if the edit is refused. */
export function applyEdit(design, edit) {
  const module = design.modules[edit.index % design.modules.length];
  try {
    return EDITS[module ? edit.name : 'add'](design, module, edit);
  } catch (error) {
    if (error instanceof UserError) return design;
    throw error;
  }
}
