import { useCallback, useEffect, useState } from 'react';
import { useMeter } from '../contexts/MeterContext';
import { useServices } from '../contexts/ServicesContext';
import { MeterError } from '../lib/meters/MeterError';

const SCAN_DURATION_MS = 15000;
const NEW_SCAN = { isScanning: true, devicesById: {}, error: null };

/** Scans for meters from mount until SCAN_DURATION_MS, an error, stopScan or unmount. */
export default function useMeterScan() {
  const { meter } = useServices();
  const { setIsScanning } = useMeter();
  const [{ isScanning, devicesById, error }, setScan] = useState(NEW_SCAN);

  const stopScan = useCallback(
    (cause = null) => setScan((scan) => ({ ...scan, isScanning: false, error: cause })),
    [],
  );

  useEffect(() => {
    if (!isScanning) return undefined;
    let isCancelled = false;
    let timeoutId;
    const addDevice = (device) =>
      setScan((scan) => ({ ...scan, devicesById: { ...scan.devicesById, [device.id]: device } }));

    setIsScanning(true);
    // The duration excludes the permission prompt, which startScan awaits.
    meter.startScan({ onDevice: addDevice, onError: stopScan }).then(() => {
      if (!isCancelled) timeoutId = setTimeout(() => stopScan(), SCAN_DURATION_MS);
    });
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
      meter.stopScan();
      setIsScanning(false);
    };
  }, [isScanning, meter, setIsScanning, stopScan]);

  // Rows stay in order of discovery, so that none moves under the user's finger.
  const devices = Object.values(devicesById);
  const hasFoundNothing = !isScanning && devices.length === 0;
  return {
    isScanning,
    devices,
    error: error ?? (hasFoundNothing ? new MeterError('nothingFound') : null),
    restartScan: () => setScan(NEW_SCAN),
    stopScan,
  };
}
