import { useEffect, useState } from 'react';
import useForeground from '../../../hooks/useForeground';
import { toDay } from '../../../lib/agenda/days';

const REFRESH_INTERVAL_MS = 60000;

function getToday() {
  return toDay(new Date());
}

/** Returns the current day, which changes at midnight and on return to the foreground. */
export default function useToday() {
  const [today, setToday] = useState(getToday);

  useForeground(() => setToday(getToday()));
  useEffect(() => {
    const intervalId = setInterval(() => setToday(getToday()), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return today;
}
