// Picking reads the design and the view state, not three's objects: on Android, expo-gl replaces
// the context, and fiber the whole scene, whenever another screen has covered the view.
import { mat4, vec3 } from 'gl-matrix';
import minBy from 'lodash/minBy';
import { intersectRay } from '../geometry/points';
import { getScreenRay } from './camera';
import { listDrawRanges } from './drawRanges';
import { getGroupPose } from './frontStates';
import { getPoseMatrix } from './motion';

/** Converts a ray from room coordinates to those of the closed group that has pose. */
function convertToGroupRay({ origin, direction }, pose) {
  const inverse = mat4.invert([], getPoseMatrix(pose));
  const [start, end] = [origin, vec3.add([], origin, direction)].map((point) =>
    vec3.transformMat4([], point, inverse),
  );
  return { origin: start, direction: vec3.subtract([], end, start) };
}

function listModuleHits(view, module, ray) {
  return listDrawRanges(module, { ...view, isClosed: false }).flatMap(({ groupKey, solids }) => {
    const groupRay = convertToGroupRay(ray, getGroupPose(view.frontStates, module, groupKey));
    return solids.map(({ part, box }) => ({ module, part, depthMm: intersectRay(groupRay, box) }));
  });
}

/**
 * Returns { module, part } for what is drawn of modules at screenPoint, or undefined. part is
 * undefined on a fixture. view is { camera, viewport, frontStates, areDoorsVisible,
 * areFixturesVisible }.
 */
export function pickPart(view, modules, screenPoint) {
  const ray = getScreenRay(view.camera, view.viewport, screenPoint);
  const hits = modules.flatMap((module) => listModuleHits(view, module, ray));
  return minBy(
    hits.filter(({ depthMm }) => depthMm < Infinity),
    'depthMm',
  );
}
