import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager } from 'react-native-ble-plx';
import { createMeter } from '../../services/meter';
import { createMockBleManager } from '../support/createMockBleManager';
import {
  BOSCH_LENGTH_FRAMES,
  BOSCH_OTHER_FRAMES,
  CHARACTERISTICS,
  convertTextToHex,
  DISTO_LENGTH_FRAMES,
} from '../support/meterFrames';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

const BOSCH_START_COMMAND = 'c0550201001a';

function setUpMeter({ characteristics = [CHARACTERISTICS.boschGlm5027], state } = {}) {
  const { manager, peripheral } = createMockBleManager({ characteristics, state });
  BleManager.mockReset().mockImplementation(() => manager);
  const meter = createMeter();
  const events = { devices: [], readings: [], errorCodes: [], lossCount: 0 };
  const recordError = (error) => events.errorCodes.push(error.code);
  meter.onReading((valueMm) => events.readings.push(valueMm));
  meter.onReadingError(recordError);
  meter.onLinkLost(() => (events.lossCount += 1));

  const startScan = () =>
    meter.startScan({ onDevice: (device) => events.devices.push(device), onError: recordError });
  async function sendPacket(hex) {
    peripheral.sendPacket(hex);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { meter, peripheral, events, startScan, sendPacket };
}

function mockAndroidPermissions(isGranted) {
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockReset().mockResolvedValue({});
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
}

beforeEach(() => mockAndroidPermissions(true));

test('constructs no BleManager before the first scan or connection', async () => {
  const { meter } = setUpMeter();

  meter.stopScan();
  await meter.disconnect();

  expect(BleManager).not.toHaveBeenCalled();
});

test.each([
  [
    'boschGlm5027',
    { serviceUUIDs: [CHARACTERISTICS.boschGlm5027.serviceUUID] },
    BOSCH_LENGTH_FRAMES[951],
    951,
  ],
  ['boschGlm50c', { name: 'Bosch GLM50C x1234' }, BOSCH_LENGTH_FRAMES[2271], 2271],
  ['boschAdvancedDistance', { localName: 'AD 50C x9115' }, BOSCH_LENGTH_FRAMES[1720], 1720],
  ['distoD', { name: 'DISTO D2' }, DISTO_LENGTH_FRAMES[861], 861],
  ['distoX', { name: 'DISTO X6' }, DISTO_LENGTH_FRAMES[1617], 1617],
  ['mileseey', { name: 'Mileseey P7' }, convertTextToHex('0.123m'), 123],
])('goes from scan to reading with %s', async (profileName, advertisement, hex, expectedMm) => {
  const { meter, peripheral, events, startScan, sendPacket } = setUpMeter({
    characteristics: [CHARACTERISTICS[profileName]],
  });

  await startScan();
  peripheral.sendAdvertisement(advertisement);
  meter.stopScan();
  await meter.connect(events.devices[0].id);
  await sendPacket(hex);

  expect(events.readings).toEqual([expectedMm]);
});

describe('scanning', () => {
  test('ignores a device that is not a meter', async () => {
    const { peripheral, events, startScan } = setUpMeter();

    await startScan();
    peripheral.sendAdvertisement({ name: 'Headphones' });

    expect(events.devices).toEqual([]);
  });

  test('stops a running scan', async () => {
    const { meter, peripheral, startScan } = setUpMeter();

    await startScan();
    meter.stopScan();

    expect(peripheral.isScanning()).toBe(false);
  });

  test('does not start a scan that was stopped during the permission prompt', async () => {
    const { meter, peripheral, startScan } = setUpMeter();

    const pendingScan = startScan();
    meter.stopScan();
    await pendingScan;

    expect(peripheral.isScanning()).toBe(false);
  });

  test('starts once an unknown state becomes PoweredOn', async () => {
    const { peripheral, startScan } = setUpMeter({ state: 'Unknown' });

    const pendingScan = startScan();
    await jest.advanceTimersByTimeAsync(0);
    peripheral.changeState('PoweredOn');
    await pendingScan;

    expect(peripheral.isScanning()).toBe(true);
  });

  test.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unauthorized', 'bluetoothDenied'],
    ['Unsupported', 'bluetoothUnsupported'],
  ])('reports the state %s as %s', async (state, expectedCode) => {
    const { events, startScan } = setUpMeter({ state });

    await startScan();

    expect(events.errorCodes).toEqual([expectedCode]);
  });

  test('reports disabled location services', async () => {
    const { peripheral, events, startScan } = setUpMeter();

    await startScan();
    peripheral.failScan(BleErrorCode.LocationServicesDisabled);

    expect(events.errorCodes).toEqual(['locationOff']);
  });
});

