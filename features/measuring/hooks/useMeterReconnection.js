import { useEffect } from 'react';
import useMeter from './useMeter';

const RETRY_DELAY_MS = 3000;

/** While isEnabled, keeps trying to connect to the saved meter. The chip shows the outcome. */
export default function useMeterReconnection(isEnabled) {
  const { status, savedDevice, connectDevice } = useMeter();
  const device = isEnabled && status !== 'connected' ? savedDevice : null;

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
