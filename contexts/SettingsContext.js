import isEqual from 'lodash/isEqual';
import { createContext, use, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveFormatLocale, resolveLanguage } from '../locales';
import { getSettings } from '../repositories/settings';
import { createFormatters } from '../utils/formatters';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

const SettingsContext = createContext(null);
const FormattersContext = createContext(null);

export function SettingsProvider({ initialSettings, children }) {
  const { database, localization } = useServices();
  const { i18n } = useTranslation();
  const { showError } = useToast();
  const [settings, setSettings] = useState(initialSettings);

  useEffect(() => {
    async function reloadSettings() {
      const storedSettings = await database.runQuery(getSettings);
      setSettings((previous) => (isEqual(previous, storedSettings) ? previous : storedSettings));
    }
    return database.subscribe(() => reloadSettings().catch(showError));
  }, [database, showError]);

  const { currency } = settings;
  const phoneLocales = localization.listLocales();
  const language = settings.language ?? resolveLanguage(phoneLocales);
  const locale = resolveFormatLocale(phoneLocales, language);
  const formatters = useMemo(() => createFormatters({ locale, currency }), [locale, currency]);

  useLayoutEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <SettingsContext value={settings}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </SettingsContext>
  );
}

/** Returns the stored settings. The object changes identity only when a value changes. */
export function useSettings() {
  return use(SettingsContext);
}

export function useFormatters() {
  return use(FormattersContext);
}
