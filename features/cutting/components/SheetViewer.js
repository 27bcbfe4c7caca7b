import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import { COLORS, SPACING } from '../../../constants/theme';
import { formatOffcuts, formatSawSetup } from '../../../lib/cutList/labels';
import { buildSheetDiagram, listPlacedRows } from '../../../lib/cutList/sheetDiagram';
import CutInstruction from './CutInstruction';
import DiagramKey from './DiagramKey';
import PartPicker from './PartPicker';
import PartRow from './PartRow';
import ZoomableDiagram from './ZoomableDiagram';

/** One sheet at the saw. onFinish is called when the joiner confirms its last cut. */
export default function SheetViewer({ sheet, trimMm, onFinish }) {
  const { t } = useTranslation();
  const diagram = useMemo(() => buildSheetDiagram(sheet), [sheet]);
  const rows = useMemo(() => listPlacedRows(diagram.parts), [diagram]);
  const [selectedNumber, setSelectedNumber] = useState(null);
  // 0 is the overview that precedes the first cut.
  const [cutNumber, setCutNumber] = useState(0);

  const cutCount = diagram.cuts.length;
  const cut = diagram.cuts[cutNumber - 1];
  const selectedRow = rows.find(({ number }) => number === selectedNumber);
  const highlightedCut = selectedRow ? null : cut;

  function togglePart(number) {
    setSelectedNumber(number === selectedNumber ? null : number);
  }

  function showCut(nextCutNumber) {
    setSelectedNumber(null);
    setCutNumber(nextCutNumber);
  }

  function renderDetails() {
    if (selectedRow) return <PartRow row={selectedRow} style={styles.partRow} />;
    if (cut) return <CutInstruction cut={cut} cutNumber={cutNumber} cutCount={cutCount} />;
    return (
      <>
        <AppText weight="medium">
          {t('cutting.sheet.used', { percent: diagram.usedPercent })} ·{' '}
          {t('cutting.cutCount', { count: cutCount })}
        </AppText>
        <AppText variant="secondary">{formatSawSetup(t, sheet.material.job, trimMm)}</AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {formatOffcuts(t, diagram.offcuts)}
        </AppText>
      </>
    );
  }

  return (
    <>
      <PartPicker rows={rows} selectedNumber={selectedNumber} onSelectNumber={togglePart} />
      <ZoomableDiagram
        diagram={diagram}
        cut={highlightedCut}
        selectedNumber={selectedNumber}
        onSelectNumber={togglePart}
      />
      <DiagramKey
        marks={highlightedCut ? ['fence', 'blade'] : ['banding', 'grain']}
        style={styles.key}
      />
      <View aria-live="polite" style={styles.details}>
        {renderDetails()}
      </View>
      <ActionBar>
        {cut && (
          <Button
            variant="secondary"
            label={t('cutting.cut.previous')}
            onPress={() => showCut(cutNumber - 1)}
          />
        )}
        {cutNumber < cutCount ? (
          <Button
            label={t(cut ? 'cutting.cut.next' : 'cutting.cut.start')}
            onPress={() => showCut(cutNumber + 1)}
          />
        ) : (
          <Button variant="save" label={t('cutting.sheet.done')} onPress={onFinish} />
        )}
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  key: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  details: {
    minHeight: 96,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  partRow: { paddingHorizontal: 0, paddingVertical: 0, borderBottomWidth: 0 },
});
