import { startTransition, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import Icon from '../../../components/common/Icon';
import ListRow from '../../../components/common/ListRow';
import ProgressBar from '../../../components/common/ProgressBar';
import TextTabs from '../../../components/common/TextTabs';
import Touchable from '../../../components/common/Touchable';
import { COLORS, SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../contexts/SettingsContext';
import useEntitlement from '../../../hooks/useEntitlement';
import { listAssemblyRooms } from '../../../lib/assembly/assemblyPages';
import { listPartSections } from '../../../lib/cutList/labels';
import { listSheets } from '../../../lib/cutList/sheetDiagram';
import { getHardwareName } from '../../../lib/furniture/labels';
import { getErrorMessage, UserError } from '../../../utils/UserError';
import CutWarnings from './CutWarnings';
import DiagramGate from './DiagramGate';
import DiagramKey from './DiagramKey';
import PartRow, { HardwareRow } from './PartRow';
import SawStatus, { OffcutBanner } from './SawStatus';
import SheetCard from './SheetCard';
import { TableHeading } from './TableRow';

const TABS = ['parts', 'sheets', 'hardware', 'assembly'];
const PAGE_ICONS = {
  plan: 'map-outline',
  wall: 'tablet-landscape-outline',
  module: 'cube-outline',
};

/** data is a result of loadCutPlan, which has no cutPlan while the layout runs. */
function PartList({ data, header }) {
  const { t } = useTranslation();
  const cutList = data.cutPlan ?? data.cutList;
  const insets = useSafeAreaInsets();
  const sections = useMemo(
    () => listPartSections(t, cutList).map((section) => ({ ...section, data: section.rows })),
    [t, cutList],
  );
  return (
    <SectionList
      stickySectionHeadersEnabled
      sections={sections}
      initialNumToRender={20}
      windowSize={5}
      keyExtractor={(row) => String(row.number)}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => <TableHeading title={section.title} />}
      renderItem={({ item, index, section }) => (
        <PartRow row={item} rowIndex={index} isOversize={section.oversizeRows?.includes(item)} />
      )}
    />
  );
}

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
        style={styles.block}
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

function SheetList({ cutPlan, header, onOpenSheet }) {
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
      contentContainerStyle={{ paddingBottom: SPACING.lg + insets.bottom }}
      ListHeaderComponent={
        <>
          {header}
          <DiagramKey marks={['banding', 'grain']} style={styles.block} />
        </>
      }
      renderItem={({ item, index }) => (
        <View style={styles.block}>
          <SheetCard sheet={item} width={cardWidth} onPress={() => onOpenSheet(index)} />
        </View>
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
      renderItem={({ item, index }) => <HardwareRow item={item} rowIndex={index} />}
    />
  );
}

function AssemblyList({ data: { designs, cutList }, onOpenPage }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sections = useMemo(
    () =>
      listAssemblyRooms(t, { designs, cutList }).map(({ room, pages }) => ({
        key: room.id,
        room,
        data: pages,
      })),
    [t, designs, cutList],
  );
  return (
    <SectionList
      stickySectionHeadersEnabled
      sections={sections}
      initialNumToRender={15}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      renderSectionHeader={({ section }) => <TableHeading title={section.room.name} />}
      renderItem={({ item: page }) => (
        <ListRow
          title={page.title}
          subtitle={page.subtitle}
          leading={<Icon name={PAGE_ICONS[page.type]} />}
          onPress={() => onOpenPage(page.key)}
        />
      )}
    />
  );
}

/**
 * result is the useLoader result of loadCutPlanWithOffer. All but Sheets can be read while the layout
 * runs. notice stands above the warnings. onOpenBottomSheet receives the name of one.
 */
export default function CutListTabs({
  result,
  notice,
  onOpenSheet,
  onOpenPage,
  onOpenBottomSheet,
}) {
  const { t } = useTranslation();
  const { isEntitled, requireEntitlement } = useEntitlement();
  const [tab, setTab] = useState('parts');
  const { data } = result;
  const { cutPlan } = data;
  const cutList = cutPlan ?? data.cutList;

  function selectTab(nextTab) {
    startTransition(() => setTab(nextTab));
    if (nextTab === 'sheets') requireEntitlement();
  }

  const notices = (
    <>
      {notice}
      {cutPlan && <CutWarnings data={data} style={styles.block} />}
      <OffcutBanner
        offer={data.offcutOffer}
        style={styles.block}
        onPress={() => onOpenBottomSheet('offcuts')}
      />
    </>
  );
  const sawStatus = cutPlan && (
    <SawStatus cutPlan={cutPlan} onOpenBottomSheet={onOpenBottomSheet} />
  );

  return (
    <>
      <TextTabs
        tabs={TABS.map((value) => ({ value, label: t(`cutting.tabs.${value}`) }))}
        value={tab}
        onChange={selectTab}
      />
      <CutListTotals cutList={cutList} onOpenBanding={() => onOpenBottomSheet('banding')} />
      <LayoutStatus result={result} />
      {tab === 'parts' && <PartList data={data} header={notices} />}
      {tab === 'sheets' && !isEntitled && sawStatus}
      {tab === 'sheets' && (
        <DiagramGate>
          {cutPlan && (
            <SheetList
              cutPlan={cutPlan}
              header={
                <>
                  {sawStatus}
                  {notices}
                </>
              }
              onOpenSheet={onOpenSheet}
            />
          )}
        </DiagramGate>
      )}
      {tab === 'hardware' && <HardwareList hardwareItems={cutList.hardwareItems} />}
      {tab === 'assembly' && <AssemblyList data={data} onOpenPage={onOpenPage} />}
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  progress: { flex: 1, gap: SPACING.sm },
  block: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
