import { screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { createDesign } from '../../../lib/rooms/design';
import { OPEN_ROOM } from '../../support/buildDesigns';
import { buildTestModule } from '../../support/seedRecords';
import { pressButton } from '../../support/userActions';
import {
  advanceTime,
  layOutScene,
  mockGlContext,
  renderSceneView,
} from './support/renderSceneView';

jest.mock('expo-gl', () => ({ GLView: jest.fn() }));

const design = createDesign({ room: OPEN_ROOM, modules: [buildTestModule('base')] });

let context;

beforeEach(async () => {
  context = await mockGlContext();
});

// Fiber has one animation loop for all canvases, which must stop before the fake timers are reset.
afterEach(() => advanceTime());

const FAILURE_TITLE = 'The 3D view could not open';

function throwGlError() {
  throw new Error('GL_OUT_OF_MEMORY');
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => console.error.mockRestore());

test('shows a message when no context is created', async () => {
  GLView.mockReturnValue(null);
  await renderSceneView({ design });

  await advanceTime(10000);

  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
});

test('shows a message when the renderer cannot start', async () => {
  context.getParameter = throwGlError;

  await renderSceneView({ design });

  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
});

test('shows a message when a shader does not link', async () => {
  context.getProgramParameter.mockReturnValue(false);

  await renderSceneView({ design });

  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
});

test('shows a message when a frame throws', async () => {
  context.drawElements.mockImplementation(throwGlError);

  await renderSceneView({ design });

  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
});

test('renders again after Try again', async () => {
  context.drawElements.mockImplementation(throwGlError);
  await renderSceneView({ design });
  context.drawElements.mockReset();

  await pressButton('Try again');
  await layOutScene();

  expect(context.endFrameEXP).toHaveBeenCalled();
  expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
});
