// services/graphics.js on a browser's WebGL. expo-gl's web snapshot reads only a visible canvas.
// eslint-disable-next-line no-restricted-imports -- In a browser, import gives fiber's copy.
import * as three from 'three';
import { PICTURE_JPEG_QUALITY, PICTURE_QUALITY } from '../../constants/storage';

// Without a GPU, a full picture keeps every core busy for many seconds.
const LOW_QUALITY = { width: 216, height: 162, passCount: 4 };
const FENCE_POLL_INTERVAL_MS = 4;
const MODE_LABELS = {
  full: 'Pictures: full quality',
  low: 'Pictures: low quality',
  unavailable: 'Pictures: no GL context',
};

async function submitFrame(context) {
  const fence = context.fenceSync(context.SYNC_GPU_COMMANDS_COMPLETE, 0);
  context.flush();
  while (context.clientWaitSync(fence, 0, 0) === context.TIMEOUT_EXPIRED) {
    await new Promise((resolve) => setTimeout(resolve, FENCE_POLL_INTERVAL_MS));
  }
  context.deleteSync(fence);
}

async function saveJpeg(context, { width, height }) {
  await submitFrame(context);
  const pixels = new ImageData(width, height);
  context.readPixels(0, 0, width, height, context.RGBA, context.UNSIGNED_BYTE, pixels.data);
  const canvas = Object.assign(globalThis.document.createElement('canvas'), { width, height });
  const bitmap = await createImageBitmap(pixels, { imageOrientation: 'flipY' });
  canvas.getContext('2d', { willReadFrequently: true }).drawImage(bitmap, 0, 0);
  return canvas.toDataURL('image/jpeg', PICTURE_JPEG_QUALITY);
}

/** mode is a key of MODE_LABELS. onStateChange receives { mode } when the Dev menu changes it. */
export function createFakeGraphics({ mode: initialMode = 'full', onStateChange } = {}) {
  let mode = initialMode;
  return {
    three,
    submitFrame,
    saveJpeg,
    getPictureQuality: () => (mode === 'low' ? LOW_QUALITY : PICTURE_QUALITY),

    async createContext() {
      const context = mode !== 'unavailable' && new OffscreenCanvas(1, 1).getContext('webgl2');
      if (!context) throw new Error('The browser provides no WebGL 2 context');
      return context;
    },

    async destroyContext(context) {
      context.getExtension('WEBGL_lose_context')?.loseContext();
    },

    menuItems: Object.entries(MODE_LABELS).map(([nextMode, label]) => ({
      label,
      onPress() {
        mode = nextMode;
        onStateChange?.({ mode });
      },
    })),
  };
}
