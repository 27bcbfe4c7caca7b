import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import AppText from '../../../components/common/AppText';
import FormSheet from '../../../components/common/FormSheet';
import DamagedSettingBanner from '../../../components/DamagedSettingBanner';
import PriceField from '../../../components/PriceField';
import { useServices } from '../../../contexts/ServicesContext';
import useOptionalPrice from '../../../hooks/useOptionalPrice';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { getPriceFieldLabel } from '../../../lib/pricing/labels';
import { savePrices } from '../services/savePrices';

/** Fills the blank entries of the price list without leaving the quote. lines are cost lines. */
export default function MissingPricesSheet({ lines, onClose }) {
  const { t } = useTranslation();
  const services = useServices();
  const { priceSchema } = useOptionalPrice();
  const form = useSchemaForm({ prices: z.array(priceSchema) }, { prices: lines.map(() => '') });

  async function saveAndClose({ prices }) {
    const pricedLines = lines.map((line, index) => ({ ...line, priceCents: prices[index] }));
    await savePrices(services, pricedLines);
    onClose();
  }

  return (
    <FormSheet
      title={t('quotes.missingPrices.title')}
      form={form}
      onSubmit={saveAndClose}
      onClose={onClose}
    >
      <DamagedSettingBanner field="hardwarePrices" />
      <AppText variant="secondary">{t('quotes.missingPrices.hint')}</AppText>
      {lines.map((line, index) => (
        <PriceField
          key={index}
          name={`prices.${index}`}
          label={getPriceFieldLabel(t, line)}
          autoFocus={index === 0}
        />
      ))}
    </FormSheet>
  );
}
