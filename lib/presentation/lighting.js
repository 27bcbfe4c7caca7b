// Each pass has a directional light and a spot light, both with shadows. Over the passes the first
// averages to the sky, and the second to a window and a row of downlights. Colours are linear.
import { mat4, vec3 } from 'gl-matrix';
import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { mergeBoxes, rotateVector } from '../geometry/boxes';
import { getCenterPoint, getDiagonal, UNIT_VECTORS } from '../geometry/points';
import { getItemBox } from '../placement/moduleBox';
import { getWallBox } from '../placement/walls';
import { isSolid } from '../rooms/obstacleTypes';
import { getCameraPosition } from '../scene/camera';
import { listMainRuns } from '../scene/framing';
import { convertToRoomPoint } from '../scene/motion';
import { getDefaultCamera } from './defaultCamera';

const GOLDEN_ANGLE_RAD = 2.39996;
const SKY_COLOR = [1, 1, 1];
const FLOOR_BOUNCE_COLOR = [0.8, 0.77, 0.74];
const WINDOW_COLOR = [1, 0.99, 0.97];
const DOWNLIGHT_COLOR = [0.6, 0.51, 0.42];

// With the bounce light of the shader, this much on an open front shows its decor's own colour.
const FRONT_IRRADIANCE = 0.85;
const MIN_SKY_IRRADIANCE = 0.4;
const WINDOW_INTENSITY = 0.5;
// A cone is the cosines of the angles at which a light starts to fade in, and is full. The light is
// divided by a polynomial of the distance in mm, whose coefficients are the attenuation.
const WINDOW_BEAM = { cone: [0.3, 0.8], attenuation: [1, 1 / 3000, 0] };
const DOWNLIGHT_BEAM = { cone: [0.7, 0.98], attenuation: [0.1, 0, 1e-6] };
// A real window aims between the furniture and the floor this far in front of it.
const WINDOW_REACH_MM = 3000;
// Without a real window, light comes from this far beside the camera, and this high.
const FALLBACK_WINDOW = { angleRad: 0.7, yMm: 2100, widthMm: 1300, heightMm: 1100 };

const DOWNLIGHT_PITCH_MM = 1000;
const DOWNLIGHT_SETBACK_MM = 400;
const MAX_DOWNLIGHTS_PER_RUN = 3;
// More downlights than this share the light of this many.
const MAX_FULL_DOWNLIGHT_COUNT = 4;

/** Returns element index, from 0 to 1, of the Halton sequence with a prime base. */
export function getHalton(index, base) {
  return index === 0 ? 0 : ((index % base) + getHalton(Math.floor(index / base), base)) / base;
}

/** Returns the room points on the ceiling of a row of downlights in front of each run. */
export function listDownlights(modules, roomBox) {
  return listMainRuns(modules).flatMap((run) => {
    const boxes = run.modules.map(getWallBox);
    const { minX, maxX } = boxes.reduce(mergeBoxes);
    const count = clamp(Math.round((maxX - minX) / DOWNLIGHT_PITCH_MM), 1, MAX_DOWNLIGHTS_PER_RUN);
    const z = maxBy(boxes, 'maxY').maxZ + DOWNLIGHT_SETBACK_MM;
    return times(count, (index) => {
      const x = minX + ((maxX - minX) * (index + 0.5)) / count;
      const point = rotateVector({ x, z }, run.rotationDeg);
      return [point.x, roomBox.maxY, point.z];
    });
  });
}

/** Returns the window's { center, target, across, heightMm }; across spans its width. */
function findWindow({ obstacles }, camera) {
  const opening = maxBy(
    obstacles.filter(({ type }) => type === 'window'),
    ({ widthMm, heightMm }) => widthMm * heightMm,
  );
  if (opening) {
    const { widthMm, heightMm, depthMm, rotationDeg } = opening;
    const getPoint = (...point) => convertToRoomPoint({ module: opening }, point);
    const { x, z } = rotateVector({ x: widthMm }, rotationDeg);
    const pointAhead = getPoint(widthMm / 2, 0, WINDOW_REACH_MM);
    return {
      center: getPoint(widthMm / 2, heightMm / 2, depthMm),
      target: vec3.lerp([], pointAhead, camera.target, 0.5),
      across: [x, 0, z],
      heightMm,
    };
  }
  const { angleRad, yMm, widthMm, heightMm } = FALLBACK_WINDOW;
  // It stands on the side of the camera that is nearer to facing a wall squarely.
  const azimuthRad =
    camera.azimuthRad + (Math.sin(4 * camera.azimuthRad) >= 0 ? -angleRad : angleRad);
  const [x, , z] = getCameraPosition({ ...camera, azimuthRad });
  const across = [widthMm * Math.cos(azimuthRad), 0, -widthMm * Math.sin(azimuthRad)];
  return { center: [x, yMm, z], target: camera.target, across, heightMm };
}

function getWindowAttenuation(center, point) {
  const distanceMm = vec3.distance(center, point);
  return vec3.dot(WINDOW_BEAM.attenuation, [1, distanceMm, distanceMm ** 2]);
}

