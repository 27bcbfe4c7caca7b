import { getDesign, saveDesign } from '../../repositories/designs';
import { findAmount, renderProfitableQuote, selectStatus } from '../support/renderQuote';
import { buildOnePartModule } from '../support/seedQuoteRecords';
import { pressButton } from '../support/userActions';

/** Changes the design from one sheet to two, at 200.00 each, without notifying the screens. */
function changeDesignUnobserved({ database, project }) {
  return database.runSilentTransaction(async (connection) => {
    const storedDesign = await getDesign(connection, project.id);
    const modules = [buildOnePartModule({ widthMm: 2000, heightMm: 1500, qty: 2 })];
    await saveDesign(connection, { storedDesign, design: { ...storedDesign, modules } });
  });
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

  await pressButton('Export');
  await pressButton('Workshop PDF');

  expect(services.printing.printedDocuments).toEqual([expect.stringContaining('2000 × 1500 × 15')]);
});
