import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { layOutCanvas, tapCanvas } from '../support/canvasActions';
import { createTestServices } from '../support/createTestServices';
import {
  openCutList,
  openModulesCutList,
  RAIL,
  selectExport,
  SHELVES,
} from '../support/cutListActions';
import { seedParts, SMALL_PART } from '../support/productionActions';
import { openProject, openSetting, renderApp } from '../support/renderApp';
import { seedSettings } from '../support/seedQuoteRecords';
import { buildTestModule, seedProject } from '../support/seedRecords';
import {
  fillField,
  pressButton,
  pressButtons,
  pressControl,
  pressTab,
} from '../support/userActions';

const FIRST_SHEET = 'White 15 mm · 1 of 1';

async function openSheet(partFields, title = FIRST_SHEET) {
  await openCutList(partFields);
  await pressTab('Sheets');
  await pressButton(title);
  await layOutCanvas('Sheet diagram');
}

describe('Parts and Hardware', () => {
  test('offers the design when there are no parts', async () => {
    await openModulesCutList([]);

    await pressButton('Open the design');

    expect(screen.getByRole('heading', { name: 'Design' })).toBeVisible();
  });

  test("shows the cut size once the project's band is 1 mm thick", async () => {
    await openCutList([SHELVES]);

    await pressButton('4.00 m banding');
    fireEvent.press(
      within(screen.getByLabelText('Band on the other parts')).getByLabelText('1 mm'),
    );
    await pressButton('Save');

    expect(await screen.findByText('cut 2000 × 899')).toBeVisible();
  });

  test('splits a panel again for a new trim, as a step that can be undone', async () => {
    const services = await createTestServices();
    await seedProject(services.database, {
      modules: [buildTestModule('panel', { widthMm: 3660, heightMm: 2400 })],
    });
    await seedSettings(services.database, { trimMm: 10 });
    await renderApp(services);
    await openProject();
    await pressButton('Cut list');

    await pressButton('Split them to fit the sheet');

    expect(await screen.findByText(/^White 18 mm · [1-9] sheets/)).toBeVisible();
    expect(screen.queryByText(/does not fit/)).toBeNull();

    await pressButton('Undo');

    expect(
      await screen.findByRole('button', { name: 'Split them to fit the sheet' }),
    ).toBeVisible();
  });

  test('shows the totals', async () => {
    await openCutList([SHELVES]);

    expect(await screen.findByLabelText('1 sheet')).toBeVisible();
    expect(screen.getByLabelText('4.00 m banding')).toBeVisible();
    expect(screen.getByLabelText('2 parts')).toBeVisible();
  });

  test('shows a row with its material, size, modules, quantity and banding', async () => {
    await openCutList([SHELVES]);

    expect(await screen.findByRole('heading', { name: 'White 15 mm · 1 sheet' })).toBeVisible();
    expect(screen.getByRole('row')).toHaveTextContent(/Shelf.*2000 × 900 × 15.*1 Base cabinet.*×2/);
    expect(screen.getByLabelText('Banding 1 × 2000')).toBeVisible();
  });

  test('lists metal parts in their own section', async () => {
    await openCutList([{ role: 'foot', finish: 'metal' }]);

    expect(
      await screen.findByRole('heading', { name: 'Metal · counted as hardware' }),
    ).toBeVisible();
  });

  test('flags an oversize part', async () => {
    await openCutList([{ widthMm: 2800 }]);

    expect(await screen.findByText(/Shelf 2800 × 300 .* usable 2750 × 1840/)).toBeVisible();
  });

  test('shows warnings beyond the second on request', async () => {
    await openCutList([{ widthMm: 3000 }, { widthMm: 2900 }, { widthMm: 2800 }]);

    await pressButton('Show all 3 warnings');

    expect(screen.getAllByRole('alert')).toHaveLength(3);
  });

  test('counts hardware by item', async () => {
    await openCutList([SHELVES]);

    await pressTab('Hardware');

    expect(screen.getByRole('row')).toHaveTextContent(/Shelf pin.*×8/);
  });
});

