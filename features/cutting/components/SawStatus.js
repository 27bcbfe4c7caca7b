// The state of a job at the saw, and the bottom sheets that change it and its offcuts.
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import TextButton from '../../../components/common/TextButton';
import { COLORS, SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters } from '../../../contexts/SettingsContext';
import { getAreaMm2 } from '../../../lib/cutList/cutSequence';
import { formatPieceSize } from '../../../lib/cutList/labels';
import { getMaterialKey } from '../../../lib/cutList/partTable';
import { isSheetDone } from '../../../lib/cutList/pinnedSheets';
import { listSheets } from '../../../lib/cutList/sheetDiagram';
import { getMaterialName } from '../../../lib/furniture/labels';
import { listLeftovers } from '../../../lib/offcuts/stock';
import { reserveOffcuts } from '../services/offcutStock';
import { clearProgress, markAsCut, unmarkAsCut } from '../services/sawProgress';
import ChoiceBottomSheet from './ChoiceBottomSheet';

/** Returns offcuts as the groups of a ChoiceBottomSheet, whose values are their field valueField. */
function groupOffcuts(t, offcuts, valueField) {
  return Object.values(groupBy(offcuts, getMaterialKey)).map((group) => ({
    title: getMaterialName(t, group[0]),
    options: sortBy(group, (offcut) => -getAreaMm2(offcut)).map((offcut) => ({
      value: offcut[valueField],
      label: formatPieceSize(offcut),
    })),
  }));
}

/** offer is the offcutOffer of loadCutPlanWithOffer, if it has one. */
export function OffcutBanner({ offer, style, onPress }) {
  const { t } = useTranslation();
  if (!offer) return null;
  const { reserved, offered, savedSheetCount, offeredSheetCount } = offer;
  const describeOffcuts = (key, offcuts, sheetCount) =>
    offcuts.length > 0 &&
    t(key, { count: offcuts.length, saving: t('cutting.offcuts.saving', { count: sheetCount }) });
  const messages = [
    describeOffcuts('cutting.offcuts.reserved', reserved, savedSheetCount),
    describeOffcuts('cutting.offcuts.offered', offered, offeredSheetCount),
  ].filter(Boolean);
  if (messages.length === 0) return null;
  return (
    <Banner
      tone="info"
      message={messages.join(' ')}
      actionLabel={t(offered.length > 0 ? 'cutting.offcuts.use' : 'cutting.offcuts.change')}
      style={style}
      onAction={onPress}
    />
  );
}

export function OffcutsBottomSheet({ data: { project, offcutOffer }, onClose }) {
  const { t } = useTranslation();
  const services = useServices();
  const offcuts = [...offcutOffer.reserved, ...offcutOffer.offered];
  return (
    <ChoiceBottomSheet
      title={t('cutting.offcuts.title')}
      message={t('cutting.offcuts.reserveMessage')}
      groups={groupOffcuts(t, offcuts, 'id')}
      initialValues={offcuts.map(({ id }) => id)}
      onSubmit={(offcutIds) => reserveOffcuts(services, { projectId: project.id, offcutIds })}
      onClose={onClose}
    />
  );
}

export function MarkAsCutBottomSheet({ data: { project, cutPlan }, onClose }) {
  const { t } = useTranslation();
  const services = useServices();
  const leftovers = useMemo(() => listLeftovers(cutPlan), [cutPlan]);
  const usedCount = listSheets(cutPlan).filter(({ offcutId, cutAt }) => offcutId && !cutAt).length;
  const messages = [
    usedCount > 0 && t('cutting.markAsCut.used', { count: usedCount }),
    t(leftovers.length > 0 ? 'cutting.markAsCut.leftovers' : 'cutting.markAsCut.noLeftovers'),
  ];
  return (
    <ChoiceBottomSheet
      title={t('cutting.markAsCut.title')}
      message={messages.filter(Boolean).join(' ')}
      groups={groupOffcuts(t, leftovers, 'key')}
      initialValues={leftovers.map(({ key }) => key)}
      submitLabel={t('cutting.markAsCut.confirm')}
      onSubmit={(leftoverKeys) => markAsCut(services, { projectId: project.id, leftoverKeys })}
      onClose={onClose}
    />
  );
}

/** Confirms revertWork(services, projectId), with the texts of cutting.<name>. */
function RevertBottomSheet({ name, revertWork, data: { project }, onClose }) {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <ConfirmSheet
      title={t(`cutting.${name}.title`)}
      message={t(`cutting.${name}.message`)}
      confirmLabel={t(`cutting.${name}.confirm`)}
      onConfirm={() => revertWork(services, project.id).then(onClose)}
      onClose={onClose}
    />
  );
}

export function UnmarkAsCutBottomSheet(props) {
  return <RevertBottomSheet name="unmarkAsCut" revertWork={unmarkAsCut} {...props} />;
}

export function ClearProgressBottomSheet(props) {
  return <RevertBottomSheet name="clearProgress" revertWork={clearProgress} {...props} />;
}

export default function SawStatus({ cutPlan, onOpenBottomSheet }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const sheets = listSheets(cutPlan);
  if (sheets.length === 0) return null;
  const [cutSheets, uncutSheets] = partition(sheets, 'cutAt');
  const isCut = uncutSheets.length === 0;
  const renderAction = (name) => (
    <TextButton label={t(`cutting.${name}.action`)} onPress={() => onOpenBottomSheet(name)} />
  );
  return (
    <View style={styles.row}>
      <AppText
        variant="secondary"
        weight="medium"
        color={isCut ? COLORS.statusGreen : COLORS.text}
        style={styles.status}
      >
        {isCut
          ? t('cutting.progress.cutOn', { date: formatDate(maxBy(cutSheets, 'cutAt').cutAt) })
          : t('cutting.progress.doneCount', {
              doneCount: sheets.filter(isSheetDone).length,
              sheetCount: sheets.length,
            })}
      </AppText>
      <View style={styles.actions}>
        {cutSheets.length > 0 && renderAction('unmarkAsCut')}
        {uncutSheets.some(({ id }) => id) && renderAction('clearProgress')}
        {!isCut && renderAction('markAsCut')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  status: { flexGrow: 1, padding: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
});
