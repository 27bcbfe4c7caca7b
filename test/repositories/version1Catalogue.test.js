// A failure here means that an update changes what a joiner stored. Fix the migration, never the
// fixture.
import escape from 'lodash/escape';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import { loadCutPlan } from '../../features/cutPlan/services/loadCutPlan';
import { priceQuote } from '../../features/quotes/services/priceQuote';
import { countHardware } from '../../lib/cutList/countHardware';
import { rebuildModule } from '../../lib/furniture/buildModuleParts';
import { isDamaged } from '../../lib/furniture/damage';
import { getKindName } from '../../lib/furniture/labels';
import { buildQuoteHtml } from '../../lib/pricing/buildQuoteHtml';
import { createI18n } from '../../locales';
import { getDesign } from '../../repositories/designs';
import { listProjectModules } from '../../repositories/modules';
import { getProject } from '../../repositories/projects';
import { findOutdatedQuote, getAcceptedRoomIds, getQuote } from '../../repositories/quotes';
import { readStoredState } from '../support/backupActions';
import {
  CATALOGUE_PROJECTS,
  describeBoard,
  describeHardwareItem,
  describePart,
  openDatabaseFixture,
  restoreBackupFixture,
} from '../support/releasedFixtures';

const { t } = createI18n('en');

// The texts of the project "Damaged" that fail validation.
const UNREADABLE_TEXTS = [
  '{"variant": "stan',
  '["wrong type"]',
  '{"type": "sli',
  '[{"type": "han',
  '{"page": {"wid',
  '{"currency": "BR',
  '{"validityDays": "ten"}',
];

// Version 1 cut the navy and the terracotta fronts of this project from one sheet. The second one
// costs 399.00, and its draft has a margin of 35%.
const UNNAMED_COLOURS = {
  name: 'Unnamed colours',
  sheetCount: 5,
  draftNumber: 15,
  draftAmounts: { materialCents: 176129, totalCents: 332274 },
};

// What version 1 built wrongly: [project name, module number, the fault, its doors once rebuilt].
const CORRECTIONS = [
  ['Options', 2, 'two 797 mm doors', Array(4).fill({ widthMm: 397 })],
  ['Options', 17, 'a slot beside its grooved door', [{ widthMm: 497 }]],
  ['Options', 21, 'slots between grooved doors', Array(4).fill({ widthMm: 397 })],
  ['Random options', 14, 'slots between grooved doors', Array(4).fill({ widthMm: 281 })],
  [
    'Part edits',
    8,
    'no tracks',
    [{ hardwareItems: expect.arrayContaining([{ type: 'slidingTrack', lengthMm: 1800, qty: 2 }]) }],
  ],
];

// Version 1 had one name for a wardrobe with hinged doors and one without doors.
const RENAMED_MODULE = { projectName: 'Options', number: 22, name: 'Open wardrobe' };

function listExpectedModules({ name: projectName, modules }) {
  return modules.map((module) =>
    projectName === RENAMED_MODULE.projectName && module.number === RENAMED_MODULE.number
      ? { ...module, name: RENAMED_MODULE.name }
      : module,
  );
}

function describeByKey({ parts }) {
  return Object.fromEntries(parts.map((part) => [part.key, describePart(part)]));
}

/** Returns { [description]: total } for entries of [description, qty]. */
function sumQuantities(entries) {
  return mapValues(groupBy(entries, 0), (group) => sumBy(group, 1));
}

