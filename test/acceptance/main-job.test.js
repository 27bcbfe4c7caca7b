import { screen } from '@testing-library/react-native';
import { layOutCanvas } from '../support/canvasActions';
import { PICKED_IMAGE_URI } from '../support/createTestServices';
import { openProject, renderApp, restartApp } from '../support/renderApp';
import { findAmount } from '../support/renderQuote';
import { fillField, pressButton, pressTab } from '../support/userActions';

// Sheets: 2 × 200.00 of 15 mm, 250.00 of 18 mm and 120.00 of 6 mm. Banding is free.
// (770.00 + 800.00 of labour + 150.10 of hardware) × 1.15 = 1,978.115.
const EXPECTED_TOTAL = '1,978.12';

async function setUpWorkshop() {
  await pressTab('Settings');
  await pressButton('Workshop');
  await fillField('Workshop name', 'Marcenaria Cedro');
  await pressButton('Choose logo');
  await pressButton('Save');
  await pressButton('Sheets and banding');
  await fillField('White 6 mm', '120');
  await fillField('White 15 mm', '200');
  await fillField('White 18 mm', '250');
  await fillField('Edge banding, per metre', '0');
  await pressButton('Save');
}

async function addClientAndProject() {
  await pressButton('Add client');
  await fillField('Name', 'Casa Ipê');
  await pressButton('Save');
  await pressButton('Add project');
  await fillField('Project name', 'Kitchen');
  await pressButton('Save');
}

async function addModule(presetName, widthText) {
  await pressButton(/^Add( module)?$/);
  await pressButton(presetName);
  await fillField('Width', widthText);
}

test('takes a job from a new client to a shared PDF, and keeps it over a restart', async () => {
  const services = await renderApp();
  await addClientAndProject();

  await pressButton('Design');
  await addModule('Base cabinet', '800');
  await addModule('Drawer bank', '45 cm');
  await addModule('Wall cabinet', '900');
  await pressTab('Plan');
  await layOutCanvas('Plan of the room');
  expect(await screen.findByLabelText('2 Drawer bank, 450 mm wide')).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Back');

  await setUpWorkshop();
  await openProject();
  await pressButton('Cut list');
  expect(await screen.findByText('770 × 550 × 15')).toBeOnTheScreen();
  await pressTab('Sheets');
  expect(await screen.findByRole('button', { name: 'White 15 mm · 1 of 2' })).toBeOnTheScreen();
  await pressButton('Back');

  await pressButton('Quote');
  await fillField('Labour', '800');
  await fillField('Hardware', '150,10');
  await fillField('Margin', '15');
  await pressButton('Preview');
  expect(await screen.findByRole('heading', { name: 'Furniture' })).toBeOnTheScreen();
  await pressButton('Export PDF');
  await pressButton('Mark as sent');
  const [html] = services.printing.printedDocuments;
  expect(html).toContain(`src="${PICKED_IMAGE_URI}"`);
  expect(html).toContain(`R$${EXPECTED_TOTAL}`);

  await restartApp(services);
  await openProject();
  expect(await screen.findByText('3 modules')).toBeOnTheScreen();
  await pressButton('Quote');
  expect(await findAmount('Total', EXPECTED_TOTAL)).toBeOnTheScreen();
  await pressButton('Share PDF');
  const [exportedFile, sharedAgainFile] = services.sharing.sharedFiles;
  expect(exportedFile.fileName).toBe('Quote-1-Casa-Ipê.pdf');
  expect(sharedAgainFile).toEqual(exportedFile);
});
