import { openProject } from '../support/renderApp';
import { findAmount, renderQuote } from '../support/renderQuote';
import { buildOnePartModule } from '../support/seedQuoteRecords';
import { fillField, pressButton, pressTab } from '../support/userActions';

function renderQuoteOfOne18MmSheet() {
  return renderQuote({
    modules: [buildOnePartModule({ thicknessMm: 18, finish: 'white' })],
    settings: { sheetPrices: [{ thicknessMm: 15, finish: 'white', priceCents: 20000 }] },
  });
}

test('prices an 18 mm sheet at the 15 mm price while its own is blank', async () => {
  await renderQuoteOfOne18MmSheet();

  expect(await findAmount('Material cost', '200.00')).toBeOnTheScreen();
});

test('uses the 18 mm price once it is set', async () => {
  await renderQuoteOfOne18MmSheet();
  await pressButton('Back');
  await pressButton('Back');

  await pressTab('Settings');
  await pressButton('Sheets and banding');
  await fillField('White 18 mm', '250.00');
  await pressButton('Save');
  await openProject();
  await pressButton('Quote');

  expect(await findAmount('Material cost', '250.00')).toBeOnTheScreen();
});
