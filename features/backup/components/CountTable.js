import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { COLORS, SPACING } from '../../../constants/theme';

/** columns is [{ title, counts }], where counts is a result of countRecords. */
export default function CountTable({ columns }) {
  const { t } = useTranslation();

  function describeRow(countName) {
    const cells = columns.map(({ title, counts }) => `${title} ${counts[countName]}`);
    return `${t(`backup.counts.${countName}`)}: ${cells.join(', ')}`;
  }

  return (
    <View style={styles.table}>
      <View aria-hidden style={[styles.row, styles.header]}>
        {columns.map(({ title }) => (
          <AppText key={title} variant="section" style={styles.count}>
            {title}
          </AppText>
        ))}
      </View>
      {Object.keys(columns[0].counts).map((countName, rowIndex) => (
        <View
          key={countName}
          accessible
          role="row"
          aria-label={describeRow(countName)}
          style={[styles.row, rowIndex % 2 === 1 && styles.alternate]}
        >
          <AppText style={styles.name}>{t(`backup.counts.${countName}`)}</AppText>
          {columns.map(({ title, counts }) => (
            <AppText key={title} style={styles.count}>
              {counts[countName]}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderColor: COLORS.border, backgroundColor: COLORS.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  header: { backgroundColor: COLORS.tableHeader },
  alternate: { backgroundColor: COLORS.subtle },
  name: { flex: 1 },
  count: { minWidth: 64, textAlign: 'right' },
});
