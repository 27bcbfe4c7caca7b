import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import AppText from '../components/common/AppText';
import Columns from '../components/common/Columns';
import FormField from '../components/common/FormField';
import FormScreen from '../components/common/FormScreen';
import Section from '../components/common/Section';
import PriceField, { useOptionalPrice } from '../components/PriceField';
import { useServices } from '../contexts/ServicesContext';
import { useFormatters, useSettings } from '../contexts/SettingsContext';
import { savePrices } from '../features/quotes/services/savePrices';
import useSchemaForm from '../hooks/useSchemaForm';
import { getPriceName, getPriceUnitName } from '../lib/pricing/labels';
import { listFirstKitchenPrices } from '../lib/pricing/materialPrices';
import { createPercentSchema, createTextSchema } from '../utils/fieldSchemas';

/** The first-run set-up. Every field is optional, and has its place in Settings too. */
export default function SetupScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useSettings();
  const { formatNumber } = useFormatters();
  const { priceSchema, formatPrice } = useOptionalPrice();
  const lines = listFirstKitchenPrices(settings);
  const form = useSchemaForm(
    {
      workshopName: createTextSchema(t, { isOptional: true }).transform((name) => name ?? ''),
      defaultMarginPct: createPercentSchema(t, { isOptional: true }).transform(
        (percent) => percent ?? 0,
      ),
      prices: z.array(priceSchema),
    },
    {
      workshopName: settings.workshopName,
      defaultMarginPct: settings.defaultMarginPct ? formatNumber(settings.defaultMarginPct) : '',
      prices: lines.map((line) => formatPrice(line.priceCents)),
    },
  );

  function saveSetup({ prices, ...settingChanges }) {
    const pricedLines = lines.map((line, index) => ({ ...line, priceCents: prices[index] }));
    return savePrices(services, pricedLines, settingChanges);
  }

  function renderPriceFields(titleKey, sectionLines) {
    return (
      <Section title={t(titleKey)}>
        {chunk(sectionLines, 2).map((rowLines, rowIndex) => (
          <Columns key={rowIndex} isStackable>
            {rowLines.map((line) => {
              const name = `prices.${lines.indexOf(line)}`;
              return (
                <PriceField
                  key={name}
                  name={name}
                  label={getPriceName(t, line)}
                  hint={getPriceUnitName(t, line)}
                />
              );
            })}
          </Columns>
        ))}
      </Section>
    );
  }

  const [hardwareLines, materialLines] = partition(lines, { priceType: 'hardware' });
  return (
    <FormScreen title={t('quotes.setup.title')} form={form} onSubmit={saveSetup}>
      <AppText variant="secondary">{t('quotes.setup.hint')}</AppText>
      <FormField name="workshopName" label={t('settings.workshop.name')} autoCapitalize="words" />
      <FormField
        isNumeric
        name="defaultMarginPct"
        label={t('quotes.fields.marginPct')}
        hint={t('settings.quoteDefaults.marginHint')}
        unit="%"
      />
      {renderPriceFields('quotes.lines.material', materialLines)}
      {renderPriceFields('quotes.lines.hardware', hardwareLines)}
    </FormScreen>
  );
}