if (Platform.OS === 'android') {
  describe.each([
    [30, ['ACCESS_FINE_LOCATION'], 'locationDenied'],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'], 'nearbyDevicesDenied'],
  ])('on Android API level %d', (apiLevel, permissionNames, expectedCode) => {
    beforeEach(() => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    });

    test(`requests only ${permissionNames}`, async () => {
      await setUpMeter().startScan();

      expect(PermissionsAndroid.requestMultiple.mock.calls).toEqual([
        [permissionNames.map((name) => `android.permission.${name}`)],
      ]);
    });

    test(`reports a refusal as ${expectedCode}`, async () => {
      mockAndroidPermissions(false);
      const { events, startScan } = setUpMeter();

      await startScan();

      expect(events.errorCodes).toEqual([expectedCode]);
    });
  });
}

describe('connecting', () => {
  test('rejects and releases a device with no known characteristic', async () => {
    const { meter, peripheral } = setUpMeter({ characteristics: [] });

    await expect(meter.connect('meter')).rejects.toMatchObject({ code: 'unsupportedDevice' });
    expect(peripheral.isConnected).toBe(false);
  });

  test('rejects after the timeout when the meter is out of range', async () => {
    const { meter, peripheral } = setUpMeter();
    peripheral.isInRange = false;

    const errorCode = meter.connect('meter').catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(10000);

    expect(await errorCode).toBe('connectionFailed');
  });

  test('replaces a pending attempt without losing the new link', async () => {
    const { meter, peripheral } = setUpMeter();
    peripheral.isInRange = false;
    const firstErrorCode = meter.connect('meter').catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(1000);

    peripheral.isInRange = true;
    await meter.connect('meter');

    expect(await firstErrorCode).toBe('connectionFailed');
    expect(peripheral.isConnected).toBe(true);
  });

  test('reports a dropped link once', async () => {
    const { meter, peripheral, events } = setUpMeter();
    await meter.connect('meter');

    peripheral.dropLink();

    expect(events.lossCount).toBe(1);
  });

  test('reports a lost link when Bluetooth is turned off', async () => {
    const { meter, peripheral, events } = setUpMeter();
    await meter.connect('meter');

    peripheral.changeState('PoweredOff');

    expect(events.lossCount).toBe(1);
  });

  test('does not report an intentional disconnection as a lost link', async () => {
    const { meter, peripheral, events } = setUpMeter();
    await meter.connect('meter');

    await meter.disconnect();

    expect(peripheral.isConnected).toBe(false);
    expect(events.lossCount).toBe(0);
  });
});

describe('Bosch', () => {
  test('repeats the start command until its reply arrives', async () => {
    const { meter, peripheral, sendPacket } = setUpMeter();
    await meter.connect('meter');

    await sendPacket(BOSCH_OTHER_FRAMES.heartbeat);
    await jest.advanceTimersByTimeAsync(1000);
    await sendPacket(BOSCH_OTHER_FRAMES.startReply);
    await jest.advanceTimersByTimeAsync(5000);

    expect(peripheral.writtenPackets).toEqual([BOSCH_START_COMMAND, BOSCH_START_COMMAND]);
  });

  test('subscribes and starts again after a reconnection, and reports the next reading once', async () => {
    const { meter, peripheral, events, sendPacket } = setUpMeter();
    await meter.connect('meter');

    peripheral.dropLink();
    await meter.connect('meter');
    await sendPacket(BOSCH_LENGTH_FRAMES[2234]);

    expect(peripheral.writtenPackets).toEqual([BOSCH_START_COMMAND, BOSCH_START_COMMAND]);
    expect(events.readings).toEqual([2234]);
  });
});

describe('Leica DISTO', () => {
  test.each([
    ['accepts', '0300', { readings: [810], errorCodes: [] }],
    ['rejects', '0400', { readings: [], errorCodes: ['unitNotMetres'] }],
    ['rejects', '0001', { readings: [], errorCodes: ['unitNotMetres'] }],
  ])('%s a length when the display unit is %s', async (_outcome, hexValue, expectedEvents) => {
    const { meter, events, sendPacket } = setUpMeter({
      characteristics: [CHARACTERISTICS.distoD, { ...CHARACTERISTICS.distoUnit, hexValue }],
    });
    await meter.connect('meter');

    await sendPacket(DISTO_LENGTH_FRAMES[810]);

    expect(events).toMatchObject(expectedEvents);
  });
});

test.each(['4.05ft', '48.6 in\r\n', `4'`, '1234mm'])(
  'a Mileseey that sends %j asks for metres',
  async (text) => {
    const { meter, events, sendPacket } = setUpMeter({
      characteristics: [CHARACTERISTICS.mileseey],
    });
    await meter.connect('meter');

    await sendPacket(convertTextToHex(text));

    expect(events).toMatchObject({ readings: [], errorCodes: ['unitNotMetres'] });
  },
);
