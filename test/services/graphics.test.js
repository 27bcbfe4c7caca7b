import { GLView } from 'expo-gl';
import { AppState } from 'react-native';
import { saveJpeg } from '../../services/graphics';
import { changeAppState } from '../support/appEvents';
import { createStubGraphics } from '../support/createStubGraphics';

jest.mock('expo-gl', () => ({ GLView: { takeSnapshotAsync: jest.fn() } }));

const SIZE = { width: 48, height: 36 };
const FRAMEBUFFER = { id: 7 };

let context;
let callNames;

beforeEach(async () => {
  callNames = [];
  AppState.currentState = 'active';
  context = await createStubGraphics({
    createFramebuffer: () => FRAMEBUFFER,
    blitFramebuffer: () => callNames.push('blit'),
    endFrameEXP: () => callNames.push('submit'),
  }).createContext();
  GLView.takeSnapshotAsync.mockImplementation(async () => {
    callNames.push('snapshot');
    return { uri: 'file:///cache/GLView/1.jpeg' };
  });
});

test('names the framebuffer and the rectangle of the snapshot', async () => {
  await saveJpeg(context, SIZE);

  expect(GLView.takeSnapshotAsync.mock.lastCall[1]).toMatchObject({
    framebuffer: FRAMEBUFFER,
    rect: { x: 0, y: 0, ...SIZE },
    format: 'jpeg',
  });
});

test('submits the queued commands before the snapshot', async () => {
  await saveJpeg(context, SIZE);

  expect(callNames).toEqual(['blit', 'submit', 'snapshot']);
});

test('takes the snapshot only once the app is active', async () => {
  AppState.currentState = 'inactive';
  const result = saveJpeg(context, SIZE);
  await jest.advanceTimersByTimeAsync(1000);
  expect(callNames).not.toContain('snapshot');

  await changeAppState('active');

  expect(await result).toBe('file:///cache/GLView/1.jpeg');
});
