import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import { COLORS, SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../contexts/SettingsContext';
import { getBandName } from '../../../lib/materials/labels';
import { getCostLineName, getPriceUnitName } from '../../../lib/pricing/labels';
import { NO_BREAK_SPACE } from '../../../utils/text';
import AmountRow from './AmountRow';

/** The joiner's purchase costs. lines are the materialLines of calculateCosts. */
export default function MaterialCard({ lines, materialCents, formatMoney }) {
  const { t } = useTranslation();
  const { formatMetres, formatSquareMetres } = useFormatters();

  function describeUnitPrice(line) {
    const { priceCents, fallbackThicknessMm } = line;
    const price = `${formatMoney(priceCents)} ${getPriceUnitName(t, line)}`;
    if (!fallbackThicknessMm) return price;
    return t('quotes.fallbackPrice', { price, thicknessMm: fallbackThicknessMm });
  }

  function formatQuantity(line) {
    if (line.priceType === 'sheet') return `× ${line.sheetCount}`;
    return line.priceType === 'banding'
      ? formatMetres(line.lengthMm)
      : formatSquareMetres(line.areaMm2);
  }

  function listBandTexts({ bands = [] }) {
    return bands.map((band) => `${getBandName(t, band)}: ${formatMetres(band.lengthMm)}`);
  }

  function renderLine(line, index) {
    const label = `${getCostLineName(t, line)} ${formatQuantity(line).replace(' ', NO_BREAK_SPACE)}`;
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
        detail={[describeUnitPrice(line), ...listBandTexts(line)].join('\n')}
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
