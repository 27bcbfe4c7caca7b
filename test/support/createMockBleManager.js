import { BleErrorCode } from 'react-native-ble-plx';
import { createEmitter } from '../../utils/createEmitter';

const createBleError = (errorCode) =>
  Object.assign(new Error(`BleError ${errorCode}`), { errorCode });
const convertHexToBase64 = (hex) => Buffer.from(hex, 'hex').toString('base64');

/**
 * Returns { manager, peripheral }: a BleManager that behaves as react-native-ble-plx 3.5.1 does on
 * Android, and the controls of its one device. Each of characteristics is
 * { serviceUUID, uuid, isWritableWithResponse?, hexValue? }.
 */
export function createMockBleManager({ characteristics = [], state = 'PoweredOn' } = {}) {
  const states = createEmitter();
  const disconnections = createEmitter();
  const packets = createEmitter();
  let scanListener = null;
  let rejectPendingConnection = null;
  let isDiscovered = false;

  const peripheral = {
    isInRange: true,
    isConnected: false,
    writtenPackets: [],
    isScanning: () => scanListener !== null,
    sendAdvertisement: (fields) =>
      scanListener(null, {
        id: 'meter',
        name: null,
        localName: null,
        serviceUUIDs: null,
        rssi: -60,
        ...fields,
      }),
    failScan: (errorCode) => scanListener(createBleError(errorCode), null),
    sendPacket: packets.emit,
    changeState: states.emit,
    dropLink() {
      peripheral.isConnected = false;
      isDiscovered = false;
      disconnections.emit(null);
    },
  };

  function createCharacteristic(fields) {
    async function writeValue(base64, isWithResponse) {
      if (isWithResponse !== fields.isWritableWithResponse) {
        throw createBleError(BleErrorCode.CharacteristicWriteFailed);
      }
      peripheral.writtenPackets.push(Buffer.from(base64, 'base64').toString('hex'));
    }
    return {
      ...fields,
      read: async () => ({ value: convertHexToBase64(fields.hexValue) }),
      writeWithResponse: (base64) => writeValue(base64, true),
      writeWithoutResponse: (base64) => writeValue(base64, false),
      monitor(listener) {
        const unsubscribe = packets.subscribe((hex) =>
          listener(null, { value: convertHexToBase64(hex) }),
        );
        return {
          remove() {
            unsubscribe();
            listener(createBleError(BleErrorCode.OperationCancelled), null);
          },
        };
      },
    };
  }

  const manager = {
    onStateChange(listener, emitCurrentState) {
      if (emitCurrentState) Promise.resolve(state).then(listener);
      return { remove: states.subscribe(listener) };
    },
    async startDeviceScan(_serviceUuids, _options, listener) {
      scanListener = listener;
    },
    async stopDeviceScan() {
      scanListener = null;
    },
    connectToDevice(_deviceId, { timeout }) {
      peripheral.isConnected = peripheral.isInRange;
      if (peripheral.isConnected) return Promise.resolve();
      return new Promise((_resolve, reject) => {
        rejectPendingConnection = reject;
        setTimeout(() => reject(createBleError(BleErrorCode.OperationTimedOut)), timeout);
      });
    },
    async cancelDeviceConnection() {
      rejectPendingConnection?.(createBleError(BleErrorCode.OperationCancelled));
      if (!peripheral.isConnected) throw createBleError(BleErrorCode.DeviceNotConnected);
      peripheral.dropLink();
    },
    onDeviceDisconnected: (_deviceId, listener) => ({ remove: disconnections.subscribe(listener) }),
    async discoverAllServicesAndCharacteristicsForDevice() {
      isDiscovered = true;
    },
    async servicesForDevice() {
      if (!isDiscovered) throw createBleError(BleErrorCode.ServicesNotDiscovered);
      return [...new Set(characteristics.map((entry) => entry.serviceUUID))].map((uuid) => ({
        uuid,
      }));
    },
    characteristicsForDevice: async (_deviceId, serviceUuid) =>
      characteristics
        .filter((entry) => entry.serviceUUID === serviceUuid)
        .map(createCharacteristic),
  };

  return { manager, peripheral };
}
