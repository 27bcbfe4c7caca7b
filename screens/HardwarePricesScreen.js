import omitBy from 'lodash/omitBy';
import { useTranslation } from 'react-i18next';
import AppText from '../components/common/AppText';
import FormScreen from '../components/common/FormScreen';
import DamagedSettingBanner from '../components/DamagedSettingBanner';
import PriceField from '../components/PriceField';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import useOptionalPrice from '../hooks/useOptionalPrice';
import useSchemaForm from '../hooks/useSchemaForm';
import { getHardwareName } from '../lib/furniture/labels';
import { isPricedPerMetre } from '../lib/pricing/hardwarePrices';
import { getPriceFieldLabel } from '../lib/pricing/labels';
import { HARDWARE_TYPES } from '../lib/records/part';
import { updateSettings } from '../repositories/settings';

function getFieldLabel(t, type) {
  const line = { priceType: 'hardware', type };
  return isPricedPerMetre(type) ? getPriceFieldLabel(t, line) : getHardwareName(t, line);
}

export default function HardwarePricesScreen() {
  const { t } = useTranslation();
  const { database } = useServices();
  const { hardwarePrices } = useSettings();
  const { priceSchema, formatPrice } = useOptionalPrice();
  const form = useSchemaForm(
    Object.fromEntries(HARDWARE_TYPES.map((type) => [type, priceSchema])),
    Object.fromEntries(HARDWARE_TYPES.map((type) => [type, formatPrice(hardwarePrices[type])])),
  );

  function savePrices(pricesByType) {
    return database.runTransaction(updateSettings, {
      hardwarePrices: omitBy(pricesByType, (priceCents) => priceCents === null),
    });
  }

  return (
    <FormScreen title={t('settings.hardware.title')} form={form} onSubmit={savePrices}>
      <DamagedSettingBanner field="hardwarePrices" />
      <AppText variant="secondary">{t('settings.hardware.hint')}</AppText>
      {HARDWARE_TYPES.map((type) => (
        <PriceField key={type} name={type} label={getFieldLabel(t, type)} />
      ))}
    </FormScreen>
  );
}
