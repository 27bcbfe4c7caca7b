import { act, screen } from '@testing-library/react-native';
import * as solver from '../../lib/cutting/layoutSheets';
import { changeAppState, runSql } from '../support/appEvents';
import { FOUR_HINGES } from '../support/quoteFixtures';
import {
  findAmount,
  openPreview,
  renderProfitableQuote,
  renderQuote,
  selectStatus,
} from '../support/renderQuote';
import { buildOnePartModule, FULL_PRICE_LIST, seedSettings } from '../support/seedQuoteRecords';
import { fillField, pressButton, typeWithoutBlur } from '../support/userActions';

describe('the first tab', () => {
  test('is Price, with no cost, margin or profit, once the draft has a profit', async () => {
    await renderProfitableQuote();

    expect(await findAmount('Total', '200.00')).toBeOnTheScreen();
    expect(screen.queryByText(/160\.00|40\.00|25|margin|profit/i)).toBeNull();
  });

  test.each([
    ['has no profit', FULL_PRICE_LIST],
    ['lacks a price', { ...FULL_PRICE_LIST, hardwarePrices: {}, defaultMarginPct: 25 }],
  ])('is Costs while the draft %s', async (_, settings) => {
    await renderQuote({ modules: [buildOnePartModule(FOUR_HINGES)], settings });

    expect(await screen.findByRole('tab', { name: 'Costs', selected: true })).toBeOnTheScreen();
  });
});

describe('amounts', () => {
  test('shows the profit in money', async () => {
    await renderQuote();

    await fillField('Labour', '800');
    await fillField('Margin', '30');

    expect(await findAmount('Your profit', '300.00')).toBeOnTheScreen();
  });

  test('starts hardware as counts times unit prices', async () => {
    await renderQuote({ modules: [buildOnePartModule(FOUR_HINGES)] });

    expect(await findAmount('Total', '220.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hardware')).toHaveDisplayValue('20.00');
  });

  test('charges a typed hardware amount, and shows the calculated one beside it', async () => {
    await renderQuote({ modules: [buildOnePartModule(FOUR_HINGES)] });

    await fillField('Hardware', '35');

    expect(await findAmount('Total', '235.00')).toBeOnTheScreen();
    expect(await screen.findByText('Calculated: R$20.00')).toBeOnTheScreen();
  });

  test('shows the exact metres of banding that it charges', async () => {
    const bandEdges = { top: false, right: true, bottom: false, left: false };

    await renderQuote({ modules: [buildOnePartModule({ heightMm: 1444, bandEdges })] });

    expect(await findAmount('Edge banding 1.444 m', '2.89')).toBeOnTheScreen();
  });

  test('returns to the calculated hardware when the typed amount is cleared', async () => {
    await renderQuote({ modules: [buildOnePartModule(FOUR_HINGES)] });
    await fillField('Hardware', '35');

    await fillField('Hardware', '');

    expect(await findAmount('Total', '220.00')).toBeOnTheScreen();
  });

  test('shows a labour amount that another screen has stored', async () => {
    const { database } = await renderQuote();
    await fillField('Labour', '300');

    await runSql(database, 'UPDATE quoteRooms SET labourCents = 45000');

    expect(await findAmount('Total', '650.00')).toBeOnTheScreen();
  });

  test('shows a typed amount in the format of a new language', async () => {
    const { database } = await renderQuote();
    await fillField('Labour', '1234.56');

    await act(() => seedSettings(database, { language: 'pt-BR' }));

    expect(await screen.findByLabelText('Mão de obra')).toHaveDisplayValue('1.234,56');
  });

  test('says that a line uses the 15 mm price', async () => {
    await renderQuote({ modules: [buildOnePartModule({ thicknessMm: 18 })] });

    expect(await screen.findByText('R$200.00 per sheet, the 15 mm price')).toBeOnTheScreen();
  });

  test('shows and exports no total while the layout is unfinished', async () => {
    const layoutSpy = jest.spyOn(solver, 'layoutSheets').mockReturnValue(new Promise(() => {}));

    await renderQuote();
    layoutSpy.mockRestore();

    expect(await screen.findByText('Counting the sheets…')).toBeOnTheScreen();
    expect(screen.queryByText('Total')).toBeNull();
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  });
});

