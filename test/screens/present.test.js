import { screen } from '@testing-library/react-native';
import { advanceTime } from '../support/appEvents';
import { buildTestDesign, OPEN_ROOM } from '../support/buildDesigns';
import { layOutCanvas } from '../support/canvasActions';
import { createStubGraphics } from '../support/createStubGraphics';
import { dragWidth, openDesignEditor, selectModule } from '../support/designActions';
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

test('edits the design in the front view after the 3D view has failed', async () => {
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const { readStoredDesign } = await openDesignEditor(buildTestDesign(OPEN_ROOM, [{}]));
  await pressTab('3D');
  await layOutCanvas('3D view');
  // The preset's GLView never creates a context.
  await advanceTime(10000);
  expect(screen.getByText('The 3D view could not open')).toBeOnTheScreen();
  logError.mockRestore();

  await pressTab('Front');
  await layOutCanvas('Front view of the wall');
  await selectModule('1 Base cabinet');
  await dragWidth({ fromMm: 600, toMm: 800 });

  expect((await readStoredDesign()).modules[0].widthMm).toBe(800);
});
