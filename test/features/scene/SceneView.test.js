import { act, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { editPart } from '../../../lib/furniture/partEdits';
import { fitCamera, projectPoint } from '../../../lib/scene/camera';
import { getInitialAngles, listFramedPoints } from '../../../lib/scene/framing';
import { findPart } from '../../lib/furniture/support/inspectParts';
import { createDesign, OPEN_ROOM } from '../../support/buildDesigns';
import { CANVAS_SIZE, fireGesture } from '../../support/canvasActions';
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
const SIDE_SELECTION = { moduleId: base.id, partKey: 'rightSide' };
const HEIGHT_HANDLE = 'Stretch the part’s height';

// Room points on the base.
const ON_DOOR = [300, 500, 568];
const ON_RIGHT_SIDE = [600, 500, 275];
const ON_BOTTOM = [300, 165, 450];
const ON_WORKTOP = [300, 890, 500];
const ON_RIGHT_SIDE_TOP = [592.5, 870, 275];

let context;

function getScreenPoint(roomPoint) {
  const camera = fitCamera(getInitialAngles(design.modules), CANVAS_SIZE, listFramedPoints(design));
  const { x, y } = projectPoint(camera, CANVAS_SIZE, roomPoint);
  return { x, y };
}

async function touchScene(roomPoint, testId = 'sceneTap') {
  const point = getScreenPoint(roomPoint);
  await fireGesture(
    testId,
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...point })),
  );
  await finishAnimations();
}

function panScene(translationX, numberOfPointers) {
  return fireGesture('scenePan', [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX, numberOfPointers },
    { state: State.END },
  ]);
}

function getHandlePoint() {
  const { style } = screen.getByRole('slider', { name: HEIGHT_HANDLE }).props;
  const [{ translateX }, { translateY }] = StyleSheet.flatten(style).transform;
  return { x: translateX, y: translateY };
}

/** Returns the events of a drag that shortens the right side by 20 mm. */
function listResizeEvents(endState, pointOnHandle = { x: 22, y: 22 }) {
  const [start, end] = [ON_RIGHT_SIDE_TOP, [592.5, 850, 275]]
    .map(getScreenPoint)
    .map(({ x, y }) => ({ absoluteX: x, absoluteY: y }));
  return [
    { state: State.BEGAN, ...start, ...pointOnHandle },
    { state: State.ACTIVE, ...start },
    { state: State.ACTIVE, ...end },
    { state: endState, ...end },
  ];
}

beforeEach(async () => {
  context = await mockGlContext();
});

// Fiber has one animation loop for all canvases, which must stop before the fake timers are reset.
afterEach(() => finishAnimations());

describe('touches', () => {
  test('a tap on a fixed part selects it', async () => {
    const { onSelect } = await renderSceneView({ design });

    await touchScene(ON_RIGHT_SIDE);

    expect(onSelect).toHaveBeenCalledWith(SIDE_SELECTION);
  });

  test('a tap still selects after expo-gl has replaced the context', async () => {
    const { onSelect } = await renderSceneView({ design });
    const { onContextCreate } = GLView.mock.lastCall[0];
    await act(async () => onContextCreate(context));
    await finishAnimations();

    await touchScene(ON_RIGHT_SIDE);

    expect(onSelect).toHaveBeenCalledWith(SIDE_SELECTION);
  });

  test('a tap on a door opens it and selects nothing', async () => {
    const { onSelect } = await renderSceneView({ design });

    await touchScene(ON_DOOR);

    expect(screen.getByRole('button', { name: 'Close all' })).toBeOnTheScreen();
    expect(onSelect).not.toHaveBeenCalled();
  });

  test('a long press on a door selects it', async () => {
    const { onSelect } = await renderSceneView({ design });

    await touchScene(ON_DOOR, 'sceneLongPress');

    expect(onSelect).toHaveBeenCalledWith({
      moduleId: base.id,
      partKey: findPart(base, 'door1').key,
    });
  });

  test('a tap on the room clears the selection', async () => {
    const { onSelect } = await renderSceneView({ design, selection: SIDE_SELECTION });

    await touchScene([750, 500, 0]);

    expect(onSelect).toHaveBeenCalledWith(null);
  });

  test('a tap on the worktop selects its module', async () => {
    const { onSelect } = await renderSceneView({ design });

    await touchScene(ON_WORKTOP);

    expect(onSelect).toHaveBeenCalledWith({ moduleId: base.id, partKey: null });
  });

  test('a tap passes through a hidden worktop', async () => {
    const { onSelect } = await renderSceneView({ design });
    await pressButton('Hide worktop and appliances');

    await touchScene(ON_WORKTOP);

    expect(onSelect).toHaveBeenCalledWith({ moduleId: base.id, partKey: expect.any(String) });
  });

  test('a tap passes through a hidden door', async () => {
    const { onSelect } = await renderSceneView({ design });
    await pressButton('Hide doors');

    await touchScene(ON_BOTTOM);

    expect(onSelect).toHaveBeenCalledWith({ moduleId: base.id, partKey: 'bottom' });
  });

  test('an open door stays open when a part behind it is edited', async () => {
    const { onSelect, updateProps } = await renderSceneView({ design });
    await pressButton('Open all');
    const modules = [editPart(base, findPart(base, 'shelf1').key, { thicknessMm: 25 })];
    await updateProps({
      design: { ...design, modules },
      selection: { moduleId: base.id, partKey: findPart(base, 'shelf1').key },
    });

    await touchScene(ON_BOTTOM);

    expect(onSelect).toHaveBeenCalledWith({ moduleId: base.id, partKey: 'bottom' });
  });
});

