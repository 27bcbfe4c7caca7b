import { screen } from '@testing-library/react-native';
import { decodeUriBytes } from '../../dev/fakes/dataUris';
import { openCutList, RAIL, selectExport, SHELVES } from '../support/cutListActions';
import { findAmount, renderProfitableQuote, selectStatus } from '../support/renderQuote';
import { buildOnePartModule } from '../support/seedQuoteRecords';
import { changeStoredDesign } from '../support/seedRecords';
import { pressButton, pressControl } from '../support/userActions';

describe('the cut list', () => {
  test('shares the workshop PDF', async () => {
    const { sharing } = await openCutList([SHELVES]);

    await selectExport('Workshop PDF');

    expect(sharing.sharedFiles).toMatchObject([
      { fileName: 'Cut-list-Kitchen-Casa-Ipê.pdf', mimeType: 'application/pdf' },
    ]);
  });

  test('adds labels to the PDF on request', async () => {
    const { printing } = await openCutList([SHELVES]);

    await selectExport('Labels or chosen sections');
    await pressControl('checkbox', 'Labels');
    await pressButton('Create PDF');

    expect(printing.printedDocuments).toEqual([expect.stringContaining('class="label"')]);
  });

  test.each([
    ['Spreadsheet', 'Parts-Kitchen-Casa-Ipê.csv', '1;Shelf;1 Base cabinet;2000;900;15;2;'],
    ['Cortecloud file', 'Cortecloud-Kitchen-Casa-Ipê.txt', '2\t2000\t900\tShelf (1)'],
    ['Cortecloud with machining', 'Cortecloud-Kitchen-Casa-Ipê.json', '"c":2000,"l":900'],
    ['Leo Madeiras file', 'Leo-Madeiras-Kitchen-Casa-Ipê.csv', 'White 15;White 22x0.45;;;;Kitchen'],
    ['CutList Optimizer file', 'CutList-Optimizer-Kitchen-Casa-Ipê.csv', '2000,900,2,White 15'],
  ])('shares the part list for "%s" as %s', async (label, expectedName, expectedText) => {
    const { sharing } = await openCutList([SHELVES]);

    await selectExport(label);

    const [{ fileName, uri }] = sharing.sharedFiles;
    expect(fileName).toBe(expectedName);
    expect(Buffer.from(decodeUriBytes(uri)).toString()).toContain(expectedText);
  });

  test('shares the purchase list as text', async () => {
    const { sharing } = await openCutList([SHELVES]);

    await selectExport('Send the purchase list');

    expect(sharing.sharedTexts).toEqual([expect.stringContaining('1 × White 15 mm 2750 × 1840')]);
  });

  test('names the parts that a cutting service may refuse', async () => {
    await openCutList([SHELVES, RAIL, { heightMm: 65 }]);

    await pressButton('Export');

    expect(screen.getByRole('alert')).toHaveTextContent(/under 65 mm wide: Rail: No\. 3$/);
  });

  test('copies the Cortecloud list to the clipboard', async () => {
    const { clipboard } = await openCutList([SHELVES]);

    await selectExport('Copy for Cortecloud');

    expect(clipboard.copyText).toHaveBeenCalledWith(expect.stringContaining('2\t2000\t900\t'));
    expect(screen.getByText(/Part list copied/)).toBeVisible();
  });

  test('names the cause when the PDF cannot be written', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
    const printing = { printPdf: jest.fn().mockRejectedValue(new Error('ENOSPC')) };
    await openCutList([SHELVES], { printing });

    await selectExport('Workshop PDF');

    expect(screen.getByText(/storage is full/)).toBeVisible();
  });
});

/** Changes the design from one sheet to two, at 200.00 each, without notifying the screens. */
function changeDesignUnobserved({ database, project }) {
  const modules = [buildOnePartModule({ widthMm: 2000, heightMm: 1500, qty: 2 })];
  return database.runSilentTransaction(changeStoredDesign, { projectId: project.id }, () => ({
    modules,
  }));
}

test('exports the quote of the stored design, not of the one on screen', async () => {
  const services = await renderProfitableQuote();
  await changeDesignUnobserved(services);

  await pressButton('Export PDF');

  expect(services.printing.printedDocuments).toEqual([expect.stringContaining('R$400.00')]);
});

test('freezes the quote of the stored design, not of the one on screen', async () => {
  await changeDesignUnobserved(await renderProfitableQuote());

  await selectStatus('Sent');

  expect(await findAmount('Total', '400.00')).toBeOnTheScreen();
});

test('exports the parts of the stored design, not of the one on screen', async () => {
  const services = await renderProfitableQuote();
  await pressButton('Back');
  await pressButton('Cut list');
  await changeDesignUnobserved(services);

  await selectExport('Workshop PDF');

  expect(services.printing.printedDocuments).toEqual([expect.stringContaining('2000 × 1500 × 15')]);
});
