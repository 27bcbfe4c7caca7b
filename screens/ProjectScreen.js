import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import Columns from '../components/common/Columns';
import Icon from '../components/common/Icon';
import IconButton from '../components/common/IconButton';
import ListRow from '../components/common/ListRow';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import TextButton from '../components/common/TextButton';
import Tile from '../components/common/Tile';
import Touchable from '../components/common/Touchable';
import { PROJECT_STATUS_COLORS } from '../constants/statuses';
import { SPACING } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { loadCutPlan } from '../features/cutPlan/services/loadCutPlan';
import NoteList from '../features/measuring/components/NoteList';
import ProjectBottomSheets from '../features/projects/components/ProjectBottomSheets';
import DesignChangedBanner from '../features/quotes/components/DesignChangedBanner';
import { findOrCreateQuote } from '../features/quotes/services/quoteLifecycle';
import { NewRoomSheet, RoomMenuSheet } from '../features/rooms/components/RoomBottomSheets';
import RoomList, { SingleRoomThumbnail } from '../features/rooms/components/RoomList';
import useAction from '../hooks/useAction';
import useI18n from '../hooks/useI18n';
import useLoader from '../hooks/useLoader';
import useQuery from '../hooks/useQuery';
import useToday from '../hooks/useToday';
import { getQuoteStatusName } from '../lib/pricing/labels';
import { isImplicitRoom } from '../lib/records/room';
import { listNotes } from '../repositories/notes';
import { getProjectAccount } from '../repositories/payments';
import { countProjectRecords, getProject } from '../repositories/projects';
import { listProjectQuotes } from '../repositories/quotes';
import { listRooms } from '../repositories/rooms';

function findFreeTitle(t, notes) {
  const titles = notes.map((note) => note.title);
  let number = notes.length + 1;
  while (titles.includes(t('measuring.newTitle', { number }))) number += 1;
  return t('measuring.newTitle', { number });
}

