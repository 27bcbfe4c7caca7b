import sumBy from 'lodash/sumBy';
import { planPicture } from '../../../lib/presentation/picturePlan';
import {
  buildPresentationModel,
  listModulePropObjects,
} from '../../../lib/presentation/presentationModel';
import { resolveStyle } from '../../../lib/presentation/styles';
import { getModuleMesh } from '../../../lib/scene/moduleMeshes';
import { UserError } from '../../../utils/UserError';
import { createAccumulator } from './createAccumulator';
import { createScreenPass, runOffscreen } from './offscreenRenderer';
import { LOGO_SHADER } from './pictureShaders';

const FLOAT_TARGET_EXTENSIONS = ['EXT_color_buffer_half_float', 'EXT_color_buffer_float'];
// As fractions of the picture's width.
const LOGO = { maxWidth: 0.2, maxHeight: 0.1, padding: 0.012, margin: 0.02 };

/** Returns the images to draw in turn. With previews, a small one comes first, which shows sooner. */
function listImages({ width, height, passCount }, hasPreviews) {
  if (!hasPreviews) return [{ width, height, passCount, previewPassCounts: [] }];
  return [
    {
      width: width / 3,
      height: height / 3,
      passCount: Math.min(passCount, 16),
      previewPassCounts: [4, 16],
    },
    { width, height, passCount, previewPassCounts: [16, 32] },
  ];
}

/** Resolves to the plan of a picture. Each module's mesh is one task, and its props another. */
async function planInSteps({ design, style, view }, yieldControl) {
  await yieldControl();
  const model = buildPresentationModel(design, style);
  const objects = [...model.objects];
  for (const module of design.modules) {
    await yieldControl();
    getModuleMesh(module);
    if (!model.hasProps) continue;
    await yieldControl();
    objects.push(...listModulePropObjects(module, design));
  }
  await yieldControl();
  return planPicture({ ...model, objects }, view);
}

/**
 * Draws design, which must have a module, and resolves to the URI of a temporary JPEG. style
 * defaults to that of a room with no choices, and view ({ camera, frontStates }) to that of planPicture.
 *
 * signal aborts it between two passes. onProgress receives 0 to 1, and onPreview the URIs of
 * unfinished images. quality is like PICTURE_QUALITY; its passCount is a power of 2, and at least 4.
 */
export async function renderPicture(
  { graphics, scheduler },
  { design, style = resolveStyle(design, null), view },
  { signal, onProgress, onPreview, quality = graphics.getPictureQuality() } = {},
) {
  const images = listImages(quality, Boolean(onPreview));
  const totalPixelCount = sumBy(
    images,
    ({ width, height, passCount }) => width * height * passCount,
  );

  async function yieldControl() {
    await scheduler.yieldControl();
    if (signal?.aborted) throw new UserError('presentation.errors.cancelled');
  }

  await yieldControl();
  return runOffscreen(graphics, async (offscreen) => {
    const { renderer, context } = offscreen;
    if (!FLOAT_TARGET_EXTENSIONS.some((name) => renderer.extensions.has(name))) {
      throw new UserError('presentation.errors.unsupported');
    }
    const plan = await planInSteps({ design, style, view }, yieldControl);
    await yieldControl();
    const accumulator = createAccumulator(offscreen, plan);
    let drawnPixelCount = 0;

    function saveImage(image) {
      accumulator.drawOutput();
      return graphics.saveJpeg(context, image);
    }

    for (const image of images) {
      accumulator.startImage(image);
      await yieldControl();
      for (let passCount = 1; passCount <= image.passCount; passCount += 1) {
        accumulator.drawPass();
        await graphics.submitFrame(context);
        await yieldControl();
        drawnPixelCount += image.width * image.height;
        onProgress?.(drawnPixelCount / totalPixelCount);
        if (image.previewPassCounts.includes(passCount)) onPreview(await saveImage(image));
      }
    }
    return saveImage(quality);
  });
}

/** Returns the uniforms of LOGO_SHADER that put a logo in the bottom right corner of a picture. */
function layOutLogo(picture, logo) {
  const scale = Math.min(LOGO.maxWidth / logo.width, LOGO.maxHeight / logo.height);
  const aspect = picture.width / picture.height;
  function getRectangle(padding) {
    const inset = LOGO.margin + LOGO.padding - padding;
    const [width, height] = [logo.width, logo.height].map((length) => length * scale + 2 * padding);
    return [1 - inset - width, inset * aspect, width, height * aspect];
  }
  return { plate: getRectangle(LOGO.padding), logoRectangle: getRectangle(0) };
}

/** Resolves to the URI of a temporary copy of a picture, with the logo on a white plate. */
export function addLogo({ graphics }, pictureUri, logoUri) {
  return runOffscreen(graphics, async (offscreen) => {
    const { three, context } = offscreen;
    // On a phone, fiber makes this loader hand a file's URI to expo-gl.
    const [picture, logo] = await Promise.all(
      [pictureUri, logoUri].map((uri) => new three.TextureLoader().loadAsync(uri)),
    );
    const { width, height } = picture.image;
    createScreenPass(offscreen, { fragmentShader: LOGO_SHADER })(
      new three.WebGLRenderTarget(width, height, { depthBuffer: false }),
      { picture, logo, ...layOutLogo(picture.image, logo.image) },
    );
    return graphics.saveJpeg(context, { width, height });
  });
}