describe('a field that still has focus', () => {
  test('is stored when the app goes to the background', async () => {
    const { database } = await renderQuote();
    await typeWithoutBlur('Labour', '2.500,00');

    await changeAppState('background');

    const listRows = (connection) => connection.getAllAsync('SELECT * FROM quoteRooms');
    expect(await database.runQuery(listRows)).toMatchObject([{ labourCents: 250000 }]);
  });

  test('counts in the export', async () => {
    const { printing } = await renderQuote();
    await typeWithoutBlur('Labour', '1.034,56');

    await pressButton('Export PDF');

    expect(printing.printedDocuments[0]).toContain('R$1,234.56');
  });

  test('counts in the preview', async () => {
    await renderQuote();
    await typeWithoutBlur('Labour', '1.034,56');

    const preview = await openPreview();

    expect(preview.getByLabelText('Labour: R$1,034.56')).toBeOnTheScreen();
  });

  test('is saved on leaving the screen', async () => {
    await renderQuote();
    await typeWithoutBlur('Labour', '300');

    await pressButton('Back');
    await pressButton('Quote');

    expect(await findAmount('Total', '500.00')).toBeOnTheScreen();
  });

  test('stops the export if it is invalid', async () => {
    const { printing } = await renderQuote();
    await typeWithoutBlur('Labour', '12,3,4');

    await pressButton('Export PDF');

    expect(screen.getByText('Correct “Labour” first.')).toBeOnTheScreen();
    expect(printing.printedDocuments).toEqual([]);
  });

  test('is reported on leaving the screen if it is invalid', async () => {
    await renderQuote();
    await typeWithoutBlur('Labour', '12,3,4');

    await pressButton('Back');

    expect(await screen.findByText(/Labour: “12,3,4” was not saved/)).toBeOnTheScreen();
  });

  test('hides the total if it is invalid', async () => {
    await renderQuote();

    await typeWithoutBlur('Margin', '5000');

    expect(await screen.findByLabelText('Total: —')).toBeOnTheScreen();
  });
});

describe('warnings', () => {
  test('marks a sheet without a price and leaves it out of the total', async () => {
    await renderQuote({ settings: {} });

    expect(await screen.findByLabelText('White 15 mm × 1: no price')).toBeOnTheScreen();
    expect(await findAmount('Total', '0.00')).toBeOnTheScreen();
  });

  test('sets the missing sheet, banding and hardware prices from the warning', async () => {
    const bandEdges = { top: false, right: true, bottom: false, left: false };
    const part = { ...FOUR_HINGES, thicknessMm: 25, heightMm: 500, bandEdges };
    await renderQuote({ modules: [buildOnePartModule(part)], settings: {} });

    await pressButton('Set price');
    await fillField('White 25 mm, per sheet', '400');
    await fillField('Edge banding, per metre', '2');
    await fillField('Hinge, each', '5');
    await pressButton('Save');

    expect(await findAmount('Total', '421.00')).toBeOnTheScreen();
    expect(screen.queryByText(/no price/)).toBeNull();
  });

  test('exports with a missing price only after a confirmation', async () => {
    const { sharing } = await renderQuote({ settings: {} });

    await pressButton('Export PDF');
    expect(sharing.sharedFiles).toHaveLength(0);
    await pressButton('Export anyway');

    expect(sharing.sharedFiles).toHaveLength(1);
  });

  test('leaves draft with a missing price only after a confirmation', async () => {
    await renderQuote({ settings: {} });

    await selectStatus('Accepted');
    await pressButton('Lock anyway');

    expect(await screen.findByText('Kitchen · Accepted')).toBeOnTheScreen();
  });

  test('counts the unpriced hardware types when there are more than two', async () => {
    const hardwareItems = ['hinge', 'handle', 'foot'].map((type) => ({ type, qty: 1 }));

    await renderQuote({ modules: [buildOnePartModule({ hardwareItems })], settings: {} });

    expect(await screen.findByText(/: White 15 mm, 3 kinds of hardware\.$/)).toBeOnTheScreen();
  });

  test('warns of a part that is larger than the trimmed sheet', async () => {
    await renderQuote({
      modules: [buildOnePartModule({ widthMm: 400, heightMm: 2750 })],
      settings: { ...FULL_PRICE_LIST, trimMm: 10 },
    });

    expect(await screen.findByText(/^1 part is larger than its sheet/)).toBeOnTheScreen();
  });

  test('exports without a logo whose file is missing, after a confirmation', async () => {
    const settings = { ...FULL_PRICE_LIST, logoPath: 'logos/missing.png' };
    const { printing } = await renderQuote({ settings });

    await pressButton('Export PDF');
    await pressButton('Export anyway');

    expect(printing.printedDocuments).toEqual([expect.not.stringContaining('<img')]);
  });
});
