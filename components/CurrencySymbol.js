import { CURRENCY_SYMBOLS } from '../constants/settings';
import { useSettings } from '../contexts/SettingsContext';
import AppText from './common/AppText';

/** The symbol of the workshop's currency, for the leading slot of a money field. */
export default function CurrencySymbol() {
  const { currency } = useSettings();
  return <AppText variant="caption">{CURRENCY_SYMBOLS[currency]}</AppText>;
}
