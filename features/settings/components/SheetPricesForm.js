import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import AppText from '../../../components/common/AppText';
import Columns from '../../../components/common/Columns';
import FormField from '../../../components/common/FormField';
import FormScreen from '../../../components/common/FormScreen';
import FormSheet from '../../../components/common/FormSheet';
import Section from '../../../components/common/Section';
import PriceField from '../../../components/PriceField';
import { MIN_SHEET_SIZE_MM } from '../../../constants/settings';
import { useServices } from '../../../contexts/ServicesContext';
import { useSettings } from '../../../contexts/SettingsContext';
import useOptionalPrice from '../../../hooks/useOptionalPrice';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { getMaterialName } from '../../../lib/furniture/labels';
import { findFallbackPrice } from '../../../lib/pricing/sheetPrices';
import { createLengthSchema } from '../../../utils/fieldSchemas';
import { saveMaterialPrices } from '../services/saveMaterialPrices';
import SheetPriceRow from './SheetPriceRow';

/** Edits size, the { sheetWidthMm, sheetHeightMm } of material. */
function SheetSizeSheet({ material, size, onSubmit, onClose }) {
  const { t } = useTranslation();
  const lengthSchema = createLengthSchema(t, { minMm: MIN_SHEET_SIZE_MM });
  const form = useSchemaForm(
    { sheetWidthMm: lengthSchema, sheetHeightMm: lengthSchema },
    mapValues(size, String),
  );
  return (
    <FormSheet
      title={t('settings.sheets.size')}
      subtitle={getMaterialName(t, material)}
      form={form}
      submitLabel={t('common.ok')}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <Columns>
        <FormField isNumeric name="sheetWidthMm" label={t('settings.sheets.length')} unit="mm" />
        <FormField isNumeric name="sheetHeightMm" label={t('common.sizes.widthMm')} unit="mm" />
      </Columns>
      <AppText variant="secondary">{t('settings.sheets.grainHint')}</AppText>
    </FormSheet>
  );
}

export default function SheetPricesForm({ sheetPrices }) {
  const { t } = useTranslation();
  const services = useServices();
  const { bandPriceCentsPerM } = useSettings();
  const { priceSchema, formatPrice } = useOptionalPrice();
  const [resizedRow, setResizedRow] = useState(null);
  const form = useSchemaForm(
    { rows: z.array(z.looseObject({ priceCents: priceSchema })), bandPriceCentsPerM: priceSchema },
    {
      rows: sheetPrices.map((sheetPrice) => ({
        material: pick(sheetPrice, ['thicknessMm', 'finish']),
        size: pick(sheetPrice, ['sheetWidthMm', 'sheetHeightMm']),
        priceCents: formatPrice(sheetPrice.priceCents),
      })),
      bandPriceCentsPerM: formatPrice(bandPriceCentsPerM),
    },
  );
  const rows = useWatch({ control: form.control, name: 'rows' }).map((row, index) => ({
    ...row,
    index,
  }));
  const typedPrices = rows.map(({ material, priceCents }) => ({
    ...material,
    priceCents: priceSchema.safeParse(priceCents).data,
  }));

  function savePrices(values) {
    return saveMaterialPrices(services, {
      sheetPrices: values.rows.map(({ material, size, priceCents }) => ({
        ...material,
        ...size,
        priceCents,
      })),
      bandPriceCentsPerM: values.bandPriceCentsPerM,
    });
  }

  function applySize(size) {
    form.setValue(`rows.${resizedRow.index}.size`, size, { shouldDirty: true });
    setResizedRow(null);
  }

  function renderRow(row) {
    return (
      <SheetPriceRow
        key={row.index}
        priceFieldName={`rows.${row.index}.priceCents`}
        material={row.material}
        size={row.size}
        fallback={findFallbackPrice(typedPrices, row.material)}
        onEditSize={() => setResizedRow(row)}
      />
    );
  }

  const sizeSheet = resizedRow && (
    <SheetSizeSheet
      material={resizedRow.material}
      size={resizedRow.size}
      onSubmit={applySize}
      onClose={() => setResizedRow(null)}
    />
  );

  return (
    <FormScreen
      title={t('settings.sheets.title')}
      form={form}
      sheet={sizeSheet}
      onSubmit={savePrices}
    >
      {Object.entries(groupBy(rows, 'material.thicknessMm')).map(([thicknessMm, thicknessRows]) => (
        <Section key={thicknessMm} title={t('settings.sheets.section', { thicknessMm })}>
          {thicknessRows.map(renderRow)}
        </Section>
      ))}
      <Section title={t('settings.sheets.banding')}>
        <PriceField name="bandPriceCentsPerM" label={t('settings.sheets.bandPrice')} />
      </Section>
    </FormScreen>
  );
}
