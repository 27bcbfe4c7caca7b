import { useMemo } from 'react';
import { useFormatters } from '../../../contexts/SettingsContext';
import { createFormatters } from '../../../utils/formatters';

/** Returns formatMoney for the currency of a frozen quote, or for the current one if it is unset. */
export default function useMoneyFormatter(currency) {
  const { locale, formatMoney } = useFormatters();
  return useMemo(
    () => (currency ? createFormatters({ locale, currency }).formatMoney : formatMoney),
    [locale, currency, formatMoney],
  );
}
