import { Fragment } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import Columns from '../components/common/Columns';
import FormScreen from '../components/common/FormScreen';
import Section from '../components/common/Section';
import DamagedSettingBanner from '../components/DamagedSettingBanner';
import PriceField, { useOptionalPrice } from '../components/PriceField';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import OptionalPrices from '../features/settings/components/OptionalPrices';
import useSchemaForm from '../hooks/useSchemaForm';
import { getHardwareName } from '../lib/furniture/labels';
import {
  getHardwarePrice,
  getHardwarePriceKey,
  isPricedPerMetre,
  listHardwareSizes,
  listPriceableHardware,
} from '../lib/pricing/hardwarePrices';
import { getPriceFieldLabel } from '../lib/pricing/labels';
import { HARDWARE_TYPES } from '../lib/records/part';
import { updateSettings } from '../repositories/settings';

function getFieldLabel(t, type) {
  const line = { priceType: 'hardware', type };
  return isPricedPerMetre(type) ? getPriceFieldLabel(t, line) : getHardwareName(t, line);
}

/** The standard and soft-close price of each arm or length of type. */
function SizePrices({ type }) {
  const { t } = useTranslation();
  const storedPrices = useSettings().hardwarePrices;
  const { priceRecordSchema } = useOptionalPrice();
  const typedPrices = priceRecordSchema.safeParse(useWatch({ name: 'hardwarePrices' })).data ?? {};

  function renderField(item, label) {
    return (
      <PriceField
        name={`hardwarePrices.${getHardwarePriceKey(item)}`}
        label={label}
        aria-label={getHardwareName(t, item)}
        fallbackCents={getHardwarePrice(typedPrices, item)}
      />
    );
  }

  const softCloseItem = { type, isSoftClose: true };
  return (
    <OptionalPrices
      label={t(`materials.hardware.morePrices.${type}`)}
      hasPrices={Object.keys(storedPrices).some((key) => key.startsWith(`${type}:`))}
    >
      <Card>
        {renderField(softCloseItem, getHardwareName(t, softCloseItem))}
        {listHardwareSizes(type).map((item) => (
          <Section key={getHardwarePriceKey(item)} title={getHardwareName(t, item)}>
            <Columns isStackable>
              {renderField(item, t('materials.hardware.standard'))}
              {renderField({ ...item, isSoftClose: true }, t('materials.hardware.softClose'))}
            </Columns>
          </Section>
        ))}
      </Card>
    </OptionalPrices>
  );
}

export default function HardwarePricesScreen() {
  const { t } = useTranslation();
  const { database } = useServices();
  const { hardwarePrices } = useSettings();
  const { priceRecordSchema, formatPriceRecord } = useOptionalPrice();
  const priceKeys = listPriceableHardware().map(getHardwarePriceKey);
  const form = useSchemaForm(
    { hardwarePrices: priceRecordSchema },
    { hardwarePrices: formatPriceRecord(priceKeys, hardwarePrices) },
  );

  return (
    <FormScreen
      title={t('settings.hardware.title')}
      form={form}
      onSubmit={(changes) => database.runTransaction(updateSettings, changes)}
    >
      <DamagedSettingBanner field="hardwarePrices" />
      <AppText variant="secondary">{t('settings.hardware.hint')}</AppText>
      {HARDWARE_TYPES.map((type) => (
        <Fragment key={type}>
          <PriceField name={`hardwarePrices.${type}`} label={getFieldLabel(t, type)} />
          {listHardwareSizes(type).length > 0 && <SizePrices type={type} />}
        </Fragment>
      ))}
    </FormScreen>
  );
}
