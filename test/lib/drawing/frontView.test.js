import { DRAWING_COLORS } from '../../../constants/drawing';
import {
  buildFrontView,
  frontViewSchema,
  listFurnishedWalls,
} from '../../../lib/drawing/frontView';
import { listFrontShapes } from '../../../lib/drawing/moduleShapes';
import { changeOptions } from '../../../lib/furniture/changeOptions';
import { buildTestDesign, SQUARE_ROOM } from '../../support/buildDesigns';

const design = buildTestDesign(SQUARE_ROOM, [{ widthMm: 800 }, { kind: 'tower', wall: 'left' }]);
const DOOR = expect.objectContaining({ width: 397, height: 717 });
const SHELF = expect.objectContaining({ width: 769, height: 15 });

test('lists only the walls that have modules', () => {
  expect(listFurnishedWalls(design)).toEqual(['back', 'left']);
});

test('draws the doors and omits the shelf behind them', () => {
  const { shapes } = buildFrontView(buildTestDesign(SQUARE_ROOM, [{}]), 'back');

  expect(shapes).toContainEqual(expect.objectContaining({ width: 597, height: 717 }));
  expect(shapes).not.toContainEqual(expect.objectContaining({ width: 569, height: 15 }));
});

test('draws the shelf and no door for the interior', () => {
  const shapes = listFrontShapes(design.modules[0], { showsInteriors: true });

  expect(shapes).toContainEqual(SHELF);
  expect(shapes).not.toContainEqual(DOOR);
});

test('omits the modules of other walls', () => {
  expect(buildFrontView(design, 'left').shapes).not.toContainEqual(DOOR);
});

test('draws one worktop over a run, and the window above it', () => {
  const { shapes } = buildFrontView(
    buildTestDesign(SQUARE_ROOM, [{ type: 'window' }, {}, {}]),
    'back',
  );

  expect(shapes).toContainEqual(
    expect.objectContaining({ x: 0, y: -890, width: 1200, height: 20 }),
  );
  expect(shapes).toContainEqual(
    expect.objectContaining({ x: 900, fill: DRAWING_COLORS.windowPane }),
  );
});

test.each([
  ['glass', true],
  ['mirror', false],
])('the shelf behind a %s door is drawn: %s', (frontStyle, isShelfDrawn) => {
  const [base] = buildTestDesign(SQUARE_ROOM, [{}]).modules;

  const shapes = listFrontShapes(changeOptions(base, { frontStyle }));

  expect(shapes.some(({ width, height }) => width === 569 && height === 15)).toBe(isShelfDrawn);
});

test('survives being stored as JSON', () => {
  const frontView = buildFrontView(buildTestDesign(SQUARE_ROOM, [{ type: 'column' }, {}]), 'back');

  expect(frontViewSchema.parse(JSON.parse(JSON.stringify(frontView)))).toEqual(frontView);
});
