import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { listFrontShapes } from '../../lib/drawing/moduleShapes';
import { buildTestDesign, SQUARE_ROOM } from '../support/buildDesigns';
import { fireGesture } from '../support/canvasActions';
import {
  dragWidth,
  findCanvasPoint,
  openDesignEditor,
  selectModule,
} from '../support/designActions';
import { pressButton } from '../support/userActions';

jest.mock('../../lib/drawing/moduleShapes', () => {
  const actual = jest.requireActual('../../lib/drawing/moduleShapes');
  return { ...actual, listFrontShapes: jest.fn(actual.listFrontShapes) };
});

const TWO_BASES = buildTestDesign(SQUARE_ROOM, [{}, { position: { alongWallMm: 1000 } }]);

async function openWithFirstBaseSelected() {
  const editor = await openDesignEditor(TWO_BASES);
  await selectModule('1 Base cabinet');
  return editor;
}

async function measureSelection() {
  return (await findCanvasPoint('Right handle')).x - (await findCanvasPoint('Left handle')).x;
}

function pinchCanvas(scale) {
  const focus = { focalX: 40, focalY: 250 };
  return fireGesture('pinch', [
    { state: State.BEGAN, scale: 1, ...focus },
    { state: State.ACTIVE, scale: 1, ...focus },
    { state: State.ACTIVE, scale, ...focus },
    { state: State.END, scale, ...focus },
  ]);
}

test('a cancelled drag changes nothing', async () => {
  const { readStoredDesign } = await openWithFirstBaseSelected();

  await dragWidth({ fromMm: 600, toMm: 800, endState: State.CANCELLED });

  expect(await readStoredDesign()).toMatchObject(TWO_BASES);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a drag is written once, on release', async () => {
  const { services } = await openWithFirstBaseSelected();
  const handleCommit = jest.fn();
  services.database.subscribe(handleCommit);

  await dragWidth({ fromMm: 600, toMm: 800 });

  expect(handleCommit).toHaveBeenCalledTimes(1);
});

test('a snap gives a haptic tick', async () => {
  const { services } = await openWithFirstBaseSelected();

  await dragWidth({ fromMm: 600, toMm: 980 });

  expect(screen.getByLabelText('Width')).toHaveDisplayValue('1000');
  expect(services.haptics.playTick).toHaveBeenCalledTimes(1);
});

test('a drag of an outdated drawing does not revert the newer change', async () => {
  const { services, readStoredDesign } = await openWithFirstBaseSelected();
  await dragWidth({ fromMm: 600, toMm: 800 });
  const undoButton = screen.getByRole('button', { name: 'Undo' });
  // The snap's tick comes in the middle of the next drag.
  services.haptics.playTick.mockImplementation(() => fireEvent.press(undoButton));

  await dragWidth({ fromMm: 800, toMm: 980 });

  expect(await readStoredDesign()).toMatchObject(TWO_BASES);
});

test('a module that a drag does not affect is not drawn again', async () => {
  await openWithFirstBaseSelected();
  listFrontShapes.mockClear();

  await dragWidth({ fromMm: 600, toMm: 800 });

  expect(new Set(listFrontShapes.mock.calls.map(([module]) => module.id))).toEqual(new Set(['m1']));
});

test('a pinch zooms, and Fit to screen returns to the whole wall', async () => {
  await openWithFirstBaseSelected();
  const fittedWidth = await measureSelection();

  await pinchCanvas(2);
  expect(await measureSelection()).toBeCloseTo(2 * fittedWidth);

  await pressButton('Fit to screen');
  expect(await measureSelection()).toBeCloseTo(fittedWidth);
});
