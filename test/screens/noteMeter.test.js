import { screen } from '@testing-library/react-native';
import { BleManager } from 'react-native-ble-plx';
import { createFakeMeter } from '../../dev/fakes/createFakeMeter';
import { createMeter } from '../../services/meter';
import { runEvent } from '../support/appEvents';
import { createMockBleManager } from '../support/createMockBleManager';
import { BOSCH_LENGTH_FRAMES, CHARACTERISTICS } from '../support/meterFrames';
import { openNote, pairMeter, sendReading } from '../support/noteActions';
import { openProject, restartApp } from '../support/renderApp';
import { fillField, pressButton, pressToastUndo, typeWithoutBlur } from '../support/userActions';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

async function openPairedNote() {
  const services = await openNote({ dimensions: [{}, {}] });
  await pairMeter();
  return services;
}

async function openPairing(meterOptions) {
  const services = await openNote({}, { meter: createFakeMeter(meterOptions) });
  await pressButton('No meter');
  return services;
}

async function reopenNoteAfterRestart(services) {
  await restartApp(services);
  await openProject();
  await pressButton('Sink wall');
}

const listValues = (note) => note.dimensions.map((dimension) => dimension.valueMm);

describe('readings', () => {
  test('fill one dimension after another', async () => {
    const { meter, getStoredNote } = await openPairedNote();

    await pressButton('Next dimension');
    await sendReading(meter, 3200);
    await pressButton('Next dimension');
    await sendReading(meter, 2599.5);

    expect(listValues(await getStoredNote())).toEqual([3200, 2600]);
  });

  test('give a haptic tick', async () => {
    const { meter, haptics } = await openPairedNote();

    await sendReading(meter, 3200);

    expect(haptics.playTick).toHaveBeenCalledTimes(1);
  });

  test('replace a value that is being typed, with a message whose Undo restores it', async () => {
    const { meter, getStoredNote } = await openPairedNote();
    await pressButton('Next dimension');
    await typeWithoutBlur('Value', '2450');
    await sendReading(meter, 900);

    await pressToastUndo('Dimension 1 changed from 2450 to 900 mm.');

    expect((await getStoredNote()).dimensions[0]).toMatchObject({
      valueMm: 2450,
      source: 'manual',
    });
  });

  test('wait in a chip while no dimension is active', async () => {
    const { meter, getStoredNote } = await openPairedNote();

    await sendReading(meter, 1234.6);
    await pressButton('Next dimension');

    expect(screen.getByRole('button', { name: 'Last reading 1235 mm' })).toBeOnTheScreen();
    expect(listValues(await getStoredNote())).toEqual([null, null]);
  });

  test('wait behind a bottom sheet', async () => {
    const { meter, getStoredNote } = await openPairedNote();
    await pressButton('Next dimension');
    await pressButton('Photo');

    await sendReading(meter, 900);
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Last reading 900 mm' })).toBeOnTheScreen();
    expect(listValues(await getStoredNote())).toEqual([null, null]);
  });

  test('keep waiting until each is placed or dismissed', async () => {
    const { meter } = await openPairedNote();
    for (const valueMm of [700, 800, 900]) await sendReading(meter, valueMm);

    await pressButton('Next dimension');
    await sendReading(meter, 3200);
    await pressButton('Dismiss 800 mm');

    expect(screen.getAllByText(/^\d{3} mm$/).map(({ props }) => props.children)).toEqual([
      '900 mm',
      '700 mm',
    ]);
  });

  test('leave the chip when they are placed', async () => {
    const { meter, getStoredNote } = await openPairedNote();
    await sendReading(meter, 1234.6);

    await pressButton('Next dimension');
    await pressButton('Last reading 1235 mm');

    expect(screen.queryByText(/Last reading/)).toBeNull();
    expect((await getStoredNote()).dimensions[0]).toMatchObject({ valueMm: 1235, source: 'laser' });
  });

  test.each([0.4, 10000.5])('of %d mm show a message and change nothing', async (readingMm) => {
    const { meter, getStoredNote } = await openPairedNote();
    await pressButton('Next dimension');

    await sendReading(meter, readingMm);

    expect(screen.getByRole('alert', { name: /from 1 to 10000 mm/ })).toBeOnTheScreen();
    expect(listValues(await getStoredNote())).toEqual([null, null]);
  });

  test('in another unit ask for metres', async () => {
    const { meter } = await openPairedNote();

    await runEvent(() => meter.sendReadingError('unitNotMetres'));

    expect(screen.getByRole('alert', { name: /a length in metres/ })).toBeOnTheScreen();
  });

  test('do not change a note that has been left', async () => {
    const { meter, getStoredNote } = await openPairedNote();
    await pressButton('Next dimension');
    await pressButton('Back');

    await sendReading(meter, 900);

    expect(listValues(await getStoredNote())).toEqual([null, null]);
  });
});

