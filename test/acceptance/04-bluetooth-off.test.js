import { screen } from '@testing-library/react-native';
import { createFakeMeter } from '../../dev/fakes/createFakeMeter';
import { openNote } from '../support/noteActions';
import { fillField, pressButton } from '../support/userActions';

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
