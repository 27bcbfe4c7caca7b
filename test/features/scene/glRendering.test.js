import { screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import range from 'lodash/range';
import { editPart } from '../../../lib/furniture/partEdits';
import { listWorktops } from '../../../lib/rooms/worktops';
import { findPart } from '../../lib/furniture/support/inspectParts';
import { advanceTime, changeAppState } from '../../support/appEvents';
import { buildTestDesign, createDesign, OPEN_ROOM } from '../../support/buildDesigns';
import { buildTestModule } from '../../support/seedRecords';
import { pressButton } from '../../support/userActions';
import {
  finishAnimations,
  layOutScene,
  mockGlContext,
  renderSceneView,
} from './support/renderSceneView';

jest.mock('expo-gl', () => ({ GLView: jest.fn() }));

const base = buildTestModule('base');
const design = createDesign({ room: OPEN_ROOM, modules: [base] });

let context;

beforeEach(async () => {
  context = await mockGlContext();
});

// Fiber has one animation loop for all canvases, which must stop before the fake timers are reset.
afterEach(() => finishAnimations());

test('renders no frames while idle', async () => {
  await renderSceneView({ design });
  expect(context.endFrameEXP).toHaveBeenCalled();
  context.endFrameEXP.mockClear();

  await advanceTime(60000);

  expect(context.endFrameEXP).not.toHaveBeenCalled();
});

test('renders again when the app returns to the foreground', async () => {
  await renderSceneView({ design });
  context.endFrameEXP.mockClear();

  await changeAppState('active');
  await finishAnimations();

  expect(context.endFrameEXP).toHaveBeenCalled();
});

test('draws each closed module, each worktop, the room and the shadows with one call a frame', async () => {
  const kinds = ['base', 'wall', 'drawerBank', 'wall', 'spiceRack', 'tower'];
  const descriptions = range(30).map((index) => ({ kind: kinds[index % kinds.length] }));
  const kitchen = buildTestDesign(OPEN_ROOM, descriptions);
  await renderSceneView({ design: kitchen });
  context.drawElements.mockClear();
  context.endFrameEXP.mockClear();

  await pressButton('Fit to screen');
  await finishAnimations();

  const drawCallCount =
    context.drawElements.mock.calls.length / context.endFrameEXP.mock.calls.length;
  expect(drawCallCount).toBe(32 + listWorktops(kitchen).length);
});

test('deletes as many GL buffers as an edit creates', async () => {
  const { updateProps } = await renderSceneView({ design });
  context.createBuffer.mockClear();

  await updateProps({
    design: {
      ...design,
      modules: [editPart(base, findPart(base, 'shelf1').key, { thicknessMm: 25 })],
    },
  });

  expect(context.createBuffer).toHaveBeenCalled();
  expect(context.deleteBuffer).toHaveBeenCalledTimes(context.createBuffer.mock.calls.length);
});

describe('after a GL failure', () => {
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
});
