import { screen } from '@testing-library/react-native';
import { createStubGraphics } from '../support/createStubGraphics';
import { openDesignEditor } from '../support/designActions';
import { exportWithoutSending, renderQuote } from '../support/renderQuote';
import { FULL_PRICE_LIST } from '../support/seedQuoteRecords';
import { buildTestModule } from '../support/seedRecords';
import { pressButton, pressControl, pressTab } from '../support/userActions';

const SETTINGS = { ...FULL_PRICE_LIST, defaultMarginPct: 50 };

async function openPresent() {
  const editor = await openDesignEditor({ modules: [buildTestModule('base')] });
  await pressTab('3D');
  await pressButton('Present');
  return editor;
}

test('trying a decor and styling the room change nothing in the stored design', async () => {
  const { readStoredDesign } = await openPresent();
  const expectedDesign = await readStoredDesign();

  await pressControl('radio', 'Walnut');
  await pressButton('Floor');
  await pressControl('radio', 'Dark wood');

  expect(screen.getByRole('radio', { name: 'Dark wood' })).toBeChecked();
  expect(await readStoredDesign()).toEqual(expectedDesign);
});

test('a quote exports while its picture is still being drawn', async () => {
  const { printing } = await renderQuote({ settings: SETTINGS });
  await screen.findByRole('progressbar', { name: 'Making the picture: Kitchen' });

  await exportWithoutSending();

  expect(printing.printedDocuments).toHaveLength(1);
});

test('without a GL context a quote says so, and exports with its elevations', async () => {
  const graphics = {
    ...createStubGraphics(),
    createContext: () => Promise.reject(new Error('No EGL display')),
  };
  const { printing } = await renderQuote({ settings: SETTINGS, graphics });
  await screen.findByText(/could not make the picture/);

  await exportWithoutSending();

  expect(printing.printedDocuments[0]).toContain('Back wall');
});
