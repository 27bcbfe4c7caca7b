import { screen } from '@testing-library/react-native';
import { getDesign, saveDesign } from '../../repositories/designs';
import { updateSettings } from '../../repositories/settings';
import { renderQuote } from '../support/renderQuote';
import { buildOnePartModule } from '../support/seedQuoteRecords';
import { pressButton } from '../support/userActions';

const STALE_MESSAGE = /The design or the settings have just changed/;

async function replaceDesign(connection, projectId) {
  const storedDesign = await getDesign(connection, projectId);
  const design = { ...storedDesign, modules: [buildOnePartModule({ qty: 40 })] };
  await saveDesign(connection, projectId, { storedDesign, design });
}

/** runQuery notifies no subscriber, so the screens keep what they read before writeChange. */
function writeUnobserved({ database, project }, writeChange) {
  return database.runQuery(writeChange, project.id);
}

test('does not export a quote that shows a previous design', async () => {
  const services = await renderQuote();
  await writeUnobserved(services, replaceDesign);

  await pressButton('Export PDF');

  expect(screen.getByText(STALE_MESSAGE)).toBeOnTheScreen();
  expect(services.sharing.sharedFiles).toEqual([]);
});

test('does not export a quote that shows previous settings', async () => {
  const services = await renderQuote();
  await writeUnobserved(services, (connection) => updateSettings(connection, { kerfMm: 5 }));

  await pressButton('Export PDF');

  expect(screen.getByText(STALE_MESSAGE)).toBeOnTheScreen();
  expect(services.sharing.sharedFiles).toEqual([]);
});

test('does not freeze a quote that shows a previous design', async () => {
  await writeUnobserved(await renderQuote(), replaceDesign);

  await pressButton('Status');
  await pressButton('Sent');

  expect(screen.getByText(STALE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Kitchen · Draft')).toBeOnTheScreen();
});

test('does not export the part list of a previous design', async () => {
  const services = await renderQuote();
  await pressButton('Back');
  await pressButton('Cut list');
  await writeUnobserved(services, replaceDesign);

  await pressButton('Export');
  await pressButton('Spreadsheet');

  expect(screen.getByText(STALE_MESSAGE)).toBeOnTheScreen();
  expect(services.sharing.sharedFiles).toEqual([]);
});
