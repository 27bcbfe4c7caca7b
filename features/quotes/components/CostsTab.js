import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AmountListRow from '../../../components/AmountListRow';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import CommitField from '../../../components/common/CommitField';
import LoadingState from '../../../components/common/LoadingState';
import Section from '../../../components/common/Section';
import { CurrencySymbol } from '../../../components/PriceField';
import { COLORS, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import useI18n from '../../../hooks/useI18n';
import {
  calculateItemCostCents,
  calculatePrices,
  isItemLeftOut,
} from '../../../lib/pricing/calculatePrices';
import { describeQuantity } from '../../../lib/pricing/labels';
import { calculateProfitCents } from '../../../lib/pricing/quoteTotal';
import { createMoneySchema, createPercentSchema } from '../../../utils/fieldSchemas';
import AmountRow from './AmountRow';
import MaterialCard from './MaterialCard';

const ROOM_FIELDS = ['labourCents', 'hardwareOverrideCents'];
const UNKNOWN_AMOUNT = '—';

/** Returns the schema and formatter of each value that the joiner types, by field. */
function createAmountFields({ t, formatAmount, formatNumber, decimalSeparator }) {
  const moneySchema = createMoneySchema(t, { isOptional: true, decimalSeparator });
  const percentSchema = createPercentSchema(t, { isOptional: true });
  const defaultToZero = (schema) => schema.transform((value) => value ?? 0);
  return {
    labourCents: { schema: defaultToZero(moneySchema), formatValue: formatAmount },
    hardwareOverrideCents: { schema: moneySchema, formatValue: formatAmount },
    marginPct: { schema: defaultToZero(percentSchema), formatValue: formatNumber },
  };
}

/** A numeric CommitField with its title, and an optional detail, at its left. */
function AmountField({ title, detail, ...fieldProps }) {
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <AppText>{title}</AppText>
        {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
      </View>
      <CommitField
        isNumeric
        isLabelHidden
        style={styles.field}
        inputStyle={styles.input}
        {...fieldProps}
      />
    </View>
  );
}

function RoomCard({ name, children }) {
  return (
    <Card>
      {name && (
        <AppText role="heading" variant="section">
          {name}
        </AppText>
      )}
      {children}
    </Card>
  );
}

function ItemCosts({ items, currency, onAdd, onEdit }) {
  const i18n = useI18n(currency);
  const { t, formatMoney } = i18n;

  function renderItem(item) {
    return (
      <AmountListRow
        key={item.id}
        title={item.description}
        subtitle={`${describeQuantity(i18n, item)} × ${formatMoney(item.unitCostCents)}`}
        amount={formatMoney(calculateItemCostCents(item))}
        detail={!item.hasMargin && t('quotes.items.atCost')}
        onPress={onEdit && (() => onEdit(item))}
      />
    );
  }

  return (
    <Section title={t('quotes.items.title')} actionLabel={t('quotes.items.add')} onAction={onAdd}>
      {items.length > 0 && <Card isList>{items.map(renderItem)}</Card>}
    </Section>
  );
}

/** amounts is null while a typed value is invalid. */
function ProfitRows({ amounts, currency }) {
  const { t, formatMoney } = useI18n(currency);
  const profitCents = amounts && calculateProfitCents(amounts);
  return (
    <>
      {amounts?.discountCents > 0 && (
        <AmountRow
          label={t('quotes.discount.title')}
          amount={`− ${formatMoney(amounts.discountCents)}`}
        />
      )}
      <AmountRow
        label={t('quotes.total')}
        amount={amounts ? formatMoney(amounts.totalCents) : UNKNOWN_AMOUNT}
        variant="total"
        weight="semibold"
      />
      <AmountRow
        label={t('quotes.profit')}
        amount={amounts ? formatMoney(profitCents) : UNKNOWN_AMOUNT}
        color={profitCents > 0 ? COLORS.statusGreen : COLORS.danger}
      />
    </>
  );
}

/** record is the quote or one of its rooms. */
function getFieldKey(record, name) {
  return `${record.roomId ?? 'quote'}.${name}`;
}

/** Returns quote with the values that are being typed, or null if one of them is invalid. */
function applyTypedTexts(quote, fields, typedTexts) {
  const readValue = (record, name) => {
    const text = typedTexts[getFieldKey(record, name)];
    return text === undefined ? record[name] : fields[name].schema.safeParse(text).data;
  };
  const marginPct = readValue(quote, 'marginPct');
  const rooms = quote.rooms.map((room) => ({
    ...room,
    ...mapValues(pick(room, ROOM_FIELDS), (_, name) => readValue(room, name)),
  }));
  return [marginPct, ...rooms.flatMap(Object.values)].includes(undefined)
    ? null
    : { ...quote, marginPct, rooms };
}

/** costs is undefined while the sheets are being counted. Labour and margin are usable meanwhile. */
function DraftCosts({ quote, costs, progress, actions }) {
  const i18n = useI18n();
  const { t, formatAmount, formatMoney } = i18n;
  const [typedTexts, setTypedTexts] = useState({});
  const fields = createAmountFields(i18n);
  const typedQuote = applyTypedTexts(quote, fields, typedTexts);
  const hasSeveralRooms = quote.rooms.length > 1;

  /** The field shows calculatedText while its value is null. */
  function getFieldProps(record, name, calculatedText = '') {
    const title = t(`quotes.fields.${name}`);
    return {
      title,
      label: hasSeveralRooms && record.roomId ? `${title}, ${record.name}` : title,
      storedText: record[name] === null ? calculatedText : fields[name].formatValue(record[name]),
      placeholder: calculatedText,
      schema: fields[name].schema,
      onTypedTextChange: (text) =>
        setTypedTexts((texts) => ({ ...texts, [getFieldKey(record, name)]: text })),
    };
  }

  function renderRoom(room) {
    const { roomId } = room;
    const calculated = costs?.rooms.find((costedRoom) => costedRoom.roomId === roomId);
    return (
      <RoomCard key={roomId} name={hasSeveralRooms && room.name}>
        <AmountField
          {...getFieldProps(room, 'labourCents')}
          leading={<CurrencySymbol />}
          onCommit={(labourCents) => actions.saveRoom({ roomId, labourCents })}
        />
        {calculated && (
          <AmountField
            {...getFieldProps(
              room,
              'hardwareOverrideCents',
              formatAmount(calculated.hardwareCents),
            )}
            leading={<CurrencySymbol />}
            detail={
              room.hardwareOverrideCents === null
                ? t('quotes.hardwareCalculated')
                : t('quotes.hardwareTyped', { amount: formatMoney(calculated.hardwareCents) })
            }
            onCommit={(hardwareOverrideCents) =>
              actions.saveRoom({
                roomId,
                hardwareOverrideCents,
                typedHardwareQty: calculated.hardwareQty,
              })
            }
          />
        )}
      </RoomCard>
    );
  }

  return (
    <>
      <Card>
        <AmountField
          {...getFieldProps(quote, 'marginPct')}
          unit="%"
          onCommit={(marginPct) => actions.saveDraft({ marginPct })}
        />
        {costs && <ProfitRows amounts={typedQuote && calculatePrices(costs, typedQuote).amounts} />}
      </Card>
      {quote.rooms.filter((room) => room.isIncluded).map(renderRoom)}
      <ItemCosts
        items={quote.items.filter((item) => !isItemLeftOut(quote, item))}
        onAdd={() => actions.openBottomSheet('item')}
        onEdit={(item) => actions.openBottomSheet('item', { item })}
      />
      {costs ? (
        <MaterialCard
          lines={costs.materialLines}
          materialCents={sumBy(costs.rooms, 'materialCents')}
          formatMoney={formatMoney}
        />
      ) : (
        progress !== null && <LoadingState message={t('quotes.calculating')} progress={progress} />
      )}
    </>
  );
}

function FrozenCosts({ quote }) {
  const { t, formatMoney, formatNumber } = useI18n(quote.currency);
  const { snapshot, currency } = quote;
  // Without a readable snapshot, the quote's own sums stand for its rooms.
  const { rooms, items } = snapshot?.prices ?? { rooms: [quote], items: [] };
  return (
    <>
      <Card>
        <AmountRow
          label={t('quotes.fields.marginPct')}
          amount={`${formatNumber(quote.marginPct)}%`}
        />
        <ProfitRows amounts={quote} currency={currency} />
      </Card>
      {rooms.map((room, index) => (
        <RoomCard key={index} name={rooms.length > 1 && room.name}>
          <AmountRow label={t('quotes.lines.labour')} amount={formatMoney(room.labourCents)} />
          <AmountRow label={t('quotes.lines.hardware')} amount={formatMoney(room.hardwareCents)} />
        </RoomCard>
      ))}
      {items.length > 0 && <ItemCosts items={items} currency={currency} />}
      <MaterialCard
        lines={snapshot?.materialLines ?? []}
        materialCents={quote.materialCents}
        formatMoney={formatMoney}
      />
    </>
  );
}

/** What only the joiner sees. */
export default function CostsTab(props) {
  return props.quote.frozenAt ? <FrozenCosts {...props} /> : <DraftCosts {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  labels: { flex: 4, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  field: { flex: 5 },
  input: { paddingLeft: 0, textAlign: 'right' },
});
