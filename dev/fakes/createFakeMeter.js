import { MeterError } from '../../lib/meters/MeterError';
import { createEmitter } from '../../utils/createEmitter';

const DEVICES = [
  { id: 'disto', name: 'DISTO D2', rssi: -52 },
  { id: 'unnamed', name: null, rssi: -71 },
  { id: 'unsupported', name: 'Mileseey S50', rssi: -88 },
];
const SAMPLE_READINGS_MM = [3200.2, 2599.5, 1180.4, 850, 619.8];

/**
 * The Meter interface with scripted devices and readings. errorCode is the MeterError with which
 * scans and connections fail, such as 'bluetoothOff'.
 */
export function createFakeMeter({ devices = DEVICES, errorCode = null } = {}) {
  const readings = createEmitter();
  const readingErrors = createEmitter();
  const linkLosses = createEmitter();
  let sampleCount = 0;

  function sendSampleReading() {
    readings.emit(SAMPLE_READINGS_MM[sampleCount % SAMPLE_READINGS_MM.length]);
    sampleCount += 1;
  }

  /** Applies { devices?, errorCode? } and drops the link. */
  function interruptLink(conditions) {
    const wasConnected = meter.connectedId !== null;
    Object.assign(meter, conditions, { connectedId: null });
    if (wasConnected) linkLosses.emit();
  }

  function restoreConditions() {
    Object.assign(meter, { devices: DEVICES, errorCode: null });
  }

  const meter = {
    devices,
    errorCode,
    isScanning: false,
    connectedId: null,

    async startScan({ onDevice, onError }) {
      if (meter.errorCode) return onError(new MeterError(meter.errorCode));
      meter.isScanning = true;
      meter.devices.forEach((device) => onDevice(device));
    },
    stopScan() {
      meter.isScanning = false;
    },
    async connect(deviceId) {
      meter.connectedId = null;
      if (meter.errorCode) throw new MeterError(meter.errorCode);
      if (!meter.devices.some(({ id }) => id === deviceId))
        throw new MeterError('connectionFailed');
      if (deviceId === 'unsupported') throw new MeterError('unsupportedDevice');
      meter.connectedId = deviceId;
    },
    async disconnect() {
      meter.connectedId = null;
    },
    onReading: readings.subscribe,
    onReadingError: readingErrors.subscribe,
    onLinkLost: linkLosses.subscribe,

    sendReading: readings.emit,
    sendReadingError: (code) => readingErrors.emit(new MeterError(code)),
    interruptLink,
    restoreConditions,
    menuItems: Object.entries({
      'send 1234.6 mm': () => readings.emit(1234.6),
      'send the next sample reading': sendSampleReading,
      'send 12000 mm': () => readings.emit(12000),
      'go out of range': () => interruptLink({ devices: [] }),
      'turn Bluetooth off': () => interruptLink({ errorCode: 'bluetoothOff' }),
      'deny permission': () => interruptLink({ errorCode: 'bluetoothDenied' }),
      'back to normal': restoreConditions,
    }).map(([action, onPress]) => ({ label: `Meter: ${action}`, onPress })),
  };
  return meter;
}
