// Draws a picture plan with three. A pass is two shadow maps, one frame and one addition.
import memoize from 'lodash/memoize';
import times from 'lodash/times';
import { listCorners } from '../../../lib/geometry/points';
import { getPassLights } from '../../../lib/presentation/lighting';
import {
  getMirrorViewProjection,
  getPassViewProjection,
} from '../../../lib/presentation/picturePlan';
import { getCameraPosition } from '../../../lib/scene/camera';
import { INDICES_PER_QUAD } from '../../../lib/scene/vertexArrays';
import { UserError } from '../../../utils/UserError';
import { createScreenPass, createUniforms, setUniforms } from './offscreenRenderer';
import {
  ADD_SHADER,
  LIGHT_SHADERS,
  OUTPUT_SHADER,
  PATTERN_SHADERS,
  SHADOW_SHADERS,
} from './pictureShaders';

const PATTERN_PASS_COUNT = 4;
const MAX_SHADOW_MAP_SIZE = 1024;
const NO_PLANE = [0, 0, 0, 0];

/** Returns createMesh(batch, material). Batches of the same vertex arrays share their GL buffers. */
function createMeshFactory(three) {
  const getAttribute = memoize((array, itemSize) => new three.BufferAttribute(array, itemSize));
  return (
    { vertexArrays: { indices, attributes }, start = 0, end = Infinity, matrix },
    material,
  ) => {
    const geometry = new three.BufferGeometry().setIndex(getAttribute(indices, 1));
    for (const [name, { array, itemSize }] of Object.entries(attributes)) {
      geometry.setAttribute(name, getAttribute(array, itemSize));
    }
    geometry.setDrawRange(start * INDICES_PER_QUAD, (end - start) * INDICES_PER_QUAD);
    const mesh = new three.Mesh(geometry, material);
    if (matrix) mesh.matrixWorld.fromArray(matrix);
    mesh.frustumCulled = false;
    return mesh;
  };
}

/** Returns the scenes of the shadow maps, and the { direct, mirrored } ones of light and patterns. */
function buildScenes(three, { batches, roomVertexArrays }, uniforms) {
  const createMesh = createMeshFactory(three);
  const createMaterial = (shaders, { isEnclosure = false, ...options } = {}) =>
    new three.ShaderMaterial({
      ...shaders,
      uniforms: { ...uniforms, isEnclosure: { value: isEnclosure } },
      ...options,
    });
  const createScene = (meshes) =>
    Object.assign(new three.Scene().add(...meshes), { matrixWorldAutoUpdate: false });

  // The enclosure is drawn last, so that it is not shaded where the furniture covers it.
  function buildViewScenes(viewBatches, getMaterial, enclosureMaterial) {
    const buildScene = (sceneBatches) =>
      createScene([
        ...sceneBatches.map((batch) => createMesh(batch, getMaterial(batch))),
        createMesh({ vertexArrays: roomVertexArrays }, enclosureMaterial),
      ]);
    return {
      direct: buildScene(viewBatches.filter(({ isHidden }) => !isHidden)),
      mirrored: buildScene(viewBatches),
    };
  }

  const shadowMaterial = createMaterial(SHADOW_SHADERS, {
    side: three.BackSide,
    colorWrite: false,
  });
  const patternMaterial = createMaterial(PATTERN_SHADERS);
  const opaqueMaterial = createMaterial(LIGHT_SHADERS);
  const glassMaterial = createMaterial(LIGHT_SHADERS, { transparent: true, depthWrite: false });
  return {
    shadow: createScene(
      batches
        .filter(({ castsShadow, isHidden }) => castsShadow && !isHidden)
        .map((batch) => createMesh(batch, shadowMaterial)),
    ),
    pattern: buildViewScenes(
      batches.filter(({ isGlass }) => !isGlass),
      () => patternMaterial,
      createMaterial(PATTERN_SHADERS, { isEnclosure: true }),
    ),
    light: buildViewScenes(
      batches,
      ({ isGlass }) => (isGlass ? glassMaterial : opaqueMaterial),
      createMaterial(LIGHT_SHADERS, { isEnclosure: true }),
    ),
  };
}

function getLightUniforms({ sky, spot }) {
  return {
    skyColor: sky.color,
    skyDirection: sky.direction,
    skyMatrix: sky.matrix,
    spotColor: spot.color,
    spotPosition: spot.position,
    spotCone: spot.cone,
    spotAttenuation: spot.attenuation,
    spotMatrix: spot.matrix,
  };
}

function createShadowTarget(three) {
  const depthTexture = new three.DepthTexture(1, 1);
  depthTexture.compareFunction = three.LessEqualCompare;
  return new three.WebGLRenderTarget(1, 1, { depthTexture, format: three.RedFormat });
}

