import { useNavigation } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Card from '../../../components/common/Card';
import CommitField from '../../../components/common/CommitField';
import LoadingState from '../../../components/common/LoadingState';
import CurrencySymbol from '../../../components/CurrencySymbol';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters, useSettings } from '../../../contexts/SettingsContext';
import { listDraftWarnings, listUnpricedLines } from '../../../lib/pricing/draftWarnings';
import { calculateAmounts } from '../../../lib/pricing/quoteTotal';
import { createMoneySchema, createPercentSchema } from '../../../utils/fieldSchemas';
import { getErrorMessage } from '../../../utils/UserError';
import MaterialCard from './MaterialCard';
import TotalCard from './TotalCard';

/** Returns the schema and formatter of each amount that the joiner types, by quote field. */
function createAmountFields(t, { formatAmount, formatNumber, decimalSeparator }) {
  const moneySchema = createMoneySchema(t, { isOptional: true, decimalSeparator });
  const percentSchema = createPercentSchema(t, { isOptional: true });
  const defaultToZero = (schema) => schema.transform((value) => value ?? 0);
  return {
    labourCents: { schema: defaultToZero(moneySchema), formatValue: formatAmount },
    hardwareOverrideCents: { schema: moneySchema, formatValue: formatAmount },
    marginPct: { schema: defaultToZero(percentSchema), formatValue: formatNumber },
  };
}

/** A numeric CommitField with its label, and an optional detail, at its left. */
function AmountField({ label, detail, ...fieldProps }) {
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <AppText>{label}</AppText>
        {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
      </View>
      <CommitField
        isNumeric
        isLabelHidden
        label={label}
        style={styles.field}
        inputStyle={styles.input}
        {...fieldProps}
      />
    </View>
  );
}

function DraftWarnings({ pricing, onSetPrices }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: quoteId, projectId } = pricing.quote;
  const openCutList = () => navigation.navigate('CutList', { projectId });
  const actionsByType = {
    emptyDesign: () => navigation.navigate('Design', { projectId }),
    missingPrices: () => onSetPrices(listUnpricedLines(pricing.costs, pricing.quote)),
    oversizeParts: openCutList,
    damagedModules: openCutList,
    damagedTerms: () => navigation.navigate('QuoteTerms', { quoteId }),
  };
  return listDraftWarnings(t, pricing).map(({ type, messageValues }) => (
    <Banner
      key={type}
      message={t(`quotes.warnings.${type}`, messageValues)}
      actionLabel={t(`quotes.warnings.actions.${type}`)}
      onAction={actionsByType[type]}
    />
  ));
}

function WorkshopBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const { workshopName, logoPath } = useSettings();
  const openWorkshop = () => navigation.navigate('Workshop');
  if (logoPath && !files.hasFile(logoPath)) {
    return (
      <Banner
        message={t('quotes.warnings.missingLogo')}
        actionLabel={t('quotes.warnings.actions.missingLogo')}
        onAction={openWorkshop}
      />
    );
  }
  if (workshopName || logoPath) return null;
  return (
    <Banner
      tone="info"
      message={t('quotes.addWorkshop')}
      actionLabel={t('quotes.addWorkshopAction')}
      onAction={openWorkshop}
    />
  );
}

function MaterialCosts({ result: { data, error, progress, reloadData } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (error) {
    return (
      <Banner
        tone="error"
        message={getErrorMessage(t, error)}
        actionLabel={t('common.retry')}
        onAction={reloadData}
      />
    );
  }
  if (!data?.costs) return <LoadingState message={t('quotes.calculating')} progress={progress} />;
  return (
    <MaterialCard
      lines={data.costs.materialLines}
      materialCents={data.costs.materialCents}
      formatMoney={formatMoney}
    />
  );
}

/**
 * The warnings, costs and fields of a draft. pricingResult is the useLoader result of priceQuote;
 * the fields are usable while it runs. onSave(changes) resolves once quote holds them.
 */
export default function DraftBody({ quote, pricingResult, onSave, onSetPrices }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [typedTexts, setTypedTexts] = useState({});
  const fields = createAmountFields(t, formatters);
  const costs = pricingResult.data?.costs;

  // The total follows each keystroke. An invalid text has the value undefined.
  const typedValues = mapValues(fields, ({ schema }, name) =>
    typedTexts[name] === undefined ? quote[name] : schema.safeParse(typedTexts[name]).data,
  );
  const isValid = !Object.values(typedValues).includes(undefined);
  const isHardwareTyped = typedValues.hardwareOverrideCents !== null;

  /** The field shows calculatedText while its value is null. */
  function getFieldProps(name, calculatedText = '') {
    return {
      label: t(`quotes.fields.${name}`),
      storedText: quote[name] === null ? calculatedText : fields[name].formatValue(quote[name]),
      placeholder: calculatedText,
      schema: fields[name].schema,
      onTypedTextChange: (text) => setTypedTexts((texts) => ({ ...texts, [name]: text })),
      onCommit: (value) => onSave({ [name]: value }),
    };
  }

  return (
    <>
      {costs && <DraftWarnings pricing={pricingResult.data} onSetPrices={onSetPrices} />}
      <WorkshopBanner />
      <MaterialCosts result={pricingResult} />
      <Card>
        <AmountField {...getFieldProps('labourCents')} leading={<CurrencySymbol />} />
        {costs && (
          <AmountField
            {...getFieldProps(
              'hardwareOverrideCents',
              formatters.formatAmount(costs.hardwareCents),
            )}
            leading={<CurrencySymbol />}
            detail={t(isHardwareTyped ? 'quotes.hardwareTyped' : 'quotes.hardwareCalculated')}
          />
        )}
        <AmountField {...getFieldProps('marginPct')} unit="%" />
      </Card>
      {costs && (
        <TotalCard
          amounts={isValid ? calculateAmounts(costs, typedValues) : null}
          formatMoney={formatters.formatMoney}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  labels: { flex: 4, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  field: { flex: 5 },
  input: { paddingLeft: 0, textAlign: 'right' },
});
