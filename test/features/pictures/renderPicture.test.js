import { PICTURE_QUALITY } from '../../../constants/storage';
import { renderPicture } from '../../../features/pictures/services/renderPicture';
import { resolveStyle } from '../../../lib/presentation/styles';
import { matchUserError } from '../../support/buildDesigns';
import { createStubGraphics } from '../../support/createStubGraphics';
import { buildFurnishedRoom } from '../../support/furnishedRooms';

const scheduler = { yieldControl: () => Promise.resolve() };
const design = buildFurnishedRoom([2000, 2000], { back: [['wall', 0]] });
const subject = { design, style: resolveStyle(design, { hasProps: false }) };
const UNSUPPORTED_ERROR = matchUserError('presentation.errors.unsupported');

test('leaves no GL context after repeated pictures', async () => {
  const graphics = createStubGraphics();

  await renderPicture({ graphics, scheduler }, subject);
  await renderPicture({ graphics, scheduler }, subject);

  expect(graphics.counts).toMatchObject({ jpegCount: 2, liveContextCount: 0 });
});

test('shows a preview within the first 1% of the work', async () => {
  const onProgress = jest.fn();
  const previewProgresses = [];
  const onPreview = () => previewProgresses.push(onProgress.mock.lastCall[0]);

  await renderPicture({ graphics: createStubGraphics(), scheduler }, subject, {
    quality: PICTURE_QUALITY,
    onProgress,
    onPreview,
  });

  expect(previewProgresses[0]).toBeLessThan(0.01);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('an aborted picture stops after its pass and destroys its context', async () => {
  const graphics = createStubGraphics();
  const abortController = new AbortController();
  const onProgress = jest.fn(() => abortController.abort());

  const result = renderPicture({ graphics, scheduler }, subject, {
    signal: abortController.signal,
    onProgress,
  });

  await expect(result).rejects.toEqual(matchUserError('presentation.errors.cancelled'));
  expect(onProgress).toHaveBeenCalledTimes(1);
  expect(graphics.counts.liveContextCount).toBe(0);
});

test('refuses a context that cannot draw to a half-float target', async () => {
  const graphics = createStubGraphics({ getExtension: () => null });

  await expect(renderPicture({ graphics, scheduler }, subject)).rejects.toEqual(UNSUPPORTED_ERROR);
});

test('reports a context that cannot be created', async () => {
  const graphics = {
    ...createStubGraphics(),
    createContext: () => Promise.reject(new Error('No EGL display')),
  };

  await expect(renderPicture({ graphics, scheduler }, subject)).rejects.toEqual(UNSUPPORTED_ERROR);
});

test('saves no black picture when a shader does not link', async () => {
  const graphics = createStubGraphics({ getProgramParameter: () => false });

  await expect(renderPicture({ graphics, scheduler }, subject)).rejects.toThrow('failed to link');
});

test('saves no black picture when a render target is incomplete', async () => {
  const graphics = createStubGraphics({ checkFramebufferStatus: () => 'FRAMEBUFFER_UNSUPPORTED' });

  await expect(renderPicture({ graphics, scheduler }, subject)).rejects.toEqual(UNSUPPORTED_ERROR);
});
