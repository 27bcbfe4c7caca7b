import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters, useSettings } from '../contexts/SettingsContext';
import { createFormatters } from '../utils/formatters';

/**
 * Returns the translation function t with the formatters. A frozen quote or a payment passes its own
 * currency, which outlasts a change in Settings.
 */
export default function useI18n(currency) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const settings = useSettings();
  const isOtherCurrency = Boolean(currency) && currency !== settings.currency;
  return useMemo(
    () => ({
      t,
      ...(isOtherCurrency ? createFormatters({ locale: formatters.locale, currency }) : formatters),
    }),
    [t, formatters, currency, isOtherCurrency],
  );
}
