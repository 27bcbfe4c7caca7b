import { rebuildModule } from '../../lib/furniture/buildModuleParts';
import { changeOptions } from '../../lib/furniture/changeOptions';
import { getPreset } from '../../lib/furniture/traits';
import { createInterior } from '../../lib/furniture/zones/zoneTree';
import { addFittedModule } from '../../lib/placement/addModule';
import { insertItem } from '../../lib/placement/designItems';
import { fillGap } from '../../lib/placement/fillGap';
import { positionItem } from '../../lib/placement/moveItem';
import { buildPresetModule } from '../../lib/placement/presetModules';
import { replaceItem } from '../../lib/placement/replaceItem';
import { resizeItem, SIZE_FIELDS_BY_AXIS } from '../../lib/placement/resizeItem';
import { createObstacle } from '../../lib/rooms/obstacleTypes';

export function changeLastModule(design, options) {
  return replaceItem(design, changeOptions(design.modules.at(-1), options));
}

function setModuleSize(design, moduleId, size) {
  return Object.entries(SIZE_FIELDS_BY_AXIS)
    .filter(([, field]) => field in size)
    .reduce(
      (resized, [axis, field]) => resizeItem(resized, moduleId, { axis, sizeMm: size[field] }),
      design,
    );
}

/** Makes the edits that a joiner would make in the editor. side is relative to the last module. */
function addSampleModule(previousDesign, description, { id, settings }) {
  const { presetKey, wall, side, fillsGap, size = {}, options = {}, position = {} } = description;
  const module = rebuildModule(buildPresetModule(previousDesign, getPreset(presetKey), settings), {
    id,
    ...(description.rootZone && { interior: createInterior(description.rootZone) }),
  });
  const neighbourId = previousDesign.modules.at(-1)?.id;

  let design = addFittedModule(previousDesign, module, { wall, side, neighbourId });
  if (fillsGap) design = fillGap(design, id);
  design = setModuleSize(design, id, size);
  design = changeLastModule(design, options);
  if (description.editModule)
    design = replaceItem(design, description.editModule(design.modules.at(-1)));
  return positionItem(design, id, position);
}

/** Returns emptyDesign with obstacles, then what furnishRoom adds, and then modules. */
export function buildSampleDesign(emptyDesign, description, { createId, settings }) {
  const { obstacles = [], furnishRoom = (design) => design, modules = [] } = description;
  const measuredDesign = obstacles
    .map(({ type, ...fields }) => createObstacle(type, { id: createId(), ...fields }))
    .reduce(insertItem, emptyDesign);
  return modules.reduce(
    (design, module) => addSampleModule(design, module, { id: createId(), settings }),
    furnishRoom(measuredDesign, { createId, settings }),
  );
}
