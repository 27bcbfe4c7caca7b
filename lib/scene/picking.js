// Picking reads the design and the view state, not three's objects: on Android, expo-gl replaces
// the context, and fiber the whole scene, whenever another screen has covered the view.
import { mat4, vec3 } from 'gl-matrix';
import minBy from 'lodash/minBy';
import { intersectRay } from '../geometry/points';
import { getScreenRay } from './camera';
import { listDrawRanges } from './drawRanges';
import { getGroupPose } from './frontStates';
import { getPoseMatrix } from './motion';
import { isObjectVisible } from './sceneModel';

/** Converts a ray from room coordinates to those of the closed group that has pose. */
function convertToGroupRay({ origin, direction }, pose) {
  const inverse = mat4.invert([], getPoseMatrix(pose));
  const [start, end] = [origin, vec3.add([], origin, direction)].map((point) =>
    vec3.transformMat4([], point, inverse),
  );
  return { origin: start, direction: vec3.subtract([], end, start) };
}

function listModuleHits(module, view, ray) {
  return listDrawRanges(module, { ...view, isClosed: false }).flatMap(({ groupKey, targets }) => {
    const groupRay = convertToGroupRay(ray, getGroupPose(view.frontStates, module, groupKey));
    return targets.map(({ part, box }) => ({ module, part, depthMm: intersectRay(groupRay, box) }));
  });
}

/**
 * Returns { module, part } or { obstacle } for what model shows at screenPoint, or undefined. part
 * is undefined on a worktop or appliance. view is { camera, viewport, frontStates, hiddenIds,
 * areDoorsVisible, areFixturesVisible }.
 */
export function pickTarget({ design, objects, filledHousingIds }, view, screenPoint) {
  const ray = getScreenRay(view.camera, view.viewport, screenPoint);
  const moduleHits = design.modules
    .filter(({ id }) => !view.hiddenIds.includes(id))
    .flatMap((module) => {
      const areFixturesVisible = view.areFixturesVisible && !filledHousingIds.includes(module.id);
      return listModuleHits(module, { ...view, areFixturesVisible }, ray);
    });
  const objectHits = objects
    .filter((object) => isObjectVisible(object, view))
    .flatMap(({ targets }) => targets)
    .map(({ box, ...target }) => ({ ...target, depthMm: intersectRay(ray, box) }));
  const hits = [...moduleHits, ...objectHits].filter(({ depthMm }) => depthMm < Infinity);
  return minBy(hits, 'depthMm');
}
