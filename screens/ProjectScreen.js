import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import Columns from '../components/common/Columns';
import Icon from '../components/common/Icon';
import IconButton from '../components/common/IconButton';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import TextButton from '../components/common/TextButton';
import Tile from '../components/common/Tile';
import Touchable from '../components/common/Touchable';
import { PROJECT_STATUS_COLORS } from '../constants/statuses';
import { SPACING } from '../constants/theme';
import CutListTile from '../features/cutting/components/CutListTile';
import MeasureTile from '../features/measuring/components/MeasureTile';
import NoteList from '../features/measuring/components/NoteList';
import PaymentsRow from '../features/payments/components/PaymentsRow';
import ProjectSheets from '../features/projects/components/ProjectSheets';
import DesignChangedBanner from '../features/quotes/components/DesignChangedBanner';
import QuoteTile from '../features/quotes/components/QuoteTile';
import RoomList, { SingleRoomThumbnail } from '../features/rooms/components/RoomList';
import { NewRoomSheet, RoomMenuSheet } from '../features/rooms/components/RoomSheets';
import useQuery from '../hooks/useQuery';
import { isImplicitRoom } from '../lib/records/room';
import { countProjectRecords, getProject } from '../repositories/projects';
import { listRooms } from '../repositories/rooms';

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
  const [sheetName, setSheetName] = useState(null);
  const { project, rooms } = result.data ?? {};
  // The open bottom sheet of a room: { bottomSheetName, room, hasModules }.
  const [roomMenu, setRoomMenu] = useState(null);
  const showsRooms = project && !isImplicitRoom(rooms, project);
  const openNewRoomSheet = () => setSheetName('newRoom');

  return (
    <Screen
      title={project?.name}
      subtitle={project?.clientName}
      actions={
        project && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('projects.menu')}
            onPress={() => setSheetName('menu')}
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
                  onPress={() => setSheetName('status')}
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
                  onAddPress={openNewRoomSheet}
                  onMenuPress={(row) => setRoomMenu({ ...row, bottomSheetName: 'menu' })}
                />
              ) : (
                <View style={styles.addRoom}>
                  <TextButton label={t('rooms.add')} onPress={openNewRoomSheet} />
                </View>
              )}
              <NoteList projectId={projectId} />
            </ScrollBody>
            <ProjectSheets project={project} sheetName={sheetName} onChangeSheet={setSheetName} />
            {sheetName === 'newRoom' && (
              <NewRoomSheet
                project={project}
                onAdded={(roomId) =>
                  navigation.navigate('Design', { projectId, roomId, bottomSheetName: 'room' })
                }
                onClose={() => setSheetName(null)}
              />
            )}
            {roomMenu && (
              <RoomMenuSheet
                {...roomMenu}
                rooms={rooms}
                onChangeSheet={(bottomSheetName) =>
                  setRoomMenu(bottomSheetName && { ...roomMenu, bottomSheetName })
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
