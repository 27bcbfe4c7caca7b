import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import ChoiceField from '../components/common/ChoiceField';
import FormField from '../components/common/FormField';
import FormScreen from '../components/common/FormScreen';
import TaxIdField from '../components/TaxIdField';
import { CURRENCY_SYMBOLS, LANGUAGE_NAMES } from '../constants/settings';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import LogoField from '../features/settings/components/LogoField';
import { saveWorkshop } from '../features/settings/services/saveWorkshop';
import useSchemaForm from '../hooks/useSchemaForm';
import { createTextSchema } from '../utils/fieldSchemas';

const CURRENCY_OPTIONS = Object.entries(CURRENCY_SYMBOLS).map(([value, symbol]) => ({
  value,
  label: `${symbol} ${value}`,
}));
const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export default function WorkshopScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useSettings();
  const optionalTextSchema = createTextSchema(t, { isOptional: true });
  const form = useSchemaForm(
    {
      logo: z.any(),
      workshopName: optionalTextSchema.transform((name) => name ?? ''),
      phone: optionalTextSchema,
      address: optionalTextSchema,
      taxId: optionalTextSchema,
      currency: z.string(),
      language: z.string().nullable(),
    },
    {
      logo: settings.logoPath && { path: settings.logoPath },
      workshopName: settings.workshopName,
      phone: settings.phone ?? '',
      address: settings.address ?? '',
      taxId: settings.taxId ?? '',
      currency: settings.currency,
      language: settings.language,
    },
  );

  return (
    <FormScreen
      title={t('settings.workshop.title')}
      form={form}
      onSubmit={(values) => saveWorkshop(services, values)}
    >
      <LogoField name="logo" />
      <FormField name="workshopName" label={t('settings.workshop.name')} autoCapitalize="words" />
      <FormField name="phone" label={t('settings.workshop.phone')} inputMode="tel" />
      <FormField name="address" label={t('settings.workshop.address')} autoCapitalize="words" />
      <TaxIdField />
      <ChoiceField
        name="currency"
        label={t('settings.workshop.currency')}
        hint={t('settings.workshop.currencyHint')}
        options={CURRENCY_OPTIONS}
      />
      <ChoiceField
        name="language"
        label={t('settings.workshop.language')}
        hint={t('settings.workshop.languageHint')}
        options={[
          { value: null, label: t('settings.workshop.phoneLanguage') },
          ...LANGUAGE_OPTIONS,
        ]}
      />
    </FormScreen>
  );
}
