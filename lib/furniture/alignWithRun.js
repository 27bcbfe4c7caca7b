import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import { rebuildModule } from './buildModuleParts';
import { buildDrafts } from './kinds';
import { findPreset } from './presets';
import { LENGTH_RANGES } from './schemas';

const RUN_GROUPS = ['lower', 'upper'];

function clampOption(name, lengthMm) {
  return clamp(lengthMm, LENGTH_RANGES[name].minMm, LENGTH_RANGES[name].maxMm);
}

/** The tallest module is the typical one: a shorter one makes room for a cooker hood or a seat. */
function findTypicalModule(modules, group) {
  const runModules = modules.filter((module) => findPreset(module)?.group === group);
  return maxBy(runModules.reverse(), 'heightMm');
}

function getRunChanges(module, { heightMm, depthMm, yMm, constructionOptions }) {
  const { support, supportHeightMm } = constructionOptions;
  const runYMm = support === 'none' ? yMm : supportHeightMm;
  // A tower keeps its depth and the level of its top.
  const size =
    module.kind === 'tower'
      ? { heightMm: module.heightMm + module.yMm - runYMm }
      : { heightMm, depthMm };
  return {
    ...size,
    yMm: runYMm,
    constructionOptions: {
      ...module.constructionOptions,
      support,
      supportHeightMm,
      adjoiningDepthMm: clampOption('adjoiningDepthMm', depthMm),
      drawerSectionHeightMm: clampOption('drawerSectionHeightMm', heightMm),
    },
  };
}

/**
 * Returns a new kitchen module with the height, depth, level and feet or plinth of its run among
 * modules. Returns module itself if there is no such run or it cannot be built at that size. A tower
 * follows the run under the worktop.
 */
export function alignWithRun(module, modules) {
  const group = module.kind === 'tower' ? 'lower' : findPreset(module).group;
  const typicalModule = RUN_GROUPS.includes(group) && findTypicalModule(modules, group);
  if (!typicalModule) return module;
  const changes = getRunChanges(module, typicalModule);
  return buildDrafts({ ...module, ...changes }) ? rebuildModule(module, changes) : module;
}