/** Returns what a window of intensity 1 gives to the front of module if nothing shades it. */
function getWindowIrradiance({ center, target }, module) {
  const { widthMm, heightMm, depthMm, rotationDeg } = module;
  const point = convertToRoomPoint({ module }, [widthMm / 2, heightMm / 2, depthMm]);
  const toWindow = vec3.normalize([], vec3.subtract([], center, point));
  const normal = rotateVector({ z: 1 }, rotationDeg);
  const coneCosine = Math.cos(vec3.angle(toWindow, vec3.subtract([], center, target)));
  const [minCosine, fullCosine] = WINDOW_BEAM.cone;
  const coneFactor = clamp((coneCosine - minCosine) / (fullCosine - minCosine), 0, 1);
  const incidence = Math.max(vec3.dot(toWindow, [normal.x, 0, normal.z]), 0);
  return (incidence * coneFactor) / getWindowAttenuation(center, point);
}

/**
 * Returns the fixed set-up of the lights for visibleModules of model. The sky makes up for what the
 * window does not give to the fronts, so white stays white wherever the window is.
 */
export function planLighting(model, visibleModules) {
  const defaultCamera = getDefaultCamera(model);
  const windowSource = findWindow(model.design, defaultCamera);

  const windowIntensity =
    WINDOW_INTENSITY * getWindowAttenuation(windowSource.center, defaultCamera.target);
  const getArea = ({ widthMm, heightMm }) => widthMm * heightMm;
  const meanIrradiance =
    sumBy(visibleModules, (module) => getArea(module) * getWindowIrradiance(windowSource, module)) /
    sumBy(visibleModules, getArea);
  return {
    windowSource,
    windowIntensity,
    // Averaged over the sphere, a surface gets a quarter of a directional light.
    skyIntensity:
      4 * Math.max(FRONT_IRRADIANCE - windowIntensity * meanIrradiance, MIN_SKY_IRRADIANCE),
    downlights: listDownlights(model.design.modules, model.roomBox),
    shadowBox: [...visibleModules, ...model.design.obstacles.filter(isSolid)]
      .map(getItemBox)
      .reduce(mergeBoxes),
  };
}

// A Fibonacci spiral covers the sphere evenly. Its points are taken in Halton order, so that an
// unfinished picture is lit from all sides too. passCount must be a power of 2.
function getSkyLight({ skyIntensity, shadowBox }, passIndex, passCount) {
  const spiralIndex = getHalton(passIndex, 2) * passCount;
  const y = 1 - (2 * spiralIndex + 1) / passCount;
  const azimuthRad = spiralIndex * GOLDEN_ANGLE_RAD;
  const radius = Math.sqrt(1 - y * y);
  const direction = [radius * Math.sin(azimuthRad), y, radius * Math.cos(azimuthRad)];
  const center = getCenterPoint(shadowBox);
  const extentMm = vec3.length(getDiagonal(shadowBox)) / 2 + 800;
  const view = mat4.lookAt([], vec3.add([], center, direction), center, UNIT_VECTORS.y);
  const projection = mat4.ortho(
    [],
    -extentMm,
    extentMm,
    -extentMm,
    extentMm,
    -extentMm,
    3 * extentMm,
  );
  return {
    color: vec3.scale([], y > 0 ? SKY_COLOR : FLOOR_BOUNCE_COLOR, skyIntensity),
    direction,
    matrix: mat4.multiply([], projection, view),
  };
}

// The window and the downlights alternate, so each shines at twice its intensity.
function getSpotSource({ windowSource, windowIntensity, downlights }, passIndex) {
  const sampleIndex = Math.floor(passIndex / 2);
  const [u, v] = [2, 3].map((base) => getHalton(sampleIndex + 1, base) - 0.5);
  if (passIndex % 2 === 0) {
    const { center, across, heightMm, target } = windowSource;
    const position = vec3.add([], center, [u * across[0], v * heightMm, u * across[2]]);
    return {
      ...WINDOW_BEAM,
      color: vec3.scale([], WINDOW_COLOR, 2 * windowIntensity),
      position,
      target,
    };
  }
  const position = vec3.add([], downlights[sampleIndex % downlights.length], [
    u * 100,
    -20,
    v * 100,
  ]);
  const intensity = 2 * Math.min(downlights.length, MAX_FULL_DOWNLIGHT_COUNT);
  const target = vec3.subtract([], position, UNIT_VECTORS.y);
  return { ...DOWNLIGHT_BEAM, color: vec3.scale([], DOWNLIGHT_COLOR, intensity), position, target };
}

/** Returns the { sky, spot } lights of a pass. The matrix of each projects onto its shadow map. */
export function getPassLights(lighting, passIndex, passCount) {
  const { target, ...spot } = getSpotSource(lighting, passIndex);
  const view = mat4.lookAt([], spot.position, target, [0, 1, 0.1]);
  const projection = mat4.perspective([], 2 * Math.acos(spot.cone[0]), 1, 100, 30000);
  return {
    sky: getSkyLight(lighting, passIndex, passCount),
    spot: { ...spot, matrix: mat4.multiply([], projection, view) },
  };
}
