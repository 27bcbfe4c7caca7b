import { BleManager } from 'react-native-ble-plx';
import { createMeter } from '../../services/meter';
import { createMockBleManager } from '../support/createMockBleManager';
import { BOSCH_LENGTH_FRAMES, CHARACTERISTICS } from '../support/meterFrames';
import { openNote, runDeviceEvent } from '../support/noteActions';
import { pressButton } from '../support/userActions';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

test('stores the next reading once after a Bosch meter without a name reconnects', async () => {
  const characteristic = CHARACTERISTICS.boschGlm5027;
  const { manager, peripheral } = createMockBleManager({ characteristics: [characteristic] });
  BleManager.mockImplementation(() => manager);
  const { database, getStoredNote } = await openNote(
    { dimensions: [{}] },
    { meter: createMeter() },
  );
  await pressButton('No meter');
  await runDeviceEvent(() =>
    peripheral.sendAdvertisement({ serviceUUIDs: [characteristic.serviceUUID] }),
  );
  await pressButton('Unnamed meter');
  await pressButton('Next dimension');
  jest.spyOn(database, 'runTransaction');

  await runDeviceEvent(peripheral.dropLink);
  await runDeviceEvent(() => peripheral.sendPacket(BOSCH_LENGTH_FRAMES[2271]));

  expect((await getStoredNote()).dimensions).toMatchObject([{ valueMm: 2271, source: 'laser' }]);
  expect(database.runTransaction).toHaveBeenCalledTimes(1);
});
