// services.graphics for Node. The real three runs on a GL context that accepts every call.
const three = require('three');

const STUB_QUALITY = { width: 48, height: 36, passCount: 4 };
const PARAMETERS = { VERSION: 'WebGL 2.0', SCISSOR_BOX: [0, 0, 1, 1], VIEWPORT: [0, 0, 1, 1] };

function createStubContext(methods) {
  const knownMethods = {
    checkFramebufferStatus: () => 'FRAMEBUFFER_COMPLETE',
    getExtension: () => ({}),
    getParameter: (name) => PARAMETERS[name] ?? 16,
    getProgramInfoLog: () => '',
    getProgramParameter: (_, name) => name === 'LINK_STATUS',
    getShaderInfoLog: () => '',
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    ...methods,
  };
  // A constant is its own name, and any other method returns a new GL object.
  const getMember = (name) => (name === name.toUpperCase() ? name : () => ({}));
  return new Proxy(knownMethods, {
    get: (target, name) => (name === 'then' ? undefined : (target[name] ??= getMember(name))),
  });
}

/** contextMethods replace those of each context. Each saved JPEG has different content. */
export function createStubGraphics(contextMethods) {
  const counts = { liveContextCount: 0, drawCallCount: 0, jpegCount: 0 };
  return {
    counts,
    three,
    getPictureQuality: () => STUB_QUALITY,
    submitFrame: () => Promise.resolve(),

    async createContext() {
      counts.liveContextCount += 1;
      return createStubContext({
        drawElements: () => (counts.drawCallCount += 1),
        ...contextMethods,
      });
    },

    async destroyContext() {
      counts.liveContextCount -= 1;
    },

    async saveJpeg() {
      counts.jpegCount += 1;
      return `data:image/jpeg;base64,${btoa(`picture ${counts.jpegCount}`)}`;
    },
  };
}
