import { useEffect, useEffectEvent, useState } from 'react';
import { toDay } from '../lib/agenda/days';
import useForeground from './useForeground';

const CHECK_INTERVAL_MS = 30000;

function getToday() {
  return toDay(new Date());
}

/** Calls onChange at midnight, and on return to the foreground, when any time may have passed. */
export function useDayChange(onChange) {
  const handleChange = useEffectEvent(onChange);
  useForeground(onChange);

  useEffect(() => {
    let day = getToday();
    const intervalId = setInterval(() => {
      if (day === getToday()) return;
      day = getToday();
      handleChange();
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
}

export default function useToday() {
  const [today, setToday] = useState(getToday);
  useDayChange(() => setToday(getToday()));
  return today;
}
