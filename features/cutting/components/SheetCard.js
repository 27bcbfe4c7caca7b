import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import Touchable from '../../../components/common/Touchable';
import { COLORS, FONT_SIZES, SPACING } from '../../../constants/theme';
import { formatFaceSize, formatOffcuts, getSheetTitle } from '../../../lib/cutList/labels';
import { isSheetDone } from '../../../lib/cutList/pinnedSheets';
import { buildSheetDiagram, listPlacedRows } from '../../../lib/cutList/sheetDiagram';
import { buildSheetDrawing } from '../../../lib/cutList/sheetDrawing';
import SheetShapes from './SheetShapes';

// The padding and border of a Card, on both sides.
const CARD_INSET = 2 * (SPACING.md + 1);

function Legend({ parts }) {
  return (
    <View style={styles.legend}>
      {listPlacedRows(parts).map(({ number, cutSize }) => (
        <AppText key={number} variant="caption" color={COLORS.sectionText}>
          <AppText variant="caption" weight="semibold" color={COLORS.text}>
            {number}
          </AppText>
          {` · ${formatFaceSize(cutSize)}`}
        </AppText>
      ))}
    </View>
  );
}

function formatProgress(t, sheet, cutCount) {
  if (isSheetDone(sheet)) return t('cutting.progress.sheetDone');
  if (sheet.cutNumber === 0) return t('cutting.cutCount', { count: cutCount });
  return t('cutting.progress.atCut', { cutNumber: sheet.cutNumber, cutCount });
}

/** sheet is an entry of listSheets, and width the card's outer width in points. */
export default function SheetCard({ sheet, width, onPress }) {
  const { t } = useTranslation();
  const diagram = useMemo(() => buildSheetDiagram(sheet), [sheet]);
  const { lengthMm, widthMm, usedPercent, offcuts, cuts } = diagram;
  const pointsPerMm = (width - CARD_INSET) / Math.max(lengthMm, widthMm);
  const offcutTitle = t('cutting.sheet.offcut');
  const drawing = useMemo(
    () => buildSheetDrawing(diagram, { pointsPerMm, fontSizePt: FONT_SIZES.caption, offcutTitle }),
    [diagram, pointsPerMm, offcutTitle],
  );
  const title = getSheetTitle(t, sheet);
  const usedText = t('cutting.sheet.used', { percent: usedPercent });
  const progressText = formatProgress(t, sheet, cuts.length);
  const progressColor = isSheetDone(sheet) ? COLORS.statusGreen : COLORS.statusBlue;

  return (
    <Touchable
      aria-label={title}
      accessibilityHint={`${usedText}. ${progressText}`}
      onPress={onPress}
    >
      <Card>
        <View style={styles.line}>
          <AppText weight="medium" style={styles.leadingText}>
            {title}
          </AppText>
          <AppText weight="medium">{usedText}</AppText>
        </View>
        <Svg
          width={lengthMm * pointsPerMm}
          height={widthMm * pointsPerMm}
          viewBox={`0 0 ${lengthMm} ${widthMm}`}
        >
          <SheetShapes diagram={diagram} drawing={drawing} pointsPerMm={pointsPerMm} />
        </Svg>
        {drawing.legendParts.length > 0 && <Legend parts={drawing.legendParts} />}
        <View style={styles.line}>
          <AppText variant="caption" style={styles.leadingText}>
            {formatOffcuts(t, offcuts)}
          </AppText>
          <AppText variant="secondary" weight="medium" color={progressColor}>
            {progressText}
          </AppText>
          <Icon
            name={isSheetDone(sheet) ? 'checkmark' : 'chevron-forward'}
            size={16}
            color={progressColor}
          />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  leadingText: { flex: 1, marginRight: SPACING.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
});
