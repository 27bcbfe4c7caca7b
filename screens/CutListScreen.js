import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ActionBar from '../components/common/ActionBar';
import AppText from '../components/common/AppText';
import EmptyState from '../components/common/EmptyState';
import Icon from '../components/common/Icon';
import IconButton from '../components/common/IconButton';
import QueryResult from '../components/common/QueryResult';
import Touchable from '../components/common/Touchable';
import ProjectFrame from '../components/ProjectFrame';
import { COLORS, SPACING } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import BandingBottomSheet from '../features/cutting/components/BandingBottomSheet';
import ChoiceBottomSheet from '../features/cutting/components/ChoiceBottomSheet';
import CutListTabs from '../features/cutting/components/CutListTabs';
import ExportBottomSheet from '../features/cutting/components/ExportBottomSheet';
import {
  ClearProgressBottomSheet,
  MarkAsCutBottomSheet,
  OffcutsBottomSheet,
  UnmarkAsCutBottomSheet,
} from '../features/cutting/components/SawStatus';
import useCutListExports from '../features/cutting/hooks/useCutListExports';
import { loadCutPlanWithOffer } from '../features/cutting/services/offcutStock';
import DesignChangedBanner from '../features/quotes/components/DesignChangedBanner';
import useLoader from '../hooks/useLoader';
import { saveCutListRoomIds } from '../repositories/cutListRooms';

/** Shows that a file is being made, and leaves the screen above it usable. */
function ExportStatus() {
  const { t } = useTranslation();
  return (
    <ActionBar>
      <View aria-live="polite" style={styles.status}>
        <ActivityIndicator color={COLORS.selection} />
        <AppText>{t('cutting.export.preparing')}</AppText>
      </View>
    </ActionBar>
  );
}

function RoomBar({ data: { rooms, designs }, onPress }) {
  const { t } = useTranslation();
  const label =
    designs.length === rooms.length
      ? t('cutting.rooms.all', { roomCount: rooms.length })
      : t('cutting.rooms.some', {
          chosenCount: designs.length,
          roomCount: rooms.length,
          names: designs.map(({ room }) => room.name).join(', '),
        });
  return (
    <Touchable aria-label={label} style={styles.roomBar} onPress={onPress}>
      <AppText
        variant="secondary"
        weight="medium"
        color={COLORS.statusBlue}
        numberOfLines={1}
        style={styles.roomNames}
      >
        {label}
      </AppText>
      <Icon name="chevron-down" size={16} color={COLORS.statusBlue} />
    </Touchable>
  );
}

function RoomsBottomSheet({ data: { project, rooms, designs }, onClose }) {
  const { t } = useTranslation();
  const { database } = useServices();
  return (
    <ChoiceBottomSheet
      isRequired
      title={t('cutting.rooms.title')}
      message={t('cutting.rooms.message')}
      groups={[{ options: rooms.map(({ id, name }) => ({ value: id, label: name })) }]}
      initialValues={designs.map(({ room }) => room.id)}
      onSubmit={(roomIds) => database.runTransaction(saveCutListRoomIds, project.id, roomIds)}
      onClose={onClose}
    />
  );
}

// Each takes { data, onClose }, where data is a result of loadCutPlanWithOffer.
const BOTTOM_SHEETS = {
  banding: BandingBottomSheet,
  rooms: RoomsBottomSheet,
  offcuts: OffcutsBottomSheet,
  markAsCut: MarkAsCutBottomSheet,
  unmarkAsCut: UnmarkAsCutBottomSheet,
  clearProgress: ClearProgressBottomSheet,
};

export default function CutListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  // A bottom sheet keeps the data that it was opened with, because saving starts a new layout.
  const [bottomSheet, setBottomSheet] = useState(null);
  const result = useLoader(loadCutPlanWithOffer, projectId);
  const { data } = result;
  const { exportActions, isExporting } = useCutListExports(projectId);
  const hasParts = data?.modules.some(({ parts }) => parts.length > 0);
  const openBottomSheet = (name) => setBottomSheet({ name, data });
  const closeBottomSheet = () => setBottomSheet(null);
  const OpenBottomSheet = BOTTOM_SHEETS[bottomSheet?.name];

  function renderContent() {
    if (!data) return <QueryResult result={result} />;
    if (!hasParts) {
      return (
        <EmptyState
          icon="grid-outline"
          title={t('cutting.empty.title')}
          message={t('cutting.empty.message')}
          actionLabel={t('cutting.empty.action')}
          onAction={() =>
            navigation.navigate('Design', { projectId, roomId: data.designs[0]?.room.id })
          }
        />
      );
    }
    return (
      <CutListTabs
        result={result}
        notice={<DesignChangedBanner projectId={projectId} style={styles.notice} />}
        onOpenBottomSheet={openBottomSheet}
        onOpenSheet={(sheetIndex) => navigation.navigate('SheetDiagram', { projectId, sheetIndex })}
        onOpenPage={(pageKey) => navigation.navigate('Assembly', { projectId, pageKey })}
      />
    );
  }

  const exportButton = hasParts && (
    <IconButton
      icon="share-outline"
      label={t('cutting.export.title')}
      disabled={isExporting}
      onPress={() => openBottomSheet('export')}
    />
  );
  return (
    <ProjectFrame projectId={projectId} title={t('cutting.title')} actions={exportButton}>
      {data?.rooms.length > 1 && <RoomBar data={data} onPress={() => openBottomSheet('rooms')} />}
      {renderContent()}
      {isExporting && <ExportStatus />}
      {OpenBottomSheet && <OpenBottomSheet data={bottomSheet.data} onClose={closeBottomSheet} />}
      {bottomSheet?.name === 'export' && (
        <ExportBottomSheet
          cutList={bottomSheet.data.cutList}
          actions={exportActions}
          onClose={closeBottomSheet}
        />
      )}
    </ProjectFrame>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  roomBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    backgroundColor: COLORS.selectionSurface,
  },
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  roomNames: { flex: 1 },
});
