import groupBy from 'lodash/groupBy';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { memo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Columns from '../components/common/Columns';
import FormField from '../components/common/FormField';
import FormScreen from '../components/common/FormScreen';
import FormSheet from '../components/common/FormSheet';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import DamagedSettingBanner from '../components/DamagedSettingBanner';
import PriceField, { useOptionalPrice } from '../components/PriceField';
import { BOARD_FINISHES } from '../constants/materials';
import { MIN_SHEET_SIZE_MM } from '../constants/settings';
import { SPACING, TOUCH_TARGET_SIZE } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import OptionalPrices, { BandPriceFields } from '../features/settings/components/OptionalPrices';
import { listPriceRows, saveMaterialPrices } from '../features/settings/services/priceList';
import useQuery from '../hooks/useQuery';
import useSchemaForm from '../hooks/useSchemaForm';
import { getMaterialName } from '../lib/furniture/labels';
import { GLAZING_PRICE_FIELDS } from '../lib/pricing/materialPrices';
import { findFallbackPrice } from '../lib/pricing/sheetPrices';
import { BAND_TYPES } from '../lib/records/decor';
import { createLengthSchema } from '../utils/fieldSchemas';

/** The price and sheet size of a row. The form renders at each keystroke, so its rows are memoised. */
const SheetPriceRow = memo(function SheetPriceRow({ index, material, size, fallback, onEditSize }) {
  const { t } = useTranslation();
  const name = getMaterialName(t, material);
  const sizeText = `${size.sheetWidthMm} × ${size.sheetHeightMm}`;
  return (
    <Columns>
      <PriceField
        name={`rows.${index}.priceCents`}
        label={t(`common.finishes.${material.finish}`)}
        aria-label={name}
        fallbackCents={fallback?.priceCents}
        hint={fallback && t('settings.sheets.fallbackHint', fallback)}
      />
      <View style={styles.size}>
        <AppText variant="secondary">{t('settings.sheets.sizeInMm')}</AppText>
        <Button
          variant="secondary"
          label={sizeText}
          aria-label={t('settings.sheets.sizeOf', { name, size: sizeText })}
          style={styles.sizeButton}
          onPress={() => onEditSize(index)}
        />
      </View>
    </Columns>
  );
}, isEqual);

/** Edits size, the { sheetWidthMm, sheetHeightMm } of material. */
function SheetSizeBottomSheet({ material, size, onSubmit, onClose }) {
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

function FinishBandPrices() {
  const { t } = useTranslation();
  const storedPrices = useSettings().bandPrices;
  const { priceSchema, priceRecordSchema } = useOptionalPrice();
  const [generalText, textsByFinish] = useWatch({ name: ['bandPriceCentsPerM', 'bandPrices'] });
  const typedPrices = {
    bandPriceCentsPerM: priceSchema.safeParse(generalText).data,
    bandPrices: mapValues(textsByFinish, (texts) => priceRecordSchema.safeParse(texts).data),
  };
  return (
    <OptionalPrices
      label={t('materials.bands.morePrices')}
      hasPrices={!Object.values(storedPrices).every(isEmpty)}
    >
      {BOARD_FINISHES.map((finish) => (
        <Section
          key={finish}
          title={t('materials.bands.finishPrices', { finish: t(`common.finishes.${finish}`) })}
        >
          <BandPriceFields
            name={`bandPrices.${finish}`}
            surface={{ finish }}
            priceList={typedPrices}
          />
        </Section>
      ))}
    </OptionalPrices>
  );
}

function GlazingPrices() {
  const { t } = useTranslation();
  const settings = useSettings();
  const fields = Object.entries(GLAZING_PRICE_FIELDS);
  return (
    <OptionalPrices
      label={t('materials.glazing.title')}
      hasPrices={fields.some(([, name]) => settings[name] !== null)}
    >
      <Section title={t('materials.glazing.prices')}>
        <Columns>
          {fields.map(([finish, name]) => (
            <PriceField key={name} name={name} label={t(`common.finishes.${finish}`)} />
          ))}
        </Columns>
      </Section>
    </OptionalPrices>
  );
}

function SheetPricesForm({ sheetPrices }) {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useSettings();
  const { priceSchema, formatPrice, priceRecordSchema, formatPriceRecord } = useOptionalPrice();
  const singlePrices = pick(settings, [
    'bandPriceCentsPerM',
    ...Object.values(GLAZING_PRICE_FIELDS),
  ]);
  const [resizedIndex, setResizedIndex] = useState(null);
  const form = useSchemaForm(
    {
      rows: z.array(z.looseObject({ priceCents: priceSchema })),
      ...mapValues(singlePrices, () => priceSchema),
      bandPrices: z.record(z.string(), priceRecordSchema),
    },
    {
      rows: sheetPrices.map((sheetPrice) => ({
        material: pick(sheetPrice, ['thicknessMm', 'finish']),
        size: pick(sheetPrice, ['sheetWidthMm', 'sheetHeightMm']),
        priceCents: formatPrice(sheetPrice.priceCents),
      })),
      ...mapValues(singlePrices, (priceCents) => formatPrice(priceCents)),
      bandPrices: Object.fromEntries(
        BOARD_FINISHES.map((finish) => [
          finish,
          formatPriceRecord(BAND_TYPES, settings.bandPrices[finish]),
        ]),
      ),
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

  function savePrices({ rows: parsedRows, ...otherPrices }) {
    return saveMaterialPrices(services, {
      sheetPrices: parsedRows.map(({ material, size, priceCents }) => ({
        ...material,
        ...size,
        priceCents,
      })),
      ...otherPrices,
    });
  }

  function applySize(size) {
    form.setValue(`rows.${resizedIndex}.size`, size, { shouldDirty: true });
    setResizedIndex(null);
  }

  function renderRow(row) {
    return (
      <SheetPriceRow
        key={row.index}
        index={row.index}
        material={row.material}
        size={row.size}
        fallback={findFallbackPrice(typedPrices, row.material)}
        onEditSize={setResizedIndex}
      />
    );
  }

  const resizedRow = rows[resizedIndex];
  const sizeBottomSheet = resizedRow && (
    <SheetSizeBottomSheet
      material={resizedRow.material}
      size={resizedRow.size}
      onSubmit={applySize}
      onClose={() => setResizedIndex(null)}
    />
  );

  return (
    <FormScreen
      title={t('settings.sheets.title')}
      form={form}
      bottomSheet={sizeBottomSheet}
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
      <DamagedSettingBanner field="bandPrices" />
      <FinishBandPrices />
      <GlazingPrices />
    </FormScreen>
  );
}

export default function SheetPricesScreen() {
  const { t } = useTranslation();
  const result = useQuery(listPriceRows);

  if (result.data) return <SheetPricesForm sheetPrices={result.data} />;
  return (
    <Screen title={t('settings.sheets.title')}>
      <QueryResult result={result} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  size: { gap: SPACING.xs },
  // The height of the adjacent TextField, including its border.
  sizeButton: { flexGrow: 0, minHeight: TOUCH_TARGET_SIZE + 2, paddingHorizontal: 0 },
});