/** Starts a new note, which is stored with its first change. */
function MeasureTile({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const { data: notes } = useQuery(listNotes, projectId);

  function openNewNote() {
    const newTitle = findFreeTitle(t, notes ?? []);
    navigation.navigate('Note', { projectId, noteId: createId(), newTitle });
  }

  return (
    <Tile
      icon="resize-outline"
      title={t('measuring.measure')}
      subtitle={notes && t('measuring.noteCount', { count: notes.length })}
      onPress={openNewNote}
    />
  );
}

function loadUnmachinedCutPlan(services, projectId, options) {
  return loadCutPlan(services, projectId, { ...options, hasMachining: false });
}

function describeCutPlan(t, { data, error }) {
  if (error) return t('cutting.layout.unavailable');
  if (!data?.cutPlan) return t('cutting.layout.calculating');
  if (data.modules.length === 0) return t('cutting.noParts');
  return t('cutting.sheetCount', { count: data.cutPlan.sheetCount });
}

function CutListTile({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = useLoader(loadUnmachinedCutPlan, projectId);
  return (
    <Tile
      icon="grid-outline"
      title={t('cutting.title')}
      subtitle={describeCutPlan(t, result)}
      onPress={() => navigation.navigate('CutList', { projectId })}
    />
  );
}

function describeNewestQuote(t, [quote]) {
  if (!quote) return t('quotes.noneYet');
  return t('quotes.tileSummary', { number: quote.number, status: getQuoteStatusName(t, quote) });
}

function QuoteTile({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { data: quotes } = useQuery(listProjectQuotes, projectId);
  const [openQuote] = useAction(async () => {
    const quoteId = await findOrCreateQuote(services, projectId);
    navigation.navigate('Quote', { projectId, quoteId });
  });
  return (
    <Tile
      icon="document-text-outline"
      title={t('quotes.tile')}
      subtitle={quotes && describeNewestQuote(t, quotes)}
      onPress={openQuote}
    />
  );
}

function describeAccount({ t, formatMoney }, { balanceCents, receivedCents }) {
  if (balanceCents === null) {
    return receivedCents > 0
      ? t('payments.summaries.received', { amount: formatMoney(receivedCents) })
      : t('payments.summaries.none');
  }
  if (balanceCents === 0) return t('payments.paidInFull');
  const amount = formatMoney(Math.abs(balanceCents));
  return t(balanceCents > 0 ? 'payments.summaries.toReceive' : 'payments.summaries.overpaid', {
    amount,
  });
}

/** Opens the project's payments. It appears once a quote is accepted, or a payment exists. */
function PaymentsRow({ projectId }) {
  const navigation = useNavigation();
  const { data: account } = useQuery(getProjectAccount, projectId, useToday());
  const i18n = useI18n(account?.currency);

  if (!account?.quote && !account?.receivedCents) return null;
  return (
    <Card isList>
      <ListRow
        title={i18n.t('payments.title')}
        subtitle={describeAccount(i18n, account)}
        onPress={() => navigation.navigate('Payments', { projectId })}
      />
    </Card>
  );
}

/** Opens the first room. */
function DesignTile({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts } = useQuery(countProjectRecords, projectId);
  return (
    <Tile
      icon="cube-outline"
      title={t('design.title')}
      subtitle={counts && t('common.counts.moduleCount', { count: counts.moduleCount })}
      onPress={() => navigation.navigate('Design', { projectId })}
    />
  );
}

function ProjectStatusButton({ status, onPress }) {
  const { t } = useTranslation();
  const color = PROJECT_STATUS_COLORS[status];
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <AppText style={styles.label}>{t('projects.status')}</AppText>
      <AppText weight="medium" color={color}>
        {t(`projects.statuses.${status}`)}
      </AppText>
      <Icon name="caret-down" size={14} color={color} />
    </Touchable>
  );
}

async function readProjectWithRooms(connection, projectId) {
  const project = await getProject(connection, projectId);
  return project && { project, rooms: await listRooms(connection, projectId) };
}

export default function ProjectScreen({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { projectId } = route.params;
  const result = useQuery(readProjectWithRooms, projectId);
  const [bottomSheetName, setBottomSheetName] = useState(null);
  const { project, rooms } = result.data ?? {};
  // The open bottom sheet of a room: { bottomSheetName, room }.
  const [roomMenu, setRoomMenu] = useState(null);
  const showsRooms = project && !isImplicitRoom(rooms, project);
  const startNewRoom = () => setBottomSheetName('newRoom');

  return (
    <Screen
      title={project?.name}
      subtitle={project?.clientName}
      actions={
        project && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('projects.menu')}
            onPress={() => setBottomSheetName('menu')}
          />
        )
      }
    >
      <QueryResult result={result}>
        {() => (
          <>
            <ScrollBody>
              <Card>
                {!showsRooms && <SingleRoomThumbnail projectId={projectId} />}
                <ProjectStatusButton
                  status={project.status}
                  onPress={() => setBottomSheetName('status')}
                />
              </Card>
              <PaymentsRow projectId={projectId} />
              <DesignChangedBanner projectId={projectId} />
              <Columns>
                <MeasureTile projectId={projectId} />
                <DesignTile projectId={projectId} />
              </Columns>
              <Columns>
                <CutListTile projectId={projectId} />
                <QuoteTile projectId={projectId} />
              </Columns>
              {showsRooms ? (
                <RoomList
                  rooms={rooms}
                  onAddPress={startNewRoom}
                  onMenuPress={(room) => setRoomMenu({ room, bottomSheetName: 'menu' })}
                />
              ) : (
                <View style={styles.addRoom}>
                  <TextButton label={t('rooms.add')} onPress={startNewRoom} />
                </View>
              )}
              <NoteList projectId={projectId} />
            </ScrollBody>
            <ProjectBottomSheets
              project={project}
              bottomSheetName={bottomSheetName}
              onChangeBottomSheet={setBottomSheetName}
            />
            {bottomSheetName === 'newRoom' && (
              <NewRoomSheet
                project={project}
                onAdded={(roomId) =>
                  navigation.navigate('Design', { projectId, roomId, bottomSheetName: 'room' })
                }
                onClose={() => setBottomSheetName(null)}
              />
            )}
            {roomMenu && (
              <RoomMenuSheet
                {...roomMenu}
                rooms={rooms}
                onChangeBottomSheet={(name) =>
                  setRoomMenu(name && { ...roomMenu, bottomSheetName: name })
                }
              />
            )}
          </>
        )}
      </QueryResult>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginVertical: -SPACING.sm },
  label: { flex: 1 },
  addRoom: { alignSelf: 'flex-end', marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
});
