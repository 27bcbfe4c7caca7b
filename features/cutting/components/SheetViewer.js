import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import CanvasButton from '../../../components/CanvasButton';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Choice from '../../../components/common/Choice';
import MenuSheet from '../../../components/common/MenuSheet';
import { COLORS, SPACING } from '../../../constants/theme';
import {
  formatFaceSize,
  formatOffcuts,
  formatPartNumbers,
  formatPieceSize,
  formatSawSetup,
} from '../../../lib/cutList/labels';
import { isSheetDone } from '../../../lib/cutList/pinnedSheets';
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

function formatCutResult(t, { piece, finishedParts }) {
  return t('cutting.cut.result', {
    size: formatPieceSize(piece),
    count: finishedParts.length,
    numbers: formatPartNumbers(finishedParts),
  });
}

function CutInstruction({ cut, cutNumber, cutCount }) {
  const { t } = useTranslation();
  const { direction, fenceMm } = cut;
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
      <AppText variant="secondary">{formatCutResult(t, cut)}</AppText>
    </>
  );
}

function CutMenu({ cuts, cutNumber, onSelect, onClose }) {
  const { t } = useTranslation();
  const items = cuts.map((cut, cutIndex) => ({
    label: `${cutIndex + 1}. ${t(`cutting.cut.directions.${cut.direction}`)} · ${t('cutting.cut.fence', { fenceMm: cut.fenceMm })}`,
    subtitle: formatCutResult(t, cut),
    isSelected: cutIndex + 1 === cutNumber,
    onPress: () => onSelect(cutIndex + 1),
  }));
  return <MenuSheet title={t('cutting.cut.goTo')} items={items} onClose={onClose} />;
}

/**
 * One sheet at the saw. progress is { cutNumber, isFinished }, where cutNumber 0 shows the overview.
 * onProgress receives the fields to change, and onFinish is called when the sheet is done.
 */
export default function SheetViewer({ sheet, progress, onProgress, onFinish }) {
  const { t } = useTranslation();
  const diagram = useMemo(() => buildSheetDiagram(sheet), [sheet]);
  const rows = useMemo(() => listPlacedRows(diagram.parts), [diagram]);
  const [selectedNumber, setSelectedNumber] = useState(null);
  const [isChoosingCut, setIsChoosingCut] = useState(false);

  const { cutNumber, isFinished } = progress;
  const isDone = isSheetDone({ ...sheet, isFinished });
  const cutCount = diagram.cuts.length;
  const cut = diagram.cuts[cutNumber - 1];
  const selectedRow = rows.find(({ number }) => number === selectedNumber);
  const highlightedCut = selectedRow ? null : cut;

  function togglePart(number) {
    setSelectedNumber(number === selectedNumber ? null : number);
  }

  function showCut(nextCutNumber) {
    setSelectedNumber(null);
    onProgress({ cutNumber: nextCutNumber });
  }

  function renderDetails() {
    if (selectedRow) return <PartRow row={selectedRow} style={styles.partRow} />;
    if (cut) return <CutInstruction cut={cut} cutNumber={cutNumber} cutCount={cutCount} />;
    return (
      <>
        <AppText weight="medium" color={isDone ? COLORS.statusGreen : COLORS.text}>
          {t('cutting.sheet.used', { percent: diagram.usedPercent })} ·{' '}
          {isDone ? t('cutting.progress.sheetDone') : t('cutting.cutCount', { count: cutCount })}
        </AppText>
        <AppText variant="secondary">{formatSawSetup(t, sheet)}</AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {formatOffcuts(t, diagram.offcuts)}
        </AppText>
      </>
    );
  }

  function getSecondaryAction() {
    if (cut) return { label: t('cutting.cut.previous'), onPress: () => showCut(cutNumber - 1) };
    if (sheet.cutAt) return null;
    if (isFinished) {
      return {
        label: t('cutting.sheet.notDone'),
        onPress: () => onProgress({ isFinished: false }),
      };
    }
    return cutCount > 0 ? { label: t('cutting.sheet.done'), onPress: onFinish } : null;
  }

  const secondaryAction = getSecondaryAction();
  // A button whose value has changed ignores the second tap of a double tap, so no cut is skipped.
  const stepProps = { 'aria-valuetext': `${cutNumber}/${cutCount}` };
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
      <View style={styles.details}>
        <View aria-live="polite" style={styles.detailText}>
          {renderDetails()}
        </View>
        {cutCount > 1 && !selectedRow && (
          <CanvasButton
            icon="list-outline"
            label={t('cutting.cut.goTo')}
            onPress={() => setIsChoosingCut(true)}
          />
        )}
      </View>
      <ActionBar>
        {secondaryAction && <Button variant="secondary" {...stepProps} {...secondaryAction} />}
        {cutNumber < cutCount ? (
          <Button
            {...stepProps}
            label={t(cut ? 'cutting.cut.next' : 'cutting.cut.start')}
            onPress={() => showCut(cutNumber + 1)}
          />
        ) : (
          <Button variant="save" label={t('cutting.sheet.done')} onPress={onFinish} />
        )}
      </ActionBar>
      {isChoosingCut && (
        <CutMenu
          cuts={diagram.cuts}
          cutNumber={cutNumber}
          onSelect={showCut}
          onClose={() => setIsChoosingCut(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  key: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  details: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  detailText: { flex: 1 },
  partRow: { paddingHorizontal: 0, paddingVertical: 0, borderBottomWidth: 0 },
});