/**
 * Returns { startImage, drawPass, drawOutput } for plan. After startImage({ width, height,
 * passCount }), each drawPass adds a pass, and drawOutput leaves their average in the bound framebuffer.
 */
export function createAccumulator({ three, renderer, context }, plan) {
  const [skyTarget, spotTarget] = times(2, () => createShadowTarget(three));
  const createTarget = (options) =>
    new three.WebGLRenderTarget(1, 1, { type: three.HalfFloatType, ...options });
  const [frameTarget, mirrorTarget] = times(2, () => createTarget());
  const [lightSum, patternSum] = times(2, () => createTarget({ depthBuffer: false }));
  const outputTarget = createTarget({ type: three.UnsignedByteType, depthBuffer: false });

  const enclosureCorners = listCorners(plan.enclosureBox);
  const uniforms = createUniforms({
    skyShadows: skyTarget.depthTexture,
    spotShadows: spotTarget.depthTexture,
    ...getLightUniforms(getPassLights(plan.lighting, 0, 1)),
    eyePoint: getCameraPosition(plan.camera),
    enclosureMin: enclosureCorners[0],
    enclosureMax: enclosureCorners.at(-1),
    frameSize: null,
    passIndex: 0,

    reflection: null,
    mirrorPlane: NO_PLANE,
  });
  const scenes = buildScenes(three, plan, uniforms);
  const camera = new three.Camera();
  const addFrame = createScreenPass(
    { three, renderer },
    { fragmentShader: ADD_SHADER, blending: three.AdditiveBlending },
  );
  const drawAverage = createScreenPass({ three, renderer }, { fragmentShader: OUTPUT_SHADER });
  let image;
  let passIndex;

  function clearTarget(target, color) {
    renderer.setRenderTarget(target);
    renderer.setClearColor(color);
    renderer.clear();
  }

  // GL ignores draws to a target that the driver or the memory cannot provide, which gives a black picture.
  function allocateTarget(target, width, height) {
    target.setSize(width, height);
    clearTarget(target, 'black');
    if (context.checkFramebufferStatus(context.FRAMEBUFFER) !== context.FRAMEBUFFER_COMPLETE) {
      throw new UserError('presentation.errors.unsupported');
    }
  }

  function drawScene(scene, viewProjection, target) {
    camera.projectionMatrix.fromArray(viewProjection);
    clearTarget(target, 'white');
    renderer.render(scene, camera);
  }

  function addView({ direct, mirrored }, sumTarget, weight) {
    const { mirrorPlane } = plan;
    const viewProjection = getPassViewProjection(plan, image, passIndex);
    if (mirrorPlane) {
      setUniforms(uniforms, { reflection: null, mirrorPlane: NO_PLANE });
      drawScene(mirrored, getMirrorViewProjection(viewProjection, mirrorPlane), mirrorTarget);
      setUniforms(uniforms, { reflection: mirrorTarget.texture, mirrorPlane });
    }
    drawScene(direct, viewProjection, frameTarget);
    addFrame(sumTarget, { source: frameTarget.texture, weight });
  }

  return {
    startImage({ width, height, passCount }) {
      image = { width, height, passCount };
      passIndex = 0;
      const shadowMapSize = Math.min(width, MAX_SHADOW_MAP_SIZE);
      for (const target of [skyTarget, spotTarget])
        allocateTarget(target, shadowMapSize, shadowMapSize);
      for (const target of [frameTarget, lightSum, patternSum, outputTarget])
        allocateTarget(target, width, height);
      if (plan.mirrorPlane) allocateTarget(mirrorTarget, width, height);
      setUniforms(uniforms, { frameSize: [width, height] });
    },

    drawPass() {
      const lights = getPassLights(plan.lighting, passIndex, image.passCount);
      drawScene(scenes.shadow, lights.sky.matrix, skyTarget);
      drawScene(scenes.shadow, lights.spot.matrix, spotTarget);
      setUniforms(uniforms, { ...getLightUniforms(lights), passIndex });
      addView(scenes.light, lightSum, 1 / image.passCount);
      if (passIndex < PATTERN_PASS_COUNT)
        addView(scenes.pattern, patternSum, 1 / PATTERN_PASS_COUNT);
      passIndex += 1;
    },

    /** Call it after at least PATTERN_PASS_COUNT passes. */
    drawOutput() {
      drawAverage(outputTarget, {
        lightSum: lightSum.texture,
        patternSum: patternSum.texture,
        gain: image.passCount / passIndex,
      });
    },
  };
}
