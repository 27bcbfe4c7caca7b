import { useIsFocused } from '@react-navigation/native';
import without from 'lodash/without';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { z } from 'zod';
import { MAX_LENGTH_MM, MIN_LENGTH_MM } from '../constants/limits';
import { parseJsonColumn } from '../repositories/sql';
import { UserError } from '../utils/UserError';
import { useIsCovered } from './ScreenCoverContext';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

const PREFERENCE_KEY = 'lastMeter';
const RETRY_DELAY_MS = 3000;
const deviceSchema = z.object({ id: z.string(), name: z.string().nullable() });

const MeterContext = createContext(null);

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

/** Holds the meter's link and its waiting readings above the navigator, so both outlive a screen. */
export function MeterProvider({ children }) {
  const { createId, haptics, meter, preferences } = useServices();
  const { showError } = useToast();
  const [savedDevice, setSavedDevice] = useState(null);
  const [linkState, setLinkState] = useState('idle');
  const [isScanning, setIsScanning] = useState(false);
  const [waitingReadings, setWaitingReadings] = useState([]);
  const readingListenersRef = useRef([]);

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
      const onReading = readingListenersRef.current.at(-1);
      if (onReading) return onReading(valueMm);
      const reading = { id: createId(), valueMm };
      setWaitingReadings((readings) => [reading, ...readings]);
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
  }, [createId, haptics, meter, showError]);

  const captureReadings = useCallback((onReading) => {
    readingListenersRef.current = [...readingListenersRef.current, onReading];
    return () => {
      readingListenersRef.current = without(readingListenersRef.current, onReading);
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
    waitingReadings,
    removeReading: (reading) => setWaitingReadings((readings) => without(readings, reading)),
    captureReadings,
    connectDevice,
    forgetDevice,
    setIsScanning,
  };
  return <MeterContext value={value}>{children}</MeterContext>;
}

/**
 * Returns the meter's state and actions. status is 'none', 'scanning', 'connected' or 'lost'.
 * waitingReadings is [{ id, valueMm }], newest first; each stays until removeReading(reading).
 */
export function useMeter() {
  return use(MeterContext);
}

/**
 * While isEnabled, passes each reading to onReading(valueMm), unless another screen or a bottom
 * sheet covers the caller. Of several callers, the last enabled takes it; with none, it waits.
 */
export function useMeterReadings(isEnabled, onReading) {
  const { captureReadings } = useMeter();
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  const isCapturing = isEnabled && isFocused && !isCovered;
  const handleReading = useEffectEvent(onReading);

  useEffect(
    () => (isCapturing ? captureReadings((valueMm) => handleReading(valueMm)) : undefined),
    [isCapturing, captureReadings],
  );
}

/** While isEnabled on the focused screen, keeps trying to connect to the saved meter. */
export function useMeterReconnection(isEnabled = true) {
  const { status, savedDevice, connectDevice } = useMeter();
  const isFocused = useIsFocused();
  const device = isEnabled && isFocused && status !== 'connected' ? savedDevice : null;

  useEffect(() => {
    if (!device) return undefined;
    let isCancelled = false;
    let timeoutId;

    function attemptConnection() {
      connectDevice(device).catch(() => {
        if (!isCancelled) timeoutId = setTimeout(attemptConnection, RETRY_DELAY_MS);
      });
    }

    attemptConnection();
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
    };
  }, [device, connectDevice]);
}
