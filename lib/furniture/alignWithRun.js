import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import { canBuild } from './builders/buildBody';
import { canHaveSupport } from './builders/buildSupport';
import { rebuildModule } from './buildModuleParts';
import { isDamaged } from './damage';
import { LENGTH_RANGES } from './schemas';
import { getModuleTraits } from './traits';
import { hasPullOut, mapZones } from './zones/zoneTree';

/** The tallest module is the typical one: a shorter one makes space for a cooker hood or a seat. */
function findTypicalModule(modules, runGroup) {
  const runModules = modules.filter(
    (module) => getModuleTraits(module).runGroup === runGroup && !isDamaged(module),
  );
  return maxBy(runModules.reverse(), 'heightMm');
}

/** A tower keeps its depth and the level of its top, and its drawers end level with the run. */
function getTowerChanges({ heightMm, yMm, interior }, run) {
  const alignDrawers = (zone) => (hasPullOut(zone) ? { ...zone, sizeMm: run.heightMm } : zone);
  return {
    heightMm: heightMm + yMm - run.yMm,
    interior: { ...interior, rootZone: mapZones(interior.rootZone, alignDrawers) },
  };
}

function getRunChanges(module, { heightMm, depthMm, yMm, constructionOptions }, isTower) {
  const { support, supportHeightMm } = constructionOptions;
  const { minMm, maxMm } = LENGTH_RANGES.adjoiningDepthMm;
  const runYMm = support === 'none' ? yMm : supportHeightMm;
  return {
    ...(isTower ? getTowerChanges(module, { heightMm, yMm: runYMm }) : { heightMm, depthMm }),
    yMm: runYMm,
    constructionOptions: {
      ...module.constructionOptions,
      support,
      supportHeightMm,
      adjoiningDepthMm: clamp(depthMm, minMm, maxMm),
    },
  };
}

/**
 * Returns a new kitchen module with the height, depth, level and feet or plinth of its run among
 * modules. Returns module itself if there is no such run or it cannot be built at that size. A tower
 * follows the run under the worktop.
 */
export function alignWithRun(module, modules) {
  const { runGroup } = getModuleTraits(module);
  const isTower = runGroup === 'tall';
  if (!runGroup || (isTower && !canHaveSupport(module.constructionOptions))) return module;
  const typicalModule = findTypicalModule(modules, isTower ? 'lower' : runGroup);
  if (!typicalModule) return module;
  const changes = getRunChanges(module, typicalModule, isTower);
  return canBuild({ ...module, ...changes }) ? rebuildModule(module, changes) : module;
}
