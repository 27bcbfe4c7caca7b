import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import { COLORS, SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../contexts/SettingsContext';
import { getCostLineName, getPriceUnitName } from '../../../lib/pricing/labels';
import AmountRow from './AmountRow';

/** The joiner's purchase costs. lines are the materialLines of calculateCosts. */
export default function MaterialCard({ lines, materialCents, formatMoney }) {
  const { t } = useTranslation();
  const { formatMetres } = useFormatters();

  function describeUnitPrice(line) {
    const { priceCents, fallbackThicknessMm } = line;
    const price = `${formatMoney(priceCents)} ${getPriceUnitName(t, line)}`;
    if (!fallbackThicknessMm) return price;
    return t('quotes.fallbackPrice', { price, thicknessMm: fallbackThicknessMm });
  }

  function renderLine(line, index) {
    const quantity =
      line.priceType === 'sheet' ? `× ${line.sheetCount}` : formatMetres(line.lengthMm);
    const label = `${getCostLineName(t, line)} ${quantity}`;
    if (line.costCents === null) {
      return (
        <AmountRow
          key={index}
          label={label}
          amount={t('settings.noPrice')}
          color={COLORS.statusAmber}
        />
      );
    }
    return (
      <AmountRow
        key={index}
        label={label}
        detail={describeUnitPrice(line)}
        amount={formatMoney(line.costCents)}
      />
    );
  }

  return (
    <Card>
      <AppText role="heading" variant="section">
        {t('quotes.lines.material')}
      </AppText>
      {lines.map(renderLine)}
      <View style={styles.subtotal}>
        <AmountRow label={t('quotes.materialCost')} amount={formatMoney(materialCents)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  subtotal: { paddingTop: SPACING.sm, borderTopWidth: 1, borderColor: COLORS.border },
});
