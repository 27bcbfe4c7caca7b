import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { captureRef } from 'react-native-view-shot';

const JPEG_QUALITY = 0.8;

/** Returns the URI of the image that the user picks from the library, or null on cancel. */
export async function pickImage() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return canceled ? null : assets[0].uri;
}

/**
 * Writes an upright copy whose longer side is at most maxSizePx to the cache, and returns its
 * { uri, width, height }. format is 'jpeg' or 'png'.
 */
export async function normalizeImage(uri, { maxSizePx, format }) {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxSizePx) {
      context.resize(image.width >= image.height ? { width: maxSizePx } : { height: maxSizePx });
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    return await image.saveAsync({ format, compress: JPEG_QUALITY });
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

/** Writes what the view of viewRef shows, even beyond the screen, to a temporary JPEG. Returns its URI. */
export async function captureView(viewRef) {
  // On iOS the default method can give a blank image of a tall view, and the result is a bare path.
  const result = await captureRef(viewRef, {
    format: 'jpg',
    quality: 0.95,
    useRenderInContext: true,
  });
  return result.startsWith('/') ? `file://${result}` : result;
}
