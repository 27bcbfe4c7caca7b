import { screen } from '@testing-library/react-native';
import { createFakeMeter } from '../../dev/fakes/createFakeMeter';
import { addSecondProject } from '../support/addSecondProject';
import { advanceClockTo, chooseDate, chooseOption, chooseTime } from '../support/agendaActions';
import { buildTestDesign, OPEN_ROOM } from '../support/buildDesigns';
import { createTestServices, PICKED_IMAGE_URI } from '../support/createTestServices';
import {
  dragWidth,
  openDesignEditor,
  openModuleTool,
  selectModule,
} from '../support/designActions';
import { openNote, pairMeter, sendReading } from '../support/noteActions';
import { openProject, renderApp } from '../support/renderApp';
import { findAmount, renderProfitableQuote, renderQuote } from '../support/renderQuote';
import { buildOnePartModule } from '../support/seedQuoteRecords';
import { buildTestModule, seedClient } from '../support/seedRecords';
import { fillField, pressButton, pressControl, pressTab } from '../support/userActions';

describe('check 1: an empty client list', () => {
  test('shows the empty state on a fresh install', async () => {
    await renderApp();

    expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
  });

  test('lists an added client', async () => {
    await renderApp();

    await pressButton('Add client');
    await fillField('Name', 'Sample Client');
    await pressButton('Save');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Sample Client' })).toBeOnTheScreen();
  });
});

describe('check 2: a manual dimension', () => {
  test('shows and stores a typed value with the source manual', async () => {
    const { getStoredNote } = await openNote({ dimensions: [{}] });

    await pressButton('Next dimension');
    await fillField('Value', '2450');

    expect(screen.getByText('2450 mm')).toBeOnTheScreen();
    expect(screen.getByText('Value · manual')).toBeOnTheScreen();
    expect((await getStoredNote()).dimensions).toMatchObject([{ valueMm: 2450, source: 'manual' }]);
  });
});

describe('check 3: a laser reading', () => {
  test('fills the active dimension with 1235 mm when the meter sends 1234.6 mm', async () => {
    const { meter, getStoredNote } = await openNote({ dimensions: [{}] });
    await pairMeter();
    await pressButton('Next dimension');

    await sendReading(meter, 1234.6);

    expect(screen.getByText('1235 mm')).toBeOnTheScreen();
    expect(screen.getByText('Value · laser')).toBeOnTheScreen();
    expect((await getStoredNote()).dimensions).toMatchObject([{ valueMm: 1235, source: 'laser' }]);
  });
});

describe('check 4: Bluetooth off', () => {
  async function openPairingWithBluetoothOff() {
    await openNote({}, { meter: createFakeMeter({ errorCode: 'bluetoothOff' }) });
    await pressButton('No meter');
  }

  test('says that Bluetooth is off', async () => {
    await openPairingWithBluetoothOff();

    expect(screen.getByRole('alert', { name: /^Bluetooth is off/ })).toBeOnTheScreen();
  });

  test('offers manual entry', async () => {
    await openPairingWithBluetoothOff();

    await pressButton('Enter manually');
    await fillField('Value', '2450');

    expect(screen.getByText('2450 mm')).toBeOnTheScreen();
  });
});

describe('check 5: the 18 mm price fallback', () => {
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
});

