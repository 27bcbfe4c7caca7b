import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { COLORS, SPACING } from '../../../constants/theme';
import {
  formatBanding,
  formatCutSize,
  formatModuleNames,
  formatPartSize,
  formatRowNotes,
  getModuleRowName,
  hasBandDeduction,
} from '../../../lib/cutList/labels';
import { listBandedEdges } from '../../../lib/cutList/partOrientation';
import { getHardwareName, getPartName, getSurfaceName } from '../../../lib/furniture/labels';
import { listMachiningLines, summarizeRowMachining } from '../../../lib/machining/labels';
import TableRow from './TableRow';

/** A square whose thick sides are the banded edges of part. */
function BandingMark({ part }) {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      aria-label={formatBanding(t, part)}
      style={[styles.mark, listBandedEdges(part.bandEdges).map((edge) => styles[edge])]}
    />
  );
}

/** row is one of the part table or, with a variant, one of a single module, which gives its drilling. */
function PartRow({ row, rowIndex, isOversize, style }) {
  const { t } = useTranslation();
  const { number, part, qty, modules, variant } = row;
  const machiningLines = variant ? listMachiningLines(t, variant) : [summarizeRowMachining(t, row)];
  const notes = [formatRowNotes(t, row), ...machiningLines].filter(Boolean).join('\n');
  return (
    <TableRow rowIndex={rowIndex} style={[styles.row, style]}>
      <AppText variant="secondary" style={styles.number}>
        {variant?.label ?? number}
      </AppText>
      <View style={styles.description}>
        <View style={styles.firstLine}>
          <AppText style={styles.name}>
            {variant ? getModuleRowName(t, row) : getPartName(t, part)}
          </AppText>
          <AppText variant="secondary" weight="medium" color={COLORS.text}>
            {formatPartSize(part)}
          </AppText>
          {hasBandDeduction(row) && (
            <AppText variant="secondary" weight="medium" color={COLORS.statusBlue}>
              {formatCutSize(t, row)}
            </AppText>
          )}
        </View>
        <AppText variant="caption" numberOfLines={6}>
          {variant ? getSurfaceName(t, part) : formatModuleNames(t, modules)}
        </AppText>
        {notes !== '' && (
          <AppText variant="caption" color={COLORS.sectionText}>
            {notes}
          </AppText>
        )}
        {isOversize && (
          <AppText variant="caption" weight="medium" color={COLORS.statusAmber}>
            {t('cutting.part.oversize')}
          </AppText>
        )}
      </View>
      <AppText variant="secondary" color={COLORS.text} style={styles.quantity}>
        ×{qty}
      </AppText>
      <BandingMark part={part} />
    </TableRow>
  );
}

export default memo(PartRow);

/** item is an entry of countHardware. */
export function HardwareRow({ item, rowIndex }) {
  const { t } = useTranslation();
  return (
    <TableRow rowIndex={rowIndex}>
      <AppText style={styles.description}>{getHardwareName(t, item)}</AppText>
      <AppText weight="medium">×{item.qty}</AppText>
    </TableRow>
  );
}

const styles = StyleSheet.create({
  mark: { width: 18, height: 18, borderWidth: 1, borderColor: COLORS.controlBorder },
  top: { borderTopWidth: 3, borderTopColor: COLORS.banding },
  right: { borderRightWidth: 3, borderRightColor: COLORS.banding },
  bottom: { borderBottomWidth: 3, borderBottomColor: COLORS.banding },
  left: { borderLeftWidth: 3, borderLeftColor: COLORS.banding },
  row: { alignItems: 'flex-start' },
  number: { minWidth: 24, lineHeight: 20 },
  description: { flex: 1 },
  // A size moves under a name that leaves it no space.
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  quantity: { minWidth: 26, lineHeight: 20, textAlign: 'right' },
});
