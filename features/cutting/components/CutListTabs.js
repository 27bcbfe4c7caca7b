import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import Icon from '../../../components/common/Icon';
import ProgressBar from '../../../components/common/ProgressBar';
import TextTabs from '../../../components/common/TextTabs';
import Touchable from '../../../components/common/Touchable';
import { COLORS, SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../contexts/SettingsContext';
import useEntitlement from '../../../hooks/useEntitlement';
import { listSheets } from '../../../lib/cutList/sheetDiagram';
import { getHardwareName } from '../../../lib/furniture/labels';
import { getErrorMessage, UserError } from '../../../utils/UserError';
import CutWarnings from './CutWarnings';
import DiagramGate from './DiagramGate';
import DiagramKey from './DiagramKey';
import PartList from './PartList';
import SheetCard from './SheetCard';
import TableRow from './TableRow';

const TABS = ['parts', 'sheets', 'hardware'];

function Total({ value, label }) {
  return (
    <View accessible aria-label={`${value} ${label}`} style={styles.total}>
      <AppText variant="title">{value}</AppText>
      <AppText variant="secondary">{label}</AppText>
    </View>
  );
}

/** cutList has no sheetCount until the layout has finished. */
function CutListTotals({ cutList: { sheetCount, bandingMm, boardPartCount }, onOpenBanding }) {
  const { t } = useTranslation();
  const { formatMetres } = useFormatters();
  return (
    <View style={styles.bar}>
      <Total
        value={sheetCount ?? '–'}
        label={t('cutting.totals.sheets', { count: sheetCount ?? 0 })}
      />
      <Touchable
        aria-label={`${formatMetres(bandingMm)} ${t('cutting.totals.banding')}`}
        style={styles.total}
        onPress={onOpenBanding}
      >
        <AppText variant="title">{formatMetres(bandingMm)}</AppText>
        <View style={styles.link}>
          <AppText variant="secondary" weight="medium" color={COLORS.statusBlue}>
            {t('cutting.totals.banding')}
          </AppText>
          <Icon name="chevron-forward" size={14} color={COLORS.statusBlue} />
        </View>
      </Touchable>
      <Total value={boardPartCount} label={t('cutting.totals.parts', { count: boardPartCount })} />
    </View>
  );
}

/** The progress or the failure of loadCutPlan. A finished layout renders nothing. */
function LayoutStatus({ result: { data, error, progress, reloadData, cancelLoading } }) {
  const { t } = useTranslation();
  if (data.cutPlan) return null;
  if (error) {
    return (
      <Banner
        message={getErrorMessage(t, error)}
        actionLabel={t('common.retry')}
        style={styles.banner}
        onAction={reloadData}
      />
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="secondary">{t('cutting.layout.running')}</AppText>
        <ProgressBar label={t('cutting.layout.running')} progress={progress} />
      </View>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={() => cancelLoading(new UserError('cutting.layout.cancelled'))}
      />
    </View>
  );
}

function SheetList({ data, onOpenSheet }) {
  const { cutPlan } = data;
  const insets = useSafeAreaInsets();
  const cardWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const sheets = useMemo(() => listSheets(cutPlan), [cutPlan]);
  // Android keeps a bitmap for each mounted diagram, so the render window is small.
  return (
    <FlatList
      data={sheets}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={5}
      keyExtractor={({ material, number }) => `${material.key} ${number}`}
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
      ListHeaderComponent={
        <>
          <CutWarnings data={data} style={styles.warnings} />
          <DiagramKey marks={['banding', 'grain']} />
        </>
      }
      renderItem={({ item, index }) => (
        <SheetCard sheet={item} width={cardWidth} onPress={() => onOpenSheet(index)} />
      )}
    />
  );
}

function HardwareList({ hardwareItems }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (hardwareItems.length === 0) {
    return (
      <EmptyState
        icon="construct-outline"
        title={t('cutting.noHardware.title')}
        message={t('cutting.noHardware.message')}
      />
    );
  }
  return (
    <FlatList
      data={hardwareItems}
      initialNumToRender={20}
      keyExtractor={(item) => getHardwareName(t, item)}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      renderItem={({ item, index }) => (
        <TableRow rowIndex={index}>
          <AppText style={styles.name}>{getHardwareName(t, item)}</AppText>
          <AppText weight="medium">×{item.qty}</AppText>
        </TableRow>
      )}
    />
  );
}

/** result is the useLoader result of loadCutPlan. Parts and Hardware can be read while the layout runs. */
export default function CutListTabs({ result, onOpenSheet, onOpenBanding }) {
  const { t } = useTranslation();
  const { requireEntitlement } = useEntitlement();
  const [tab, setTab] = useState('parts');
  const cutList = result.data.cutPlan ?? result.data.cutList;

  function selectTab(nextTab) {
    setTab(nextTab);
    if (nextTab === 'sheets') requireEntitlement();
  }

  return (
    <>
      <TextTabs
        tabs={TABS.map((value) => ({ value, label: t(`cutting.tabs.${value}`) }))}
        value={tab}
        onChange={selectTab}
      />
      <CutListTotals cutList={cutList} onOpenBanding={onOpenBanding} />
      <LayoutStatus result={result} />
      {tab === 'parts' && <PartList data={result.data} />}
      {tab === 'sheets' && (
        <DiagramGate>
          {result.data.cutPlan && <SheetList data={result.data} onOpenSheet={onOpenSheet} />}
        </DiagramGate>
      )}
      {tab === 'hardware' && <HardwareList hardwareItems={cutList.hardwareItems} />}
    </>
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
  link: { flexDirection: 'row', alignItems: 'center' },
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  progress: { flex: 1, gap: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  warnings: { marginBottom: SPACING.md },
  name: { flex: 1 },
});
