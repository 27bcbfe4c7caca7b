import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Choice from '../../../components/common/Choice';
import { COLORS, SPACING } from '../../../constants/theme';
import {
  formatFaceSize,
  formatOffcuts,
  formatPartNumbers,
  formatPieceSize,
  formatSawSetup,
} from '../../../lib/cutList/labels';
import { buildSheetDiagram, listPlacedRows } from '../../../lib/cutList/sheetDiagram';
import DiagramKey from './DiagramKey';
import PartRow from './PartRow';
import ZoomableDiagram from './ZoomableDiagram';

/** The legend of a sheet. It also selects parts that are too narrow to tap. */
function PartPicker({ rows, selectedNumber, onSelectNumber }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('cutting.tabs.parts')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.choices}
      >
        {rows.map(({ number, cutSize }) => (
          <Choice
            key={number}
            label={`${number} · ${formatFaceSize(cutSize)}`}
            isSelected={number === selectedNumber}
            onPress={() => onSelectNumber(number)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

function CutInstruction({ cut, cutNumber, cutCount }) {
  const { t } = useTranslation();
  const { direction, fenceMm, piece, finishedParts } = cut;
  return (
    <>
      <AppText variant="section">
        {t('cutting.cut.title', {
          cutNumber,
          cutCount,
          direction: t(`cutting.cut.directions.${direction}`),
        })}
      </AppText>
      <AppText variant="total">{t('cutting.cut.fence', { fenceMm })}</AppText>
      <AppText variant="secondary">
        {t('cutting.cut.result', {
          size: formatPieceSize(piece),
          count: finishedParts.length,
          numbers: formatPartNumbers(finishedParts),
        })}
      </AppText>
    </>
  );
}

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
  choices: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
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
