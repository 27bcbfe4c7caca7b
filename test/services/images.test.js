import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { captureRef } from 'react-native-view-shot';
import { captureView, normalizeImage, pickImage } from '../../services/images';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const OPTIONS = { maxSizePx: 2048, format: 'jpeg' };

/** As in the library, a resize with one side keeps the aspect ratio. Returns the native objects. */
function mockSourceImage({ width, height, saveError }) {
  let scale = 1;
  const context = {
    release: jest.fn(),
    resize(size) {
      scale = size.width ? size.width / width : size.height / height;
    },
    async renderAsync() {
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      async function saveAsync({ format }) {
        if (saveError) throw saveError;
        return { uri: `file:///cache/image.${format}`, ...size };
      }
      nativeObjects.push({ ...size, saveAsync, release: jest.fn() });
      return nativeObjects.at(-1);
    },
  };
  const nativeObjects = [context];
  ImageManipulator.manipulate.mockReturnValue(context);
  return nativeObjects;
}

test('returns null when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickImage()).toBeNull();
});

test.each([
  [4032, 3024, { width: 2048, height: 1536 }],
  [3024, 4032, { width: 1536, height: 2048 }],
  [800, 600, { width: 800, height: 600 }],
])('normalizes %d × %d to %j', async (width, height, expectedSize) => {
  mockSourceImage({ width, height });

  expect(await normalizeImage('file:///a.heic', OPTIONS)).toMatchObject(expectedSize);
});

test('saves in the requested format', async () => {
  mockSourceImage({ width: 800, height: 600 });

  const { uri } = await normalizeImage('file:///a.heic', { ...OPTIONS, format: 'png' });

  expect(uri).toBe('file:///cache/image.png');
});

test('releases every native object when saving fails', async () => {
  const nativeObjects = mockSourceImage({
    width: 4032,
    height: 3024,
    saveError: new Error('ENOSPC'),
  });

  await expect(normalizeImage('file:///a.heic', OPTIONS)).rejects.toThrow('ENOSPC');

  expect(nativeObjects.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});

test.each(['/tmp/view.jpg', 'file:///tmp/view.jpg'])(
  'returns the capture %s as a file URI',
  async (result) => {
    captureRef.mockResolvedValue(result);

    expect(await captureView({})).toBe('file:///tmp/view.jpg');
  },
);
