import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { createFakeCamera } from '../../dev/fakes/createFakeCamera';
import { parseStroke } from '../../lib/measuring/strokes';
import { runEvent } from '../support/appEvents';
import { fireGesture, tapCanvas } from '../support/canvasActions';
import { openNote } from '../support/noteActions';
import { pressButton } from '../support/userActions';

// From (100, 150) to (300, 150) on screen.
const LINE = { start: { x: -1000, y: 0 }, end: { x: 1000, y: 0 } };

/** Each of points is [x, y]. */
function dragOnCanvas(gestureId, points, { numberOfPointers = 1 } = {}) {
  const [[startX, startY]] = points;
  const [firstEvent, ...moveEvents] = points.map(([x, y]) => ({
    x,
    y,
    translationX: x - startX,
    translationY: y - startY,
    numberOfPointers,
  }));
  return fireGesture(gestureId, [
    { ...firstEvent, state: State.BEGAN },
    { ...firstEvent, state: State.ACTIVE },
    ...moveEvents,
    { ...moveEvents.at(-1), state: State.END },
  ]);
}

function touchPad(eventName, offsetX, offsetY) {
  fireEvent(screen.getByTestId('signatureCanvas'), eventName, {
    nativeEvent: { offsetX, offsetY, isPrimary: true },
  });
}

function drawStroke([startX, startY], [endX, endY]) {
  touchPad('pointerDown', startX, startY);
  touchPad('pointerMove', endX, endY);
  touchPad('pointerUp', endX, endY);
}

const listPaths = (note) => note.strokes.map((stroke) => stroke.path);

test('stores a dragged line in page coordinates, level when it nearly is', async () => {
  const { getStoredNote } = await openNote();

  await dragOnCanvas('lineDrag', [
    [100, 150],
    [300, 155],
  ]);

  expect((await getStoredNote()).dimensions).toMatchObject([{ line: LINE }]);
});

test('draws the four edges of a wall, each from the corner of the last', async () => {
  const { getStoredNote } = await openNote();

  await dragOnCanvas('lineDrag', [
    [100, 50],
    [300, 52],
  ]);
  await dragOnCanvas('lineDrag', [
    [305, 45],
    [303, 250],
  ]);
  await dragOnCanvas('lineDrag', [
    [296, 255],
    [100, 247],
  ]);
  await dragOnCanvas('lineDrag', [
    [104, 244],
    [108, 57],
  ]);

  const lines = (await getStoredNote()).dimensions.map(({ line }) => line);
  expect(lines.map(({ end }) => end)).toEqual([1, 2, 3, 0].map((index) => lines[index].start));
});

test('activates the existing dimension when its line is drawn again', async () => {
  await openNote({ dimensions: [{ line: LINE, valueMm: 900 }] });

  await dragOnCanvas('lineDrag', [
    [305, 155],
    [95, 145],
  ]);

  expect(screen.getByLabelText('Value')).toHaveDisplayValue('900');
});

test('shows a label on the drawing', async () => {
  await openNote({ dimensions: [{ line: LINE, label: 'Sill', valueMm: 900 }] });

  expect(screen.getByLabelText('Drawing area')).toHaveTextContent('Sill900 mm');
});

test('draws no line with two fingers', async () => {
  const { getStoredNote } = await openNote();

  await dragOnCanvas(
    'lineDrag',
    [
      [100, 150],
      [300, 150],
    ],
    { numberOfPointers: 2 },
  );

  expect((await getStoredNote()).dimensions).toEqual([]);
});

test('activates a tapped dimension', async () => {
  await openNote({ dimensions: [{ line: LINE, valueMm: 900 }] });

  await tapCanvas({ x: 120, y: 165 });

  expect(screen.getByLabelText('Value')).toHaveDisplayValue('900');
});

test('moves an end of the active line and keeps its value', async () => {
  const { getStoredNote } = await openNote({ dimensions: [{ line: LINE, valueMm: 900 }] });
  await tapCanvas({ x: 200, y: 150 });

  await dragOnCanvas('lineDrag', [
    [310, 150],
    [310, 50],
  ]);

  expect((await getStoredNote()).dimensions).toMatchObject([
    { valueMm: 900, line: { start: LINE.start, end: { x: 1000, y: -1000 } } },
  ]);
});

test('zooms out when the next dimension is out of view', async () => {
  await openNote({ dimensions: [{ line: LINE }] });
  const pinchEvent = { focalX: 0, focalY: 0 };
  await fireGesture('pinch', [
    { ...pinchEvent, state: State.BEGAN, scale: 1 },
    { ...pinchEvent, state: State.ACTIVE, scale: 1 },
    { ...pinchEvent, scale: 5 },
  ]);
  expect(screen.queryByText('? mm')).toBeNull();

  await pressButton('Next dimension');

  expect(screen.getByText('? mm')).toBeOnTheScreen();
});

test('sketches when camera permission is denied', async () => {
  const { getStoredNote } = await openNote({}, { camera: createFakeCamera({ isGranted: false }) });
  await pressButton('Photo');
  await pressButton('Close');

  await pressButton('Sketch');
  await runEvent(() => drawStroke([200, 150], [210, 160]));

  expect((await getStoredNote()).strokes).toHaveLength(1);
});

test('stores each of two quick strokes once', async () => {
  const { getStoredNote } = await openNote();
  await pressButton('Sketch');

  await runEvent(() => {
    drawStroke([200, 150], [210, 160]);
    drawStroke([100, 50], [500, 50]);
  });

  expect(listPaths(await getStoredNote())).toEqual(['M0 0L100 100', 'M-1000 -1000L2000 -1000']);
});

test('ignores a touch that the system cancelled', async () => {
  const { getStoredNote } = await openNote();
  await pressButton('Sketch');
  touchPad('pointerDown', 10, 10);

  await runEvent(() => drawStroke([200, 150], [210, 160]));

  expect(listPaths(await getStoredNote())).toEqual(['M0 0L100 100']);
});

test('does not restore an undone stroke with the next one', async () => {
  const { getStoredNote } = await openNote();
  await pressButton('Sketch');
  await runEvent(() => drawStroke([10, 10], [20, 20]));

  await pressButton('Undo');
  await runEvent(() => drawStroke([200, 150], [210, 160]));

  expect(listPaths(await getStoredNote())).toEqual(['M0 0L100 100']);
});

describe('the eraser', () => {
  const PATHS = ['M-1000 -500L-1000 500', 'M0 -500L0 500', 'M1000 -500L1000 500'];

  async function openEraser() {
    const services = await openNote({ strokes: PATHS.map(parseStroke) });
    await pressButton('Erase');
    return services;
  }

  const eraseFirstTwoStrokes = () =>
    dragOnCanvas('eraser', [
      [50, 150],
      [150, 150],
      [250, 150],
    ]);

  test('removes a tapped stroke', async () => {
    const { getStoredNote } = await openEraser();

    await tapCanvas({ x: 105, y: 150 });

    expect(listPaths(await getStoredNote())).toEqual(PATHS.slice(1));
  });

  test('removes the strokes that a drag crosses', async () => {
    const { getStoredNote } = await openEraser();

    await eraseFirstTwoStrokes();

    expect(listPaths(await getStoredNote())).toEqual(PATHS.slice(2));
  });

  test('makes one undo step of a drag', async () => {
    const { getStoredNote } = await openEraser();
    await eraseFirstTwoStrokes();

    await pressButton('Undo');

    expect(listPaths(await getStoredNote())).toEqual(PATHS);
  });
});
