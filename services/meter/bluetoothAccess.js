import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, State } from 'react-native-ble-plx';
import { MeterError } from '../../lib/meters/MeterError';

const ERROR_CODES_BY_STATE = {
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unauthorized]: 'bluetoothDenied',
  [State.Unsupported]: 'bluetoothUnsupported',
};

const ERROR_CODES_BY_BLE_CODE = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'bluetoothDenied',
  [BleErrorCode.BluetoothUnsupported]: 'bluetoothUnsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

const ANDROID_12_API_LEVEL = 31;

/** Returns the MeterError for a BleError, with fallbackCode if its cause has no own message. */
export function convertBleError(error, fallbackCode) {
  if (error instanceof MeterError) return error;
  return new MeterError(ERROR_CODES_BY_BLE_CODE[error.errorCode] ?? fallbackCode, { cause: error });
}

function getAndroidRequirement() {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? { permissions: [BLUETOOTH_SCAN, BLUETOOTH_CONNECT], errorCode: 'nearbyDevicesDenied' }
    : { permissions: [ACCESS_FINE_LOCATION], errorCode: 'locationDenied' };
}

/** iOS asks by itself when the BleManager is constructed. */
export async function requestBluetoothPermissions() {
  if (Platform.OS !== 'android') return;
  await PermissionsAndroid.requestMultiple(getAndroidRequirement().permissions);
}

// Android's Bluetooth state ignores permissions, whereas iOS reports State.Unauthorized.
async function assertAndroidPermissions() {
  const { permissions, errorCode } = getAndroidRequirement();
  for (const permission of permissions) {
    if (!(await PermissionsAndroid.check(permission))) throw new MeterError(errorCode);
  }
}

// The state is Unknown while iOS starts Bluetooth or shows its permission prompt.
function waitForKnownState(manager) {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

/** Rejects with the MeterError that says why Bluetooth cannot be used. */
export async function assertBluetoothReady(manager) {
  if (Platform.OS === 'android') await assertAndroidPermissions();
  const state = await waitForKnownState(manager);
  if (state !== State.PoweredOn) throw new MeterError(ERROR_CODES_BY_STATE[state]);
}
