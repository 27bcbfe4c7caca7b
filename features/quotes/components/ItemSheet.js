import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import Button from '../../../components/common/Button';
import Choice from '../../../components/common/Choice';
import ChoiceField from '../../../components/common/ChoiceField';
import Columns from '../../../components/common/Columns';
import FormField from '../../../components/common/FormField';
import FormSheet from '../../../components/common/FormSheet';
import { CurrencySymbol, useOptionalPrice } from '../../../components/PriceField';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters } from '../../../contexts/SettingsContext';
import useAction from '../../../hooks/useAction';
import useI18n from '../../../hooks/useI18n';
import useQuery from '../../../hooks/useQuery';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { describeQuantity } from '../../../lib/pricing/labels';
import { ITEM_UNITS } from '../../../lib/records/quote';
import { listWorktops } from '../../../lib/rooms/worktops';
import { deleteDraftItem, listRememberedItems } from '../../../repositories/quotes';
import {
  createMoneySchema,
  createQuantitySchema,
  createTextSchema,
} from '../../../utils/fieldSchemas';
import { saveItem } from '../services/quoteLifecycle';

const MAX_SUGGESTION_COUNT = 6;
const NEW_ITEM = {
  roomId: null,
  description: '',
  quantity: 1,
  unit: 'unit',
  unitCostCents: null,
  hasMargin: true,
};

/** suggestions is [{ label, values }]. A tap writes the values to their fields. */
function Suggestions({ suggestions }) {
  const { setValue } = useFormContext();

  function fillFields(values) {
    for (const [name, value] of Object.entries(values)) {
      setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  if (suggestions.length === 0) return null;
  return (
    <View style={styles.suggestions}>
      {suggestions.map(({ label, values }) => (
        <Choice
          key={label}
          role="button"
          label={label}
          style={styles.suggestion}
          onPress={() => fillFields(values)}
        />
      ))}
    </View>
  );
}

function RememberedItems() {
  const { formatAmount } = useFormatters();
  const query = useWatch({ name: 'description' });
  const { data: items = [] } = useQuery(listRememberedItems, {
    query,
    limit: MAX_SUGGESTION_COUNT,
  });
  const suggestions = items.map(({ description, unit, unitCostCents, hasMargin }) => ({
    label: description,
    values: { description, unit, hasMargin, unitCostCents: formatAmount(unitCostCents) },
  }));
  return <Suggestions suggestions={suggestions} />;
}

/** Offers the worktop length of the item's room, or of all rooms, and the quote's sheet count. */
function MeasuredQuantities({ pricing: { designs, cutPlan } }) {
  const i18n = useI18n();
  const roomId = useWatch({ name: 'roomId' });
  const worktops = designs
    .filter(({ room }) => roomId === null || room.id === roomId)
    .flatMap(listWorktops);
  const quantities = [
    { source: 'worktop', quantity: sumBy(worktops, 'lengthMm') / 1000, unit: 'metre' },
    { source: 'cutList', quantity: cutPlan.sheetCount, unit: 'sheet' },
  ];
  const suggestions = quantities
    .filter(({ quantity }) => quantity > 0)
    .map(({ source, quantity, unit }) => ({
      label: i18n.t(`quotes.items.sources.${source}`, {
        quantity: describeQuantity(i18n, { quantity, unit }),
      }),
      values: { quantity: i18n.formatQuantity(quantity), unit },
    }));
  return <Suggestions suggestions={suggestions} />;
}

/** Edits item of a draft, or adds one. pricing is the draft's result of priceQuote, if it has one. */
export default function ItemSheet({ quote, item = NEW_ITEM, pricing, onClose }) {
  const { t } = useTranslation();
  const services = useServices();
  const { formatQuantity, decimalSeparator } = useFormatters();
  const { formatPrice } = useOptionalPrice();
  const [id] = useState(() => item.id ?? services.createId());
  const form = useSchemaForm(
    {
      description: createTextSchema(t),
      roomId: z.string().nullable(),
      quantity: createQuantitySchema(t, { decimalSeparator }),
      unit: z.enum(ITEM_UNITS),
      unitCostCents: createMoneySchema(t, { decimalSeparator }),
      hasMargin: z.boolean(),
    },
    {
      ...item,
      quantity: formatQuantity(item.quantity),
      unitCostCents: formatPrice(item.unitCostCents),
    },
  );
  const roomOptions = [
    { value: null, label: t('quotes.items.wholeProject') },
    ...quote.rooms
      .filter((room) => room.isIncluded)
      .map(({ roomId, name }) => ({ value: roomId, label: name })),
  ];

  async function saveAndClose(values) {
    await saveItem(services, quote.id, { id, ...values });
    onClose();
  }

  const [deleteAndClose] = useAction(async () => {
    await services.database.runTransaction(deleteDraftItem, quote.id, id);
    onClose();
  });

  return (
    <FormSheet
      title={t(item.id ? 'quotes.items.edit' : 'quotes.items.new')}
      form={form}
      onSubmit={saveAndClose}
      onClose={onClose}
    >
      <FormField
        name="description"
        label={t('quotes.items.description')}
        placeholder={t('quotes.items.example')}
      />
      {!item.id && <RememberedItems />}
      {quote.rooms.length > 1 && (
        <ChoiceField name="roomId" label={t('quotes.items.room')} options={roomOptions} />
      )}
      <Columns>
        <FormField isNumeric name="quantity" label={t('quotes.items.quantity')} />
        <FormField
          isNumeric
          name="unitCostCents"
          label={t('quotes.items.unitCost')}
          leading={<CurrencySymbol />}
        />
      </Columns>
      {pricing && <MeasuredQuantities pricing={pricing} />}
      <ChoiceField
        name="unit"
        label={t('quotes.items.unit')}
        options={ITEM_UNITS.map((value) => ({ value, label: t(`quotes.items.units.${value}`) }))}
      />
      <ChoiceField
        name="hasMargin"
        label={t('quotes.items.clientPrice')}
        options={[
          { value: true, label: t('quotes.items.withMargin') },
          { value: false, label: t('quotes.items.atCost') },
        ]}
      />
      {item.id && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('quotes.items.remove')}
          onPress={deleteAndClose}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  suggestion: { flexGrow: 0, borderStyle: 'dashed' },
});
