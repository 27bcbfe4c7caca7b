import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import { listAssemblyRooms } from '../../../lib/assembly/assemblyPages';
import { listCutOuts } from '../../../lib/assembly/cutOuts';
import { fitFigure } from '../../../lib/assembly/figures';
import { isRectFree } from '../../../lib/cutList/callouts';
import { buildWorkshopCutList } from '../../../lib/cutList/cutPlan';
import { containsRect, expandRect } from '../../../lib/drawing/shapes';
import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { MODULE_PRESETS } from '../../../lib/furniture/presets';
import { createObstacle } from '../../../lib/rooms/obstacleTypes';
import { buildTestDesign, createDesign, OPEN_ROOM, SQUARE_ROOM } from '../../support/buildDesigns';
import { CUTTING_SETTINGS, t } from '../../support/cutListFixtures';
import { listCatalogueModules, listRandomModules } from '../../support/machiningSamples';
import { buildPreset } from '../furniture/support/inspectParts';

const FRAME = { widthPt: 365, heightPt: 270, fontSizePt: 7.5 };
const PHONE_FRAME = { widthPt: 304, heightPt: 312, fontSizePt: 12 };

function listPages(design, type) {
  const cutList = buildWorkshopCutList(design.modules, CUTTING_SETTINGS);
  const [{ pages }] = listAssemblyRooms(t, { designs: [design], cutList });
  return pages
    .filter((page) => page.type === type)
    .map((page) => ({ ...page, ...page.buildContent() }));
}

function listModulePages(...modules) {
  return listPages(createDesign({ room: OPEN_ROOM, modules }), 'module');
}

function listTexts({ figure }) {
  return fitFigure(figure, FRAME).marks.labels.map(({ text }) => text);
}

/** Returns the texts of figure that overlap another or leave frame. */
function listMisplacedTexts(figure, frame) {
  const { bounds, marks, pointsPerMm } = fitFigure(figure, frame);
  const frameRect = {
    ...bounds,
    maxX: bounds.minX + frame.widthPt / pointsPerMm,
    maxY: bounds.minY + frame.heightPt / pointsPerMm,
  };
  // Labels of one chain touch, up to rounding.
  const rects = marks.labels.map(({ rect }) => expandRect(rect, -0.001));
  return marks.labels
    .filter(
      (_, index) =>
        !containsRect(frameRect, rects[index]) || !isRectFree(rects[index], rects.slice(0, index)),
    )
    .map(({ text }) => text);
}

describe('a module', () => {
  test('shows the height from the floor of a shelf set at 1750', () => {
    const wardrobe = buildPreset('wardrobe');
    const { key } = wardrobe.parts.find(({ type }) => type === 'shelf');
    const module = rebuildModule(wardrobe, {
      partOverrides: { [key]: { yMm: 1750 - wardrobe.yMm } },
    });

    expect(listTexts(listModulePages(module)[0].views[0])).toContain('1750');
  });

  test('shows its bay width, and its shelf and hinge heights', () => {
    const [{ views }] = listModulePages(buildPreset('base', { widthMm: 600 }));

    expect(sortBy(listTexts(views[0]), Number)).toEqual([
      '150',
      '251',
      '502',
      '570',
      '600',
      '768',
      '870',
    ]);
  });

  test('shares its page with an identical one, but not with one at another height', () => {
    const modules = [1500, 1500, 1400].map((yMm, index) =>
      buildPreset('wall', { number: index + 1, yMm }),
    );

    expect(listModulePages(...modules).map(({ title }) => title)).toEqual([
      '1 Wall cabinet, 2 Wall cabinet',
      '3 Wall cabinet',
    ]);
  });

  test('draws four equal drawers once', () => {
    const [{ views }] = listModulePages(buildPreset('drawerBank'));

    expect(views.map(({ title }) => title)).toEqual([
      'Inside',
      'Fronts',
      'Exploded',
      'Drawer 1 ×4',
    ]);
  });

  test.each(MODULE_PRESETS.filter(({ kind }) => kind !== 'board'))(
    '$key shows the number of every part',
    ({ key }) => {
      const [{ views, rows }] = listModulePages(buildPreset(key));
      const texts = views
        .slice(1)
        .flatMap((view) => [...listTexts(view), ...view.title.split(' ')]);

      expect(
        difference(
          rows.filter(({ part }) => part.mounting !== 'glued').map(({ variant }) => variant.label),
          texts,
        ),
      ).toEqual([]);
    },
  );

  test('has no text that overlaps another or leaves a page or a phone screen', async () => {
    const modules = [...(await listCatalogueModules()), ...listRandomModules(3)];
    const views = modules
      .flatMap((module) => listModulePages(module))
      .flatMap((page) => page.views);

    expect(views.length).toBeGreaterThan(150);
    expect(
      views.flatMap(({ figure }) =>
        [FRAME, PHONE_FRAME].flatMap((frame) => listMisplacedTexts(figure, frame)),
      ),
    ).toEqual([]);
  });
});

describe('a room', () => {
  const design = buildTestDesign(SQUARE_ROOM, [
    { type: 'window', position: { alongWallMm: 900 } },
    { type: 'gas', position: { alongWallMm: 300 } },
    { type: 'water', position: { alongWallMm: 1300 } },
    { widthMm: 800 },
    { presetKey: 'sinkBase' },
    { kind: 'tower' },
    { kind: 'wall', widthMm: 750 },
    { wall: 'left' },
  ]);
  const [backWall, ...otherWalls] = listPages(design, 'wall');

  test('has an elevation of each furnished wall', () => {
    expect([backWall, ...otherWalls].map(({ title }) => title)).toEqual(['Back wall', 'Left wall']);
  });

  test('chains the widths along the floor from corner to corner', () => {
    const { labels } = fitFigure(backWall.views[0].figure, FRAME).marks;
    const lowerLabels = labels.filter(({ minX, y }) => minX !== undefined && y > 0);

    expect(lowerLabels.map(({ text }) => text)).toEqual(['800', '1200', '118', '700', '182']);
  });

  test('gives module numbers, obstacle letters and heights from the floor', () => {
    expect(listTexts(backWall.views[0])).toEqual(
      expect.arrayContaining(['1', '2', '3', '4', 'A', 'B', 'C', '150', '890', '1100', '1500']),
    );
  });

  test('gives a cut-out for a point behind a back, and none behind an open sink base', () => {
    expect(backWall.notes.filter((note) => note.includes('Cut-out'))).toEqual([
      expect.stringMatching(
        /^A · Cut-out \(Gas point\) in module 1, part \d+ \(Back\): 60 × 60, 292 from the left edge and 492 from the bottom edge\.$/,
      ),
    ]);
  });

  test('cuts the side of a module that covers a point of the next wall', () => {
    const obstacles = [createObstacle('gas', { rotationDeg: 90, zMm: 300 })];

    expect(listCutOuts({ modules: [buildPreset('base')], obstacles })).toMatchObject([
      { part: { label: 'leftSide' }, leftMm: 240, bottomMm: 500, widthMm: 60 },
    ]);
  });

  test('has no text that overlaps another or leaves a phone screen', () => {
    const pages = [...listPages(design, 'plan'), backWall, ...otherWalls];

    expect(pages.map(({ views }) => listMisplacedTexts(views[0].figure, PHONE_FRAME))).toEqual([
      [],
      [],
      [],
    ]);
  });
});
