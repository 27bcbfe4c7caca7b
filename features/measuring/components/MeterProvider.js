import { useCallback, useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import { MAX_LENGTH_MM, MIN_LENGTH_MM } from '../../../constants/limits';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { parseJsonColumn } from '../../../repositories/sql';
import { UserError } from '../../../utils/UserError';
import { MeterContext } from '../hooks/useMeter';

const PREFERENCE_KEY = 'lastMeter';
const deviceSchema = z.object({ id: z.string(), name: z.string().nullable() });

/** Returns { id, name } of the last connected meter, or null. */
async function readSavedMeter(preferences) {
  return parseJsonColumn(deviceSchema, await preferences.getItem(PREFERENCE_KEY)) ?? null;
}

function writeSavedMeter(preferences, { id, name }) {
  return preferences.setItem(PREFERENCE_KEY, JSON.stringify({ id, name }));
}

function removeSavedMeter(preferences) {
  return preferences.removeItem(PREFERENCE_KEY);
}

/** linkState is 'idle' until the first attempt to connect ends, then 'connected' or 'lost'. */
function getStatus({ linkState, isScanning, savedDevice }) {
  if (linkState === 'connected') return 'connected';
  if (isScanning) return 'scanning';
  if (!savedDevice) return 'none';
  return linkState === 'lost' ? 'lost' : 'scanning';
}

/** Holds the meter's link and its unplaced reading above the navigator, so both outlive a note. */
export default function MeterProvider({ children }) {
  const { haptics, meter, preferences } = useServices();
  const { showError } = useToast();
  const [savedDevice, setSavedDevice] = useState(null);
  const [linkState, setLinkState] = useState('idle');
  const [isScanning, setIsScanning] = useState(false);
  const [lastReadingMm, setLastReadingMm] = useState(null);
  const readingTargetRef = useRef(null);

  useEffect(() => {
    readSavedMeter(preferences).then(setSavedDevice, showError);
  }, [preferences, showError]);

  useEffect(() => {
    function handleReading(readingMm) {
      const valueMm = Math.round(readingMm);
      if (valueMm < MIN_LENGTH_MM || valueMm > MAX_LENGTH_MM) {
        const values = { valueMm, minMm: MIN_LENGTH_MM, maxMm: MAX_LENGTH_MM };
        return showError(new UserError('measuring.meter.outOfRange', values));
      }
      haptics.playTick();
      setLastReadingMm(readingTargetRef.current ? null : valueMm);
      readingTargetRef.current?.(valueMm);
    }

    const unsubscribers = [
      meter.onReading(handleReading),
      meter.onReadingError(showError),
      meter.onLinkLost(() => setLinkState('lost')),
    ];
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      meter.disconnect();
    };
  }, [haptics, meter, showError]);

  /** Sends readings to onReading instead of lastReadingMm. Returns the function that stops it. */
  const captureReadings = useCallback((onReading) => {
    readingTargetRef.current = onReading;
    return () => {
      readingTargetRef.current = null;
    };
  }, []);

  const connectDevice = useCallback(
    async (device) => {
      try {
        await meter.connect(device.id);
      } catch (error) {
        setLinkState('lost');
        throw error;
      }
      setLinkState('connected');
      setSavedDevice(device);
      writeSavedMeter(preferences, device).catch(showError);
    },
    [meter, preferences, showError],
  );

  async function forgetDevice() {
    await removeSavedMeter(preferences);
    setSavedDevice(null);
    setLinkState('idle');
    await meter.disconnect();
  }

  const value = {
    status: getStatus({ linkState, isScanning, savedDevice }),
    savedDevice,
    lastReadingMm,
    clearLastReading: () => setLastReadingMm(null),
    captureReadings,
    connectDevice,
    forgetDevice,
    setIsScanning,
  };
  return <MeterContext value={value}>{children}</MeterContext>;
}
