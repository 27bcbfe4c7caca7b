import { BleErrorCode, State } from 'react-native-ble-plx';
import { MeterError } from '../../lib/meters/MeterError';
import { findProfile } from '../../lib/meters/profiles';
import { createFrameAssembler } from '../../lib/meters/protocol';
import { assertBluetoothReady, convertBleError } from './bluetoothAccess';

const CONNECTION_TIMEOUT_MS = 10000;
const START_COMMAND_INTERVAL_MS = 1000;

const decodeBase64 = (text) => Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
const encodeBase64 = (bytes) => btoa(String.fromCharCode(...bytes));

function writeBytes(characteristic, bytes) {
  return characteristic.isWritableWithResponse
    ? characteristic.writeWithResponse(encodeBase64(bytes))
    : characteristic.writeWithoutResponse(encodeBase64(bytes));
}

async function discoverCharacteristics(manager, deviceId) {
  await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  const services = await manager.servicesForDevice(deviceId);
  const characteristicLists = await Promise.all(
    services.map((service) => manager.characteristicsForDevice(deviceId, service.uuid)),
  );
  return characteristicLists.flat();
}

/** One connection to one meter; it cannot be reopened. closeLink does not call onLost. */
export function createMeterLink(manager, deviceId, { onReading, onError, onLost }) {
  const subscriptions = [];
  let startIntervalId = null;
  let hasRequestedConnection = false;
  let isClosed = false;

  async function cancelConnection() {
    try {
      await manager.cancelDeviceConnection(deviceId);
    } catch (error) {
      if (error.errorCode !== BleErrorCode.DeviceNotConnected) console.warn(error);
    }
  }

  async function closeLink() {
    isClosed = true;
    clearInterval(startIntervalId);
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
    if (hasRequestedConnection) await cancelConnection();
  }

  function handleLoss() {
    if (isClosed) return;
    closeLink();
    onLost();
  }

  function assertNotClosed() {
    if (isClosed) throw new MeterError('connectionFailed');
  }

  // The unit is read for each length, because a notification of it could arrive after the length.
  async function reportLength(valueMm, profile, unitCharacteristic) {
    if (unitCharacteristic) {
      const { value } = await unitCharacteristic.read();
      if (!profile.isMetreUnit(decodeBase64(value))) throw new MeterError('unitNotMetres');
    }
    onReading(valueMm);
  }

  function monitorFrames(profile, characteristic, onFrame) {
    const appendPacket = createFrameAssembler(profile);
    return characteristic.monitor((error, update) => {
      if (error) handleLoss();
      if (isClosed || !update.value) return;
      appendPacket(decodeBase64(update.value), Date.now()).forEach(onFrame);
    });
  }

  // Monitoring signals no readiness, so the command repeats until a frame confirms it.
  function repeatStartCommand(profile, characteristic) {
    const sendCommand = () => writeBytes(characteristic, profile.startCommand);
    startIntervalId = setInterval(() => sendCommand().catch(handleLoss), START_COMMAND_INTERVAL_MS);
    return sendCommand();
  }

  async function startReadings(characteristics) {
    const profile = findProfile(characteristics);
    if (!profile) throw new MeterError('unsupportedDevice');
    const findCharacteristic = (uuid) => characteristics.find((entry) => entry.uuid === uuid);
    const characteristic = findCharacteristic(profile.characteristicUuid);
    const unitCharacteristic = findCharacteristic(profile.unitCharacteristicUuid);

    function handleFrame(frame) {
      if (profile.isStartConfirmation?.(frame)) clearInterval(startIntervalId);
      if (profile.hasOtherUnit?.(frame)) onError(new MeterError('unitNotMetres'));
      const valueMm = profile.parseFrame(frame);
      if (valueMm === null) return;
      reportLength(valueMm, profile, unitCharacteristic).catch((error) =>
        onError(convertBleError(error, 'readingFailed')),
      );
    }

    subscriptions.push(
      manager.onDeviceDisconnected(deviceId, handleLoss),
      manager.onStateChange((state) => state !== State.PoweredOn && handleLoss()),
      monitorFrames(profile, characteristic, handleFrame),
    );
    if (profile.startCommand) await repeatStartCommand(profile, characteristic);
  }

  async function openLink() {
    try {
      await assertBluetoothReady(manager);
      assertNotClosed();
      hasRequestedConnection = true;
      await manager.connectToDevice(deviceId, { timeout: CONNECTION_TIMEOUT_MS });
      const characteristics = await discoverCharacteristics(manager, deviceId);
      assertNotClosed();
      await startReadings(characteristics);
      assertNotClosed();
    } catch (error) {
      await closeLink();
      throw convertBleError(error, 'connectionFailed');
    }
  }

  return { openLink, closeLink };
}