describe('resize handles', () => {
  test('report the new size once, on release', async () => {
    const { onResizePart } = await renderSceneView({ design, selection: SIDE_SELECTION });

    await fireGesture('sceneResize-heightMm', listResizeEvents(State.END));

    expect(onResizePart.mock.calls).toEqual([[{ heightMm: 700 }]]);
  });

  test('report nothing when the drag is cancelled', async () => {
    const { onResizePart } = await renderSceneView({ design, selection: SIDE_SELECTION });

    await fireGesture('sceneResize-heightMm', listResizeEvents(State.CANCELLED));

    expect(onResizePart).not.toHaveBeenCalled();
  });

  test('leave the part unchanged when a drag starts beside the visible disc', async () => {
    const { onResizePart } = await renderSceneView({ design, selection: SIDE_SELECTION });

    await fireGesture('sceneResize-heightMm', listResizeEvents(State.END, { x: 3, y: 3 }));

    expect(onResizePart).not.toHaveBeenCalled();
  });

  test('show the size during the drag', async () => {
    await renderSceneView({ design, selection: SIDE_SELECTION });
    const { onBegin, onChange } = getByGestureTestId('sceneResize-heightMm').handlers;
    const events = listResizeEvents(State.ACTIVE);

    // fireGesture always ends the gesture, so the callbacks are called directly.
    await act(async () => {
      onBegin(events[0]);
      onChange(events.at(-1));
    });

    expect(screen.getByText('Height 700 mm')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('keeps the selected part in view when a bottom sheet shrinks the view', async () => {
    await renderSceneView({ design, selection: SIDE_SELECTION });

    await layOutScene({ width: 320, height: 120 });

    expect(getHandlePoint().y).toBeGreaterThan(0);
    expect(getHandlePoint().y).toBeLessThan(30);
  });

  test('pans with two fingers', async () => {
    await renderSceneView({ design, selection: SIDE_SELECTION });
    const startPoint = getHandlePoint();

    await panScene(50, 2);

    expect(getHandlePoint()).toEqual({
      x: expect.closeTo(startPoint.x + 50, -1),
      y: expect.closeTo(startPoint.y),
    });
  });

  test('returns to the fitted view on Fit to screen', async () => {
    await renderSceneView({ design, selection: SIDE_SELECTION });
    await panScene(50, 2);

    await pressButton('Fit to screen');
    await finishAnimations();

    expect(getHandlePoint()).toEqual(getScreenPoint(ON_RIGHT_SIDE_TOP));
  });

  test('fits the view when a part that is off screen is selected', async () => {
    const { updateProps } = await renderSceneView({ design });
    await panScene(900, 2);

    await updateProps({ selection: SIDE_SELECTION });

    expect(getHandlePoint()).toEqual(getScreenPoint(ON_RIGHT_SIDE_TOP));
  });
});
