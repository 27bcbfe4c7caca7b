import { CURRENCY_SYMBOLS } from '../constants/settings';
import { useSettings } from '../contexts/SettingsContext';
import AppText from './common/AppText';

/** The symbol of currency, or else of the workshop's, for the leading slot of a money field. */
export default function CurrencySymbol({ currency }) {
  const settings = useSettings();
  return <AppText variant="caption">{CURRENCY_SYMBOLS[currency ?? settings.currency]}</AppText>;
}
