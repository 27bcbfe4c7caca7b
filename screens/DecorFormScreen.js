import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import ColorField from '../components/ColorField';
import AppText from '../components/common/AppText';
import ChoiceField from '../components/common/ChoiceField';
import FormField from '../components/common/FormField';
import FormScreen from '../components/common/FormScreen';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import PriceField, { useOptionalPrice } from '../components/PriceField';
import { BOARD_FINISHES } from '../constants/materials';
import { FINISH_COLORS } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import { BandPriceFields } from '../features/settings/components/OptionalPrices';
import { listPriceRows } from '../features/settings/services/priceList';
import useQuery from '../hooks/useQuery';
import useSchemaForm from '../hooks/useSchemaForm';
import { findDecorByName, getDecorName } from '../lib/materials/labels';
import { getSheetPrice } from '../lib/pricing/materialPrices';
import { BAND_TYPES } from '../lib/records/decor';
import { saveDecor } from '../repositories/decors';
import { createTextSchema } from '../utils/fieldSchemas';
import { UserError } from '../utils/UserError';

const NEW_DECOR = {
  finish: 'woodgrain',
  name: '',
  color: FINISH_COLORS.woodgrain,
  sheetPrices: {},
  bandPrices: {},
  isArchived: false,
};

/** decor has the prices as they are typed. A blank field shows the price that it gets. */
function DecorPriceFields({ decor, thicknessesMm }) {
  const { t } = useTranslation();
  const priceList = { ...useSettings(), decors: [decor] };
  const surface = { finish: decor.finish, decor };
  return (
    <>
      <Section title={t('materials.decors.sheetPrices')}>
        <AppText variant="secondary">{t('materials.decors.priceHint')}</AppText>
        {thicknessesMm.map((thicknessMm) => (
          <PriceField
            key={thicknessMm}
            name={`sheetPrices.${thicknessMm}`}
            label={t('materials.decors.sheet', { thicknessMm })}
            fallbackCents={getSheetPrice(priceList, { ...surface, thicknessMm }).priceCents}
          />
        ))}
      </Section>
      <Section title={t('settings.sheets.bandPrice')}>
        <BandPriceFields name="bandPrices" surface={surface} priceList={priceList} />
      </Section>
    </>
  );
}

/** Edits the decor decorId, or else a new one. priceRows give the thicknesses to ask a price for. */
function DecorForm({ decorId, priceRows }) {
  const { t } = useTranslation();
  const { createId, database } = useServices();
  const { decors } = useSettings();
  const { priceRecordSchema, formatPriceRecord } = useOptionalPrice();
  const [decor] = useState(
    () => decors.find(({ id }) => id === decorId) ?? { ...NEW_DECOR, id: createId() },
  );
  const initialName = getDecorName(t, decor);
  const thicknessesMm = sortBy(
    union(
      priceRows.map((row) => row.thicknessMm),
      Object.keys(decor.sheetPrices).map(Number),
    ),
  );
  const form = useSchemaForm(
    {
      name: createTextSchema(t),
      finish: z.string(),
      color: z.string(),
      sheetPrices: priceRecordSchema,
      bandPrices: priceRecordSchema,
      isArchived: z.boolean(),
    },
    {
      ...decor,
      name: initialName,
      sheetPrices: formatPriceRecord(thicknessesMm, decor.sheetPrices),
      bandPrices: formatPriceRecord(BAND_TYPES, decor.bandPrices),
    },
  );
  const { control } = form;
  const colorField = useController({ control, name: 'color' }).field;
  const [finish, sheetTexts, bandTexts] = useWatch({
    control,
    name: ['finish', 'sheetPrices', 'bandPrices'],
  });
  const typedDecor = {
    ...decor,
    finish,
    sheetPrices: priceRecordSchema.safeParse(sheetTexts).data ?? {},
    bandPrices: priceRecordSchema.safeParse(bandTexts).data ?? {},
  };

  function saveValues(values) {
    const isRenamed = values.name !== initialName;
    const otherDecors = decors.filter(({ id }) => id !== decor.id);
    if (isRenamed && findDecorByName(t, otherDecors, values)) {
      throw new UserError('materials.decors.duplicateName', { name: values.name });
    }
    // A swatch that keeps its name stays translated.
    const name = isRenamed ? values.name : decor.name;
    return database.runTransaction(saveDecor, { ...values, id: decor.id, name });
  }

  return (
    <FormScreen
      title={initialName || t('materials.decors.new')}
      subtitle={decorId && t(`common.finishes.${finish}`)}
      form={form}
      onSubmit={saveValues}
    >
      <FormField
        name="name"
        label={t('materials.decors.name')}
        hint={t(decorId ? 'materials.decors.changeHint' : 'materials.decors.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {!decorId && (
        <ChoiceField
          name="finish"
          label={t('cutting.columns.finish')}
          options={BOARD_FINISHES.map((value) => ({ value, label: t(`common.finishes.${value}`) }))}
        />
      )}
      <ColorField hasSwatches value={colorField.value} onChange={colorField.onChange} />
      <DecorPriceFields decor={typedDecor} thicknessesMm={thicknessesMm} />
      {decorId && (
        <ChoiceField
          name="isArchived"
          label={t('materials.decors.visibility')}
          hint={t('materials.decors.hiddenHint')}
          options={[
            { value: false, label: t('materials.decors.shown') },
            { value: true, label: t('materials.decors.hidden') },
          ]}
        />
      )}
    </FormScreen>
  );
}

export default function DecorFormScreen({ route }) {
  const { t } = useTranslation();
  const result = useQuery(listPriceRows);

  if (result.data) return <DecorForm decorId={route.params?.decorId} priceRows={result.data} />;
  return (
    <Screen title={t('materials.decors.title')}>
      <QueryResult result={result} />
    </Screen>
  );
}
