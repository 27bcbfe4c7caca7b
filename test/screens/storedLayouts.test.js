import { screen } from '@testing-library/react-native';
import { layoutSheets } from '../../lib/cutting/layoutSheets';
import { updateSettings } from '../../repositories/settings';
import { saveSheetPrice } from '../../repositories/sheetPrices';
import { commitChange } from '../support/appEvents';
import { createTestServices } from '../support/createTestServices';
import { openCutList } from '../support/cutListActions';
import { buildModuleWithParts } from '../support/cutListFixtures';
import { openProject, renderApp, restartApp } from '../support/renderApp';
import { buildTestModule, changeStoredDesign, seedProject } from '../support/seedRecords';
import { pressButton } from '../support/userActions';

jest.mock('../../lib/cutting/layoutSheets');

// Both fit on one sheet with a kerf of 3 mm, but not of 5 mm.
const PANELS = { widthMm: 2750, heightMm: 918, qty: 2 };

function allowSearches() {
  layoutSheets.mockImplementation(
    jest.requireActual('../../lib/cutting/layoutSheets').layoutSheets,
  );
}

beforeEach(() => {
  layoutSheets.mockReset();
  allowSearches();
});

/** Makes each search report progress and never finish. */
function suspendSearches(progress = 0) {
  layoutSheets.mockImplementation((job, { onProgress }) => {
    onProgress(progress);
    return new Promise(jest.fn());
  });
}

test('searches once for the Project, Cut list and Quote screens', async () => {
  await openCutList([PANELS]);

  await pressButton('Back');
  await pressButton('Quote');

  expect(await screen.findByLabelText('Labour')).toBeVisible();
  expect(layoutSheets).toHaveBeenCalledTimes(1);
});

test('does not search again after a restart', async () => {
  await restartApp(await openCutList([PANELS]));

  await openProject();

  expect(await screen.findByText('1 sheet')).toBeVisible();
  expect(layoutSheets).toHaveBeenCalledTimes(1);
});

describe('scheduling', () => {
  /** Opens the Project screen with a search that never finishes. */
  async function openProjectDuringSearch(serviceOverrides) {
    suspendSearches();
    const services = await createTestServices(serviceOverrides);
    await seedProject(services.database, { modules: [buildTestModule('base')] });
    await renderApp(services);
    await openProject();
  }

  test('yields through the scheduler service', async () => {
    const scheduler = { yieldControl: jest.fn() };
    await openProjectDuringSearch({ scheduler });

    await layoutSheets.mock.calls[0][1].yieldControl();

    expect(scheduler.yieldControl).toHaveBeenCalledTimes(1);
  });

  test('aborts the search while the editor covers the Project screen', async () => {
    await openProjectDuringSearch();
    await pressButton('Design');

    expect(layoutSheets.mock.lastCall[1].signal.aborted).toBe(true);
  });

  test('finishes the layout when the Project screen regains focus', async () => {
    await openProjectDuringSearch();
    await pressButton('Design');

    allowSearches();
    await pressButton('Back');

    expect(await screen.findByText('3 sheets')).toBeVisible();
  });
});

test('does not search again after a price change', async () => {
  const { database } = await openCutList([PANELS]);

  await commitChange(database, saveSheetPrice, {
    thicknessMm: 15,
    finish: 'white',
    priceCents: 20000,
  });

  expect(layoutSheets).toHaveBeenCalledTimes(1);
});

test('follows a change of kerf', async () => {
  const { database } = await openCutList([PANELS]);

  await commitChange(database, updateSettings, { kerfMm: 5 });

  expect(await screen.findByLabelText('2 sheets')).toBeVisible();
});

test('shows no sheet count while the layout of a changed design runs', async () => {
  const { database, project } = await openCutList([PANELS]);
  const modules = [buildModuleWithParts([PANELS, PANELS])];
  suspendSearches();

  await commitChange(database, changeStoredDesign, { projectId: project.id }, () => ({ modules }));

  expect(screen.getByLabelText('4 parts')).toBeVisible();
  expect(screen.getByLabelText('– sheets')).toBeVisible();
});

test('shows progress above the part table while the search runs', async () => {
  suspendSearches(0.4);

  await openCutList([PANELS]);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  expect(screen.getByText('2750 × 918 × 15')).toBeVisible();
});

test('aborts the search on Cancel', async () => {
  suspendSearches();
  await openCutList([PANELS]);

  await pressButton('Cancel');

  expect(layoutSheets.mock.lastCall[1].signal.aborted).toBe(true);
  expect(screen.getByText('The sheet layout was cancelled.')).toBeVisible();
});

test('finishes a cancelled layout on Try again', async () => {
  suspendSearches();
  await openCutList([PANELS]);
  await pressButton('Cancel');

  allowSearches();
  await pressButton('Try again');

  expect(await screen.findByLabelText('1 sheet')).toBeVisible();
});

test('exports the PDF while the search of the screen is unfinished', async () => {
  suspendSearches();
  const { sharing } = await openCutList([PANELS]);

  allowSearches();
  await pressButton('Export');
  await pressButton('Workshop PDF');

  expect(sharing.sharedFiles).toHaveLength(1);
});

test('warns on the quote when a new trim makes a part oversize', async () => {
  const { database } = await openCutList([PANELS]);
  await commitChange(database, updateSettings, { trimMm: 10 });

  await pressButton('Back');
  await pressButton('Quote');

  expect(await screen.findByText(/2 parts are larger than/)).toBeVisible();
});
