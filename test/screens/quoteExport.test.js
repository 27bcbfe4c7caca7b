import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { createFakeKeyValueStore } from '../../dev/fakes/createFakeKeyValueStore';
import { listProjectQuotes } from '../../repositories/quotes';
import { UserError } from '../../utils/UserError';
import { pauseDatabase, runSql } from '../support/appEvents';
import { PICKED_IMAGE_URI } from '../support/createTestServices';
import { openProject, restartApp } from '../support/renderApp';
import {
  exportWithoutSending,
  findAmount,
  renderProfitableQuote,
  selectQuoteMenuItem,
  selectStatus,
} from '../support/renderQuote';
import { seedSettings } from '../support/seedQuoteRecords';
import { fillField, pressButton, pressTab } from '../support/userActions';

const RAISED_PRICES = { sheetPrices: [{ thicknessMm: 15, finish: 'white', priceCents: 24000 }] };

describe('export', () => {
  test('offers to mark the quote as sent', async () => {
    await renderProfitableQuote();

    await pressButton('Export PDF');
    await pressButton('Mark as sent');

    expect(await screen.findByText('Kitchen · Sent')).toBeOnTheScreen();
  });

  test('says beforehand that it locks the quote', async () => {
    await renderProfitableQuote();

    expect(screen.getByText(/^Exporting locks this quote/)).toBeOnTheScreen();
  });

  test('shows no field while it prints', async () => {
    const { printing } = await renderProfitableQuote();
    await pressTab('Costs');
    jest.spyOn(printing, 'printPdf').mockReturnValue(new Promise(() => {}));

    await pressButton('Export PDF');

    expect(screen.getByText('Making the PDF…')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Labour')).toBeNull();
  });

  test('reports the lock when only the sharing fails', async () => {
    const { sharing } = await renderProfitableQuote();
    jest.spyOn(sharing, 'shareFile').mockRejectedValue(new Error('No activity'));

    await pressButton('Export PDF');

    expect(
      screen.getByText(/is locked and its PDF is saved, but it was not shared/),
    ).toBeOnTheScreen();
  });

  test('runs once on a double tap', async () => {
    const { printing, sharing } = await renderProfitableQuote();
    const button = await screen.findByRole('button', { name: 'Export PDF', disabled: false });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText('Did you send it?');

    expect(printing.printedDocuments).toHaveLength(1);
    expect(sharing.sharedFiles).toHaveLength(1);
  });

  test('shares no PDF of a draft that was frozen at another total while it printed', async () => {
    const { printing, sharing } = await renderProfitableQuote();
    let finishPrinting;
    jest
      .spyOn(printing, 'printPdf')
      .mockReturnValueOnce(new Promise((resolve) => (finishPrinting = resolve)));
    await pressButton('Export PDF');
    await pressButton('Back');
    await pressButton('Quote');
    await pressTab('Costs');
    await fillField('Labour', '40');
    await selectStatus('Sent');

    await act(async () => finishPrinting(PICKED_IMAGE_URI));

    expect(await screen.findByText(/locked or deleted in the meantime/)).toBeOnTheScreen();
    expect(sharing.sharedFiles).toEqual([]);
  });

  test('names the cause of a failure, and still shows the draft', async () => {
    const { printing } = await renderProfitableQuote();
    jest.spyOn(printing, 'printPdf').mockRejectedValueOnce(new UserError('common.errors.diskFull'));

    await pressButton('Export PDF');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByText('Kitchen · Draft')).toBeOnTheScreen();
  });
});

describe('without a subscription', () => {
  test('opens the paywall instead of creating a PDF', async () => {
    const { printing } = await renderProfitableQuote({
      billing: createFakeBilling({ active: false }),
    });

    await pressButton('Export PDF');

    expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
    expect(printing.printedDocuments).toEqual([]);
  });

  test('resumes the export after a purchase', async () => {
    const { sharing } = await renderProfitableQuote({
      billing: createFakeBilling({ active: false }),
    });
    await pressButton('Export PDF');

    await pressButton('Start free trial');
    await screen.findByText('Did you send it?');

    expect(sharing.sharedFiles).toHaveLength(1);
  });

  test('shares a PDF that already exists', async () => {
    const services = await renderProfitableQuote();
    await exportWithoutSending();
    await restartApp({
      ...services,
      billing: createFakeBilling({ active: false }),
      secureStore: createFakeKeyValueStore(),
    });
    await openProject();
    await pressButton('Quote');

    await pressButton('Share PDF');

    expect(services.sharing.sharedFiles).toHaveLength(2);
    expect(services.printing.printedDocuments).toHaveLength(1);
  });
});