function describeHardware(hardwareItems) {
  const groups = Object.values(groupBy(hardwareItems, ({ type, lengthMm }) => [type, lengthMm]));
  return groups.map((items) => describeHardwareItem({ ...items[0], qty: sumBy(items, 'qty') }));
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the version 1 %s', (_, openFixture) => {
  let services;

  beforeAll(async () => {
    services = await openFixture('version-1-catalogue');
  });

  test('keeps unreadable JSON verbatim', async () => {
    const { rowsByTable } = await readStoredState(services);
    const storedValues = Object.values(rowsByTable).flat().flatMap(Object.values);

    expect(UNREADABLE_TEXTS.filter((text) => !storedValues.includes(text))).toEqual([]);
  });

  describe.each(CATALOGUE_PROJECTS)('project $name', (expected) => {
    let modules;
    let cutPlan;

    beforeAll(async () => {
      ({ modules, cutPlan } = await loadCutPlan(services, expected.id));
    });

    test('keeps its name and status', async () => {
      expect(await services.database.runQuery(getProject, expected.id)).toMatchObject({
        name: expected.name,
        status: expected.status,
      });
    });

    test('keeps its room size', async () => {
      expect(await services.database.runQuery(getDesign, expected.id)).toMatchObject({
        room: expected.room,
      });
    });

    test('keeps every module, part and part edit', () => {
      const descriptions = modules.map((module) => ({
        ...module,
        name: getKindName(t, module),
        isDamaged: isDamaged(module),
        partEditCount: Object.keys(module.partOverrides).length,
        parts: module.parts.map(describePart).sort(),
      }));

      expect(descriptions).toMatchObject(listExpectedModules(expected));
    });

    test('rebuilds each readable module to the same parts, under the same keys', () => {
      const unchangedModules = modules.filter(
        (module) =>
          !isDamaged(module) &&
          !CORRECTIONS.some(([name, number]) => name === expected.name && number === module.number),
      );

      expect(unchangedModules.map((module) => describeByKey(rebuildModule(module)))).toEqual(
        unchangedModules.map(describeByKey),
      );
    });

    test('keeps each part edit through a rebuild', () => {
      const readableModules = modules.filter((module) => !isDamaged(module));

      expect(readableModules.map((module) => rebuildModule(module).partOverrides)).toEqual(
        readableModules.map((module) => module.partOverrides),
      );
    });

    test('has the same rows in its cut list', () => {
      const rows = cutPlan.materials.flatMap((material) => material.rows);

      expect(sumQuantities(rows.map(({ part, qty }) => [describeBoard(part), qty]))).toEqual(
        sumQuantities(
          expected.cutList.materials.flatMap(({ qtyByRow }) => Object.entries(qtyByRow)),
        ),
      );
    });

    test('needs the same sheets, unless two colours shared one', () => {
      expect(cutPlan.sheetCount).toBe(
        expected.name === UNNAMED_COLOURS.name
          ? UNNAMED_COLOURS.sheetCount
          : sumBy(expected.cutList.materials, 'sheetCount'),
      );
    });

    test('needs the same banding', () => {
      expect(cutPlan.bandingMm).toBe(sumBy(expected.cutList.materials, 'bandingMm'));
    });

    test('needs the same hardware', () => {
      expect(describeHardware(countHardware(modules))).toEqual(expected.cutList.hardware);
    });
  });

  test.each(CORRECTIONS)(
    'project %s, module %i, no longer has %s once rebuilt',
    async (projectName, number, _, expectedDoors) => {
      const { id } = CATALOGUE_PROJECTS.find(({ name }) => name === projectName);
      const modules = await services.database.runQuery(listProjectModules, id);

      const { parts } = rebuildModule(modules.find((module) => module.number === number));

      expect(parts.filter(({ role }) => role === 'door')).toMatchObject(expectedDoors);
    },
  );

  describe.each(CATALOGUE_PROJECTS.filter(({ status }) => status === 'approved'))(
    'accepted project $name',
    ({ id }) => {
      test('still has the design of its quote', async () => {
        expect(await services.database.runQuery(findOutdatedQuote, id)).toBeNull();
      });

      test('has its room in the quote', async () => {
        expect(await services.database.runQuery(getAcceptedRoomIds, id)).toHaveLength(1);
      });
    },
  );

  const quotes = CATALOGUE_PROJECTS.flatMap((project) => project.quotes);

  test.each(quotes.filter((quote) => !quote.isFrozen))(
    'draft $number has the same amounts, unless two colours shared a sheet',
    async (expected) => {
      const { amounts } = await priceQuote(services, expected.id);

      expect(amounts).toMatchObject({
        ...expected.amounts,
        ...(expected.number === UNNAMED_COLOURS.draftNumber && UNNAMED_COLOURS.draftAmounts),
      });
    },
  );

  test.each(quotes.filter((quote) => quote.isFrozen))(
    'frozen quote $number keeps its status and amounts',
    async ({ id, number, status, amounts }) => {
      const quote = await services.database.runQuery(getQuote, id);

      expect(quote).toMatchObject({ number, status, ...amounts });
    },
  );

  test.each(quotes.filter((quote) => quote.printedTexts))(
    'frozen quote $number prints the same texts',
    async ({ id, printedTexts }) => {
      const { snapshot } = await services.database.runQuery(getQuote, id);
      const source = buildQuoteHtml(snapshot.clientDocument, null);

      expect(printedTexts.filter((text) => !source.includes(escape(text)))).toEqual([]);
    },
  );
});
