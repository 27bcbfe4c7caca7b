import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { COLORS, SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../contexts/SettingsContext';

function Total({ value, label }) {
  return (
    <View accessible aria-label={`${value} ${label}`} style={styles.total}>
      <AppText variant="title">{value}</AppText>
      <AppText variant="secondary">{label}</AppText>
    </View>
  );
}

/** cutList has no sheetCount until the layout has finished. */
export default function CutListTotals({ cutList: { sheetCount, bandingMm, boardPartCount } }) {
  const { t } = useTranslation();
  const { formatMetres } = useFormatters();
  return (
    <View style={styles.bar}>
      <Total
        value={sheetCount ?? '–'}
        label={t('cutting.totals.sheets', { count: sheetCount ?? 0 })}
      />
      <Total value={formatMetres(bandingMm)} label={t('cutting.totals.banding')} />
      <Total value={boardPartCount} label={t('cutting.totals.parts', { count: boardPartCount })} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  total: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
});
