import { screen } from '@testing-library/react-native';
import { updateQuote } from '../../repositories/quotes';
import { chooseDate } from '../support/agendaActions';
import { commitChange } from '../support/appEvents';
import { openPreview, renderProfitableQuote, renderQuote } from '../support/renderQuote';
import { FULL_PRICE_LIST } from '../support/seedQuoteRecords';
import { fillField, pressButton, pressTab } from '../support/userActions';

async function openTermsForm() {
  await pressTab('Terms');
  await pressButton('Dates and validity');
}

describe('terms', () => {
  test('start from the defaults in Settings', async () => {
    const defaultTerms = { paymentTerms: '50% deposit', validityDays: 15 };

    await renderQuote({ settings: { ...FULL_PRICE_LIST, defaultTerms } });
    await pressTab('Terms');

    expect(screen.getByText('Valid for 15 days')).toBeOnTheScreen();
    expect(screen.getByText('50% deposit')).toBeOnTheScreen();
  });

  test('appear in the preview as edited', async () => {
    await renderQuote();
    await openTermsForm();
    await fillField('Validity', '30');
    await fillField('Notes', 'Installation included');
    await pressButton('Save');

    const preview = await openPreview();

    expect(preview.getByText('30 days, until 02/10/2027')).toBeOnTheScreen();
    expect(preview.getByText('Installation included')).toBeOnTheScreen();
  });

  test('are exported as stored, even before the screen has reloaded them', async () => {
    const { database, printing } = await renderProfitableQuote();
    // Unlike runTransaction, runQuery does not notify the screen.
    await database.runQuery((connection) =>
      connection.execAsync(`UPDATE quotes SET termsJson = '{"notes":"Installation included"}'`),
    );

    await pressButton('Export PDF');

    expect(printing.printedDocuments[0]).toContain('Installation included');
  });

  test('hold a picked delivery date', async () => {
    await renderQuote();
    await openTermsForm();

    await chooseDate('2027-03-01', 'Delivery date');
    await pressButton('Save');

    expect(await screen.findByText(/Delivery on 03\/01\/2027/)).toBeOnTheScreen();
  });

  test('refuse a delivery before the start', async () => {
    await renderQuote();
    await openTermsForm();

    await chooseDate('2027-03-02', 'Start date');
    await chooseDate('2027-03-01', 'Delivery date');
    await pressButton('Save');

    expect(screen.getByText('Delivery cannot be before the start.')).toBeOnTheScreen();
  });
});

test('reports that it started from invalid default terms', async () => {
  await renderQuote({ settings: { ...FULL_PRICE_LIST, defaultTermsJson: '{"notes' } });

  await pressTab('Terms');

  expect(await screen.findByText(/quote’s terms could not be read/)).toBeOnTheScreen();
});

test('reports invalid stored terms and does not overwrite them', async () => {
  const { database } = await renderQuote();
  const getRow = (connection) => connection.getFirstAsync('SELECT id, termsJson FROM quotes');
  const { id } = await database.runQuery(getRow);
  await commitChange(database, updateQuote, id, { termsJson: '{"notes' });

  await fillField('Labour', '300');
  await pressTab('Terms');

  expect(screen.getByText(/terms could not be read/)).toBeOnTheScreen();
  expect(await database.runQuery(getRow)).toMatchObject({ termsJson: '{"notes' });
});