describe('Sheets', () => {
  const initialWindow = Dimensions.get('window');
  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  test('shows the share used and the offcuts of a sheet', async () => {
    await openCutList([SHELVES]);

    await pressTab('Sheets');

    expect(screen.getByRole('button', { name: FIRST_SHEET })).toHaveTextContent(
      /71% used.*Offcut: 747 × 1840/,
    );
  });

  test('gives the number and size of a 470 × 40 rail in a legend on a 320-point screen', async () => {
    Dimensions.set({ window: { ...initialWindow, width: 320, height: 568 } });
    await openCutList([RAIL]);

    await pressTab('Sheets');

    expect(screen.getByText('1 · 470 × 40')).toBeVisible();
  });

  test('identifies a tapped part', async () => {
    await openSheet([SHELVES]);

    await tapCanvas({ x: 100, y: 100 });

    expect(screen.getByRole('row')).toHaveTextContent(/Shelf.*2000 × 900 × 15.*1 Base cabinet/);
  });

  test('identifies a part chosen from the legend', async () => {
    await openSheet([SHELVES, RAIL]);

    await pressControl('radio', '2 · 470 × 40');

    expect(screen.getByRole('row')).toHaveTextContent(/Rail.*470 × 40 × 15/);
  });

  test('steps forward through the cuts with their fence measurements', async () => {
    await openSheet([SHELVES]);

    await pressButton('Step through the cuts');
    await pressButton('Next cut');

    expect(screen.getByText('Cut 2 of 3 · Rip')).toBeVisible();
    expect(screen.getByText('Fence at 900 mm')).toBeVisible();
    expect(screen.getByText('Piece 2000 × 1840 · gives part 1')).toBeVisible();
  });

  test('steps back to the previous cut', async () => {
    await openSheet([SHELVES]);
    await pressButton('Step through the cuts');
    await pressButton('Next cut');

    await pressButton('Previous cut');

    expect(screen.getByText('Fence at 2000 mm')).toBeVisible();
  });

  test('returns to the cut that was jumped to after the sheet is reopened', async () => {
    await openSheet([SHELVES]);
    await pressButton('Go to a cut');
    await pressButton(/^3\. Rip/);

    await pressButton('Back');
    await pressButton(FIRST_SHEET);

    expect(await screen.findByText('Cut 3 of 3 · Rip')).toBeVisible();
  });

  test('opens the next sheet after the last cut', async () => {
    await openSheet([{ widthMm: 2750, heightMm: 1500, qty: 2 }], 'White 15 mm · 1 of 2');
    await pressButton('Step through the cuts');

    await pressButton('Sheet done');

    expect(screen.getByRole('heading', { name: 'Sheet 2 of 2' })).toBeVisible();
  });
});

test("lists a module's drilling with its assembly drawing", async () => {
  await openModulesCutList([buildTestModule('base')]);
  await pressTab('Assembly');

  await pressButton('1 Base cabinet');
  await layOutCanvas('Drawing: Inside');
  await pressControl('radio', 'Parts');

  expect(screen.getByText(/hinge plates 101 \/ 618; shelves 352/)).toBeVisible();
});

test('cuts a part from an offcut that was typed into the stock', async () => {
  const services = await createTestServices();
  await seedParts(services, [SMALL_PART]);
  await openSetting(/^Offcuts/, services);
  await pressButton('Add offcut');
  await fillField('Length', '90 cm');
  await fillField('Width', '600');
  await pressButton('Save');
  expect(await screen.findByText('900 × 600')).toBeVisible();
  await pressButton('Back');
  await openProject();

  await pressButtons('Cut list', 'Use offcuts', 'Save');

  expect(await screen.findByRole('heading', { name: 'White 15 mm · 0 sheets' })).toBeVisible();
});

describe('without a subscription', () => {
  function openUnsubscribedCutList() {
    return openCutList([SHELVES], { billing: createFakeBilling({ active: false }) });
  }

  test('shows the part table and the sheet count', async () => {
    await openUnsubscribedCutList();

    expect(await screen.findByRole('heading', { name: 'White 15 mm · 1 sheet' })).toBeVisible();
  });

  test('exports the part list', async () => {
    const { sharing } = await openUnsubscribedCutList();

    await selectExport('Spreadsheet');

    expect(sharing.sharedFiles).toHaveLength(1);
  });

  test('shows no diagram after the paywall is dismissed', async () => {
    await openUnsubscribedCutList();
    await pressTab('Sheets');

    await pressButton('Close');

    expect(await screen.findByText('Sheet diagrams need a subscription')).toBeVisible();
    expect(screen.queryByRole('button', { name: FIRST_SHEET })).toBeNull();
  });

  test('shows the diagrams after a purchase', async () => {
    await openUnsubscribedCutList();
    await pressTab('Sheets');

    await pressButton('Start free trial');

    expect(await screen.findByRole('button', { name: FIRST_SHEET })).toBeVisible();
  });

  test('creates no PDF after the paywall is dismissed', async () => {
    const { printing } = await openUnsubscribedCutList();
    await selectExport('Workshop PDF');

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Export', disabled: false })).toBeVisible();
    expect(printing.printedDocuments).toEqual([]);
  });

  test('creates the PDF after a purchase', async () => {
    const { printing } = await openUnsubscribedCutList();
    await selectExport('Workshop PDF');

    await pressButton('Start free trial');

    expect(printing.printedDocuments).toHaveLength(1);
  });
});
