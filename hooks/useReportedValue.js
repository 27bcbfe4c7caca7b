import { useEffect, useEffectEvent } from 'react';

/** Calls the optional onChange with each new value, and with undefined when the caller unmounts. */
export default function useReportedValue(value, onChange) {
  const reportValue = useEffectEvent((nextValue) => onChange?.(nextValue));

  useEffect(() => {
    reportValue(value);
    return () => reportValue(undefined);
  }, [value]);
}
