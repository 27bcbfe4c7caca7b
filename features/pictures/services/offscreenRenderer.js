import mapValues from 'lodash/mapValues';
import noop from 'lodash/noop';
import { throwShaderError } from '../../../lib/scene/shaderChunks';
import { UserError } from '../../../utils/UserError';
import { SCREEN_VERTEX_SHADER } from './pictureShaders';

export function createUniforms(values) {
  return mapValues(values, (value) => ({ value }));
}

export function setUniforms(uniforms, values) {
  for (const [name, value] of Object.entries(values)) uniforms[name].value = value;
}

/** Returns drawPass(target, uniformValues), which runs a fragment shader over all of target. */
export function createScreenPass({ three, renderer }, materialOptions) {
  const material = new three.ShaderMaterial({
    vertexShader: SCREEN_VERTEX_SHADER,
    depthTest: false,
    ...materialOptions,
  });
  const mesh = new three.Mesh(new three.PlaneGeometry(2, 2), material);
  const camera = new three.Camera();
  return (target, uniformValues) => {
    Object.assign(material.uniforms, createUniforms(uniformValues));
    renderer.setRenderTarget(target);
    renderer.render(mesh, camera);
  };
}

/**
 * Resolves to task({ three, renderer, context }) on a new GL context that has no view. Destroying the
 * context afterwards deletes every GL object, so task disposes of none.
 */
export async function runOffscreen(graphics, task) {
  const { three } = graphics;
  const context = await graphics.createContext().catch((cause) => {
    throw new UserError('presentation.errors.unsupported', {}, { cause });
  });
  try {
    const canvas = { getContext: () => context, addEventListener: noop, width: 1, height: 1 };
    const renderer = new three.WebGLRenderer({ canvas });
    renderer.autoClear = false;
    renderer.sortObjects = false;
    renderer.debug.onShaderError = throwShaderError;
    return await task({ three, renderer, context });
  } finally {
    await graphics.destroyContext(context);
  }
}
