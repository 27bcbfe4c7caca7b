import { useTranslation } from 'react-i18next';
import AppText from '../components/common/AppText';
import FormField from '../components/common/FormField';
import FormScreen from '../components/common/FormScreen';
import DamagedSettingBanner from '../components/DamagedSettingBanner';
import { useServices } from '../contexts/ServicesContext';
import { useFormatters, useSettings } from '../contexts/SettingsContext';
import TermsFields, { useTermsForm } from '../features/quotes/components/TermsFields';
import { updateSettings } from '../repositories/settings';
import { createPercentSchema } from '../utils/fieldSchemas';

export default function QuoteDefaultsScreen() {
  const { t } = useTranslation();
  const { database } = useServices();
  const settings = useSettings();
  const { formatNumber } = useFormatters();
  const form = useTermsForm(settings.defaultTerms, {
    fieldSchemas: { defaultMarginPct: createPercentSchema(t) },
    defaultValues: { defaultMarginPct: formatNumber(settings.defaultMarginPct) },
  });

  function saveDefaults({ defaultMarginPct, ...defaultTerms }) {
    return database.runTransaction(updateSettings, { defaultMarginPct, defaultTerms });
  }

  return (
    <FormScreen title={t('settings.quoteDefaults.title')} form={form} onSubmit={saveDefaults}>
      <DamagedSettingBanner field="defaultTerms" />
      <AppText variant="secondary">{t('settings.quoteDefaults.hint')}</AppText>
      <FormField
        isNumeric
        name="defaultMarginPct"
        label={t('quotes.fields.marginPct')}
        hint={t('settings.quoteDefaults.marginHint')}
        unit="%"
      />
      <TermsFields />
    </FormScreen>
  );
}