describe('the pairing bottom sheet', () => {
  test('lists a meter that has no name with its signal strength', async () => {
    await openPairing();

    expect(screen.getByRole('button', { name: 'Unnamed meter' })).toHaveTextContent(
      /Fair signal \(-71 dBm\)/,
    );
  });

  test('connects to a meter that has no name', async () => {
    await openPairing();

    await pressButton('Unnamed meter');

    expect(screen.getByRole('button', { name: 'Connected' })).toBeOnTheScreen();
  });

  test('stops scanning when it closes', async () => {
    const { meter } = await openPairing();
    expect(meter.isScanning).toBe(true);

    await pressButton('Close');

    expect(meter.isScanning).toBe(false);
  });

  test('says when 15 seconds of scanning find nothing', async () => {
    await openPairing({ devices: [] });

    expect(
      await screen.findByText(/^No meter found/, {}, { timeout: 16000, interval: 1000 }),
    ).toBeOnTheScreen();
  });

  test('says when the chosen device is unsupported', async () => {
    await openPairing();

    await pressButton('Mileseey S50');

    expect(screen.getByRole('alert', { name: /cannot read this model/ })).toBeOnTheScreen();
  });

  test.each([
    ['bluetoothDenied', /permission to use Bluetooth/],
    ['nearbyDevicesDenied', /Nearby devices permission/],
    ['locationDenied', /Location permission/],
  ])('explains %s and links to the system settings', async (errorCode, expectedMessage) => {
    const { linking } = await openPairing({ errorCode });

    await pressButton('Open settings');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    expect(linking.openedUrls).toEqual(['app-settings:']);
  });
});

describe('the link', () => {
  test('survives a move to another note', async () => {
    const { meter } = await openPairedNote();
    jest.spyOn(meter, 'connect');

    await pressButton('Back');
    await pressButton('Measure');

    expect(await screen.findByRole('button', { name: 'Connected' })).toBeOnTheScreen();
    expect(meter.connect).not.toHaveBeenCalled();
  });

  test('shows as lost while typing still works', async () => {
    const { meter, getStoredNote } = await openPairedNote();
    await runEvent(() => meter.interruptLink({ devices: [] }));

    await pressButton('Next dimension');
    await fillField('Value', '2450');

    expect(screen.getByRole('button', { name: 'Link lost' })).toBeOnTheScreen();
    expect(listValues(await getStoredNote())).toEqual([2450, null]);
  });

  test('reconnects when the meter is back in range', async () => {
    const { meter } = await openPairedNote();
    await runEvent(() => meter.interruptLink({ devices: [] }), 7000);

    await runEvent(meter.restoreConditions, 3000);

    expect(screen.getByRole('button', { name: 'Connected' })).toBeOnTheScreen();
  });

  test('reconnects after a restart', async () => {
    await reopenNoteAfterRestart(await openPairedNote());

    expect(await screen.findByRole('button', { name: 'Connected' })).toBeOnTheScreen();
  });

  test('does not reconnect to a meter that the user disconnected', async () => {
    const services = await openPairedNote();
    await pressButton('Connected');
    await pressButton('Disconnect');

    await reopenNoteAfterRestart(services);

    expect(await screen.findByRole('button', { name: 'No meter' })).toBeOnTheScreen();
  });
});

test('stores the next reading once after a Bosch meter without a name reconnects', async () => {
  const characteristic = CHARACTERISTICS.boschGlm5027;
  const { manager, peripheral } = createMockBleManager({ characteristics: [characteristic] });
  BleManager.mockImplementation(() => manager);
  const { database, getStoredNote } = await openNote(
    { dimensions: [{}] },
    { meter: createMeter() },
  );
  await pressButton('No meter');
  await runEvent(() =>
    peripheral.sendAdvertisement({ serviceUUIDs: [characteristic.serviceUUID] }),
  );
  await pressButton('Unnamed meter');
  await pressButton('Next dimension');
  jest.spyOn(database, 'runTransaction');

  await runEvent(peripheral.dropLink);
  await runEvent(() => peripheral.sendPacket(BOSCH_LENGTH_FRAMES[2271]));

  expect((await getStoredNote()).dimensions).toMatchObject([{ valueMm: 2271, source: 'laser' }]);
  expect(database.runTransaction).toHaveBeenCalledTimes(1);
});
