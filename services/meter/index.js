import { Mutex } from 'async-mutex';
import once from 'lodash/once';
import { BleManager, ScanMode } from 'react-native-ble-plx';
import { isMeterAdvertisement } from '../../lib/meters/profiles';
import { createEmitter } from '../../utils/createEmitter';
import {
  assertBluetoothReady,
  convertBleError,
  requestBluetoothPermissions,
} from './bluetoothAccess';
import { createMeterLink } from './createMeterLink';

// Android's default low-power scan can take many seconds to find a meter.
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency };

function createScanListener({ onDevice, onError }) {
  return (error, device) => {
    if (error) return onError(convertBleError(error, 'scanFailed'));
    const name = device.localName || device.name || null;
    if (isMeterAdvertisement({ name, serviceUuids: device.serviceUUIDs ?? [] })) {
      onDevice({ id: device.id, name, rssi: device.rssi });
    }
  };
}

/**
 * Returns the Meter interface. Every error is a MeterError. onReading (millimetres), onReadingError
 * and onLinkLost each take a listener and return the function that unsubscribes it.
 */
export function createMeter() {
  // Constructing the manager shows the iOS permission prompt, so it waits for the first use.
  const getManager = once(() => new BleManager());
  const readings = createEmitter();
  const readingErrors = createEmitter();
  const linkLosses = createEmitter();
  const connectionMutex = new Mutex();
  let scan = null;
  let link = null;

  /** Calls onDevice({ id, name, rssi }) for each advertisement of a meter. name may be null. */
  async function startScan({ onDevice, onError }) {
    const newScan = { isRunning: false };
    stopScan();
    scan = newScan;
    try {
      await requestBluetoothPermissions();
      await assertBluetoothReady(getManager());
      if (scan !== newScan) return;
      newScan.isRunning = true;
      // The scan has no service filter, because some meters advertise only a name.
      const listener = createScanListener({ onDevice, onError });
      await getManager().startDeviceScan(null, SCAN_OPTIONS, listener);
    } catch (error) {
      if (scan === newScan) onError(convertBleError(error, 'scanFailed'));
    }
  }

  function stopScan() {
    if (scan?.isRunning) getManager().stopDeviceScan().catch(console.warn);
    scan = null;
  }

  /** Also cancels a pending connect, which then rejects. */
  async function disconnect() {
    const closingLink = link;
    link = null;
    await closingLink?.closeLink();
  }

  /** Replaces the current link. Resolves once the meter's readings are subscribed. */
  async function connect(deviceId) {
    const disconnection = disconnect();
    const newLink = createMeterLink(getManager(), deviceId, {
      onReading: readings.emit,
      onError: readingErrors.emit,
      onLost: linkLosses.emit,
    });
    link = newLink;
    await disconnection;
    // A cancelled attempt releases the device before the next attempt requests it.
    await connectionMutex.runExclusive(newLink.openLink);
  }

  return {
    startScan,
    stopScan,
    connect,
    disconnect,
    onReading: readings.subscribe,
    onReadingError: readingErrors.subscribe,
    onLinkLost: linkLosses.subscribe,
  };
}