describe('check 6: the undo of a drag', () => {
  test('one undo reverts the whole drag of a base from 600 to 800', async () => {
    const { readStoredDesign } = await openDesignEditor(
      buildTestDesign(OPEN_ROOM, [{ widthMm: 600 }]),
    );
    await selectModule('1 Base cabinet');

    await dragWidth({ fromMm: 600, toMm: 800 });
    expect(screen.getByLabelText('Width')).toHaveDisplayValue('800');
    expect((await readStoredDesign()).modules[0].widthMm).toBe(800);

    await pressButton('Undo');
    expect(screen.getByLabelText('Width')).toHaveDisplayValue('600');
    expect((await readStoredDesign()).modules[0].widthMm).toBe(600);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

describe('check 7: the thickness warning', () => {
  async function typeSideThickness(text) {
    const editor = await openModuleTool({
      modules: [buildTestModule('base')],
      moduleName: '1 Base cabinet',
      toolLabel: 'Parts',
    });
    await pressButton(/^Right side/);
    await fillField('Thickness', text);
    return editor;
  }

  test('a side set to 25 mm shows a warning', async () => {
    await typeSideThickness('25');

    expect(screen.getByText('25 mm is not a standard thickness (15, 18).')).toBeOnTheScreen();
  });

  test('a side set to 25 mm stays 25 mm', async () => {
    const { readStoredModules } = await typeSideThickness('25');

    await pressButton('Save');

    const [base] = await readStoredModules();
    expect(base.parts).toContainEqual(
      expect.objectContaining({ key: 'rightSide', thicknessMm: 25 }),
    );
  });
});

describe('check 8: the joint suggestion', () => {
  test('a cover between two wardrobes stays until the suggestion removes it, and undo restores it', async () => {
    const { readStoredDesign } = await openDesignEditor(
      buildTestDesign(OPEN_ROOM, [{ kind: 'wardrobe' }]),
    );
    const withCover = { modules: [{ rightCover: true }, { xMm: 1818 }] };
    await selectModule('1 Wardrobe');

    await pressButton('Add');
    await pressControl('radio', 'Right');
    await pressButton('Wardrobe');
    expect(screen.getByText(/have a cover panel between them/)).toBeOnTheScreen();
    expect(await readStoredDesign()).toMatchObject(withCover);

    await pressButton('Remove');
    expect(await readStoredDesign()).toMatchObject({
      modules: [{ rightCover: false }, { xMm: 1800 }],
    });

    await pressButton('Undo removal');
    expect(await readStoredDesign()).toMatchObject(withCover);
  });
});

describe("check 9: the spice rack's default", () => {
  async function openNewSpiceRackOptions() {
    const editor = await openDesignEditor({ modules: [] });
    await pressButton('Add module');
    await pressButton('Spice rack');
    await pressButton('Options');
    return editor;
  }

  test('a new spice rack has a rail clearance of 15', async () => {
    await openNewSpiceRackOptions();

    expect(screen.getByLabelText('Rail clearance')).toHaveDisplayValue('15');
  });

  test('a rail clearance of 0 leaves the parts of the cut list identical', async () => {
    const { readStoredDesign } = await openNewSpiceRackOptions();
    const [rackBefore] = (await readStoredDesign()).modules;

    await fillField('Rail clearance', '0');
    await pressButton('Save');

    expect((await readStoredDesign()).modules).toEqual([{ ...rackBefore, railClearanceMm: 0 }]);
  });
});

describe('check 10: the quote PDF', () => {
  test('prints the logo and the total', async () => {
    const { printing } = await renderQuote();
    await fillField('Labour', '800.10');
    await fillField('Margin', '15');

    await pressButton('Export PDF');

    const [html] = printing.printedDocuments;
    expect(html).toContain(`src="${PICKED_IMAGE_URI}"`);
    expect(html).toContain('R$1,150.12');
  });

  test('opens the share sheet on a PDF named after the quote number and the client', async () => {
    const { sharing } = await renderProfitableQuote();

    await pressButton('Export PDF');

    expect(sharing.sharedFiles).toMatchObject([
      { fileName: 'Quote-1-Casa-Ipê.pdf', mimeType: 'application/pdf' },
    ]);
  });
});

describe('check 11: a reminder', () => {
  async function bookVisitTomorrowAtTen() {
    const services = await createTestServices();
    await seedClient(services.database, { name: 'Sample Client' });
    await renderApp(services);
    await pressTab('Agenda');
    await pressButton('Add appointment');
    await chooseOption('Client', 'Sample Client');
    await chooseDate('2027-01-12');
    await chooseTime('10:00');
    await chooseOption('Reminder', '1 hour before');
    await pressButton('Save');
    return services;
  }

  test('fires the reminder of a 10:00 visit with a 60-minute lead at 09:00', async () => {
    const { notifications } = await bookVisitTomorrowAtTen();

    await advanceClockTo('2027-01-12T08:59:59');
    expect(notifications.deliveredReminders).toEqual([]);

    await advanceClockTo('2027-01-12T09:00:00');
    expect(notifications.deliveredReminders).toMatchObject([{ title: 'Visit · Sample Client' }]);
  });

  test('cancels the reminder when the visit is deleted', async () => {
    const { notifications } = await bookVisitTomorrowAtTen();
    expect(notifications.listPendingReminders()).toHaveLength(1);

    await pressButton('Sample Client');
    await pressButton('Delete appointment');
    await pressButton('Delete');
    await advanceClockTo('2027-01-12T10:00');

    expect(notifications.deliveredReminders).toEqual([]);
  });
});

describe('check 12: trial eligibility', () => {
  test('offers no trial when the store reports trialUsed', async () => {
    await addSecondProject({ trialUsed: true });

    expect(await screen.findByText('R$ 49,90 a month')).toBeOnTheScreen();
    expect(screen.queryByText(/trial/i)).toBeNull();
  });

  test('offers no trial when only the cache remembers trialUsed', async () => {
    await addSecondProject({
      cachedEntitlement: { active: false, trialUsed: true, expiresAt: null },
    });

    expect(await screen.findByText('R$ 49,90 a month')).toBeOnTheScreen();
    expect(screen.queryByText(/trial/i)).toBeNull();
  });

  test('offers the 3-day trial to someone who never subscribed', async () => {
    await addSecondProject();

    expect(await screen.findByText(/3-day free trial, then R\$ 49,90 a month/)).toBeOnTheScreen();
  });
});