describe('a frozen quote', () => {
  test('keeps its total and currency after the prices change', async () => {
    const { database } = await renderProfitableQuote();
    await selectStatus('Sent');

    await act(() => seedSettings(database, { ...RAISED_PRICES, currency: 'USD' }));

    expect(await findAmount('Total', '200.00')).toBeOnTheScreen();
  });

  test.each([
    ['Replace', ['accepted', 'rejected']],
    ['Cancel', ['draft', 'accepted']],
  ])('asks before a second one is accepted, and %s leaves %j', async (answer, expectedStatuses) => {
    const { database, project } = await renderProfitableQuote();
    await selectStatus('Accepted');
    await pressButton('Revise');

    await selectStatus('Accepted');
    await pressButton(answer);

    const quotes = await database.runQuery(listProjectQuotes, project.id);
    expect(quotes.map(({ status }) => status)).toEqual(expectedStatuses);
  });

  test('cannot be revised again while its revision loads', async () => {
    const { database } = await renderProfitableQuote();
    await selectStatus('Sent');
    jest.spyOn(database, 'runQuery').mockReturnValue(new Promise(() => {}));

    await pressButton('Revise');

    expect(screen.queryByRole('button', { name: 'Revise' })).toBeNull();
  });

  test('is revised as a new draft with its labour and the current prices', async () => {
    const { database } = await renderProfitableQuote();
    await pressTab('Costs');
    await fillField('Labour', '40');
    await exportWithoutSending();
    await act(() => seedSettings(database, RAISED_PRICES));

    await pressButton('Revise');

    expect(await screen.findByRole('heading', { name: 'Quote 2' })).toBeOnTheScreen();
    expect(await findAmount('Total', '350.00')).toBeOnTheScreen();
  });

  describe('with an invalid snapshot', () => {
    async function renderDamagedQuote() {
      const services = await renderProfitableQuote();
      await exportWithoutSending();
      await runSql(services.database, `UPDATE quotes SET snapshotJson = '{"currency'`);
      await screen.findByText(/details of this quote could not be read/);
      return services;
    }

    test('still shows its total', async () => {
      await renderDamagedQuote();

      expect(await findAmount('Total', '200.00')).toBeOnTheScreen();
    });

    test('still shares its PDF', async () => {
      const { sharing } = await renderDamagedQuote();

      await pressButton('Share PDF');

      expect(sharing.sharedFiles).toHaveLength(2);
    });
  });

  test('says before deleting an accepted one that its balance goes too', async () => {
    await renderProfitableQuote();
    await selectStatus('Accepted');

    await selectQuoteMenuItem('Delete quote');

    expect(screen.getByText(/no longer be listed as to receive/)).toBeOnTheScreen();
  });
});

describe('saved quotes', () => {
  async function renderSentQuoteAndRevision() {
    await renderProfitableQuote();
    await selectStatus('Sent');
    await pressButton('Revise');
    await pressTab('Costs');
    await fillField('Labour', '40');
    await selectQuoteMenuItem('Saved quotes');
  }

  test('lists the number, date, status and total of each quote, newest first', async () => {
    await renderSentQuoteAndRevision();

    const [draftRow, sentRow] = await screen.findAllByRole('button', { name: /^Quote \d/ });

    expect(draftRow).toHaveTextContent(/Quote 2.*01\/11\/2027.*Draft.*R\$250\.00/);
    expect(sentRow).toHaveTextContent(/Quote 1.*01\/11\/2027.*Sent.*R\$200\.00/);
  });

  test('opens an earlier quote', async () => {
    await renderSentQuoteAndRevision();

    await pressButton('Quote 1');

    expect(await screen.findByText('Kitchen · Sent')).toBeOnTheScreen();
  });

  test('never reuses the number of a deleted quote', async () => {
    await renderProfitableQuote();
    await selectQuoteMenuItem('Delete quote');
    await pressButton('Delete');

    await pressButton('Quote');

    expect(await screen.findByRole('heading', { name: 'Quote 2' })).toBeOnTheScreen();
  });

  test('stays on the project screen when a deletion finishes after the user has gone back', async () => {
    const { database } = await renderProfitableQuote();
    await selectQuoteMenuItem('Delete quote');
    const resumeDatabase = pauseDatabase(database);
    await pressButton('Delete');
    await pressButton('Close');
    await pressButton('Back');

    await resumeDatabase();

    expect(await screen.findByText('None yet')).toBeOnTheScreen();
  });

  test('shows the newest quote on the project screen', async () => {
    await renderProfitableQuote();
    await selectStatus('Sent');

    await pressButton('Back');

    expect(await screen.findByText('No. 1 · Sent')).toBeOnTheScreen();
  });
});
