import { act, screen } from '@testing-library/react-native';
import { layoutSheets } from '../../lib/cutting/layoutSheets';
import { getDesign, saveDesign } from '../../repositories/designs';
import { updateSettings } from '../../repositories/settings';
import { saveSheetPrice } from '../../repositories/sheetPrices';
import { createTestServices } from '../support/createTestServices';
import { buildModuleWithParts } from '../support/cutListFixtures';
import { openProject, renderApp } from '../support/renderApp';
import { buildTestModule, seedProject } from '../support/seedRecords';
import { pressButton } from '../support/userActions';

jest.mock('../../lib/cutting/layoutSheets');

// Both fit on one sheet with a kerf of 3 mm, but not of 5 mm.
const PANELS = { widthMm: 2750, heightMm: 918, qty: 2 };

beforeEach(() => {
  layoutSheets.mockReset();
  layoutSheets.mockImplementation(
    jest.requireActual('../../lib/cutting/layoutSheets').layoutSheets,
  );
});

/** Makes the next search report progress and never finish. */
function suspendNextSearch(progress = 0) {
  layoutSheets.mockImplementationOnce((job, { onProgress }) => {
    onProgress(progress);
    return new Promise(jest.fn());
  });
}

async function openCutList() {
  const services = await createTestServices();
  const project = await seedProject(services.database, {
    modules: [buildModuleWithParts([PANELS])],
  });
  await renderApp(services);
  await openProject();
  await pressButton('Cut list');
  return { ...services, project };
}

function commitChange(database, ...transactionArguments) {
  return act(async () => {
    await database.runTransaction(...transactionArguments);
    await jest.advanceTimersByTimeAsync(0);
  });
}

test('searches once for the Project, Cut list and Quote screens', async () => {
  await openCutList();

  await pressButton('Back');
  await pressButton('Quote');

  expect(await screen.findByLabelText('Labour')).toBeVisible();
  expect(layoutSheets).toHaveBeenCalledTimes(1);
});

describe('scheduling', () => {
  /** Opens the Project screen with a search that never finishes. */
  async function openProjectDuringSearch(serviceOverrides) {
    suspendNextSearch();
    const services = await createTestServices(serviceOverrides);
    await seedProject(services.database, { modules: [buildTestModule('base')] });
    await renderApp(services);
    await openProject();
  }

  /** Ends a time slice of the search. The returned mock is called when the next one may start. */
  async function endTimeSlice() {
    const onResume = jest.fn();
    layoutSheets.mock.calls[0][1].yieldControl().then(onResume);
    await act(() => jest.advanceTimersByTimeAsync(0));
    return onResume;
  }

  test('yields through the scheduler service', async () => {
    const scheduler = { yieldControl: jest.fn() };
    await openProjectDuringSearch({ scheduler });

    await endTimeSlice();

    expect(scheduler.yieldControl).toHaveBeenCalledTimes(1);
  });

  test('pauses the search while the editor covers the Project screen', async () => {
    await openProjectDuringSearch();
    await pressButton('Design');

    expect(await endTimeSlice()).not.toHaveBeenCalled();
  });

  test('resumes the search when the Project screen regains focus', async () => {
    await openProjectDuringSearch();
    await pressButton('Design');
    const onResume = await endTimeSlice();

    await pressButton('Back');

    expect(onResume).toHaveBeenCalled();
  });
});

test('does not search again after a price change', async () => {
  const { database } = await openCutList();

  await commitChange(database, saveSheetPrice, {
    thicknessMm: 15,
    finish: 'white',
    priceCents: 20000,
  });

  expect(layoutSheets).toHaveBeenCalledTimes(1);
});

test('follows a change of kerf', async () => {
  const { database } = await openCutList();

  await commitChange(database, updateSettings, { kerfMm: 5 });

  expect(await screen.findByLabelText('2 sheets')).toBeVisible();
});

test('shows no sheet count while the layout of a changed design runs', async () => {
  const { database, project } = await openCutList();
  const storedDesign = await database.runQuery(getDesign, project.id);
  const design = { ...storedDesign, modules: [buildModuleWithParts([PANELS, PANELS])] };
  suspendNextSearch();

  await commitChange(database, saveDesign, project.id, { storedDesign, design });

  expect(screen.getByLabelText('4 parts')).toBeVisible();
  expect(screen.getByLabelText('– sheets')).toBeVisible();
});

test('shows progress above the part table while the search runs', async () => {
  suspendNextSearch(0.4);

  await openCutList();

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  expect(screen.getByText('2750 × 918 × 15')).toBeVisible();
});

test('aborts the search on Cancel', async () => {
  suspendNextSearch();
  await openCutList();

  await pressButton('Cancel');

  expect(layoutSheets.mock.calls[0][1].signal.aborted).toBe(true);
  expect(screen.getByText('The sheet layout was cancelled.')).toBeVisible();
});

test('finishes a cancelled layout on Try again', async () => {
  suspendNextSearch();
  await openCutList();
  await pressButton('Cancel');

  await pressButton('Try again');

  expect(await screen.findByLabelText('1 sheet')).toBeVisible();
});

test('explains that the PDF needs a finished layout', async () => {
  suspendNextSearch();
  await openCutList();

  await pressButton('Export');
  await pressButton('Workshop PDF');

  expect(screen.getByText(/The PDF needs the sheet layout/)).toBeVisible();
});

test('warns on the quote when a new trim makes a part oversize', async () => {
  const { database } = await openCutList();
  await commitChange(database, updateSettings, { trimMm: 10 });

  await pressButton('Back');
  await pressButton('Quote');

  expect(await screen.findByText(/2 parts are larger than/)).toBeVisible();
});
