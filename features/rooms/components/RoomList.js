import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import IconButton from '../../../components/common/IconButton';
import Section from '../../../components/common/Section';
import Touchable from '../../../components/common/Touchable';
import ShapeDrawing from '../../../components/ShapeDrawing';
import { COLORS, SPACING } from '../../../constants/theme';
import { useSettings } from '../../../contexts/SettingsContext';
import useQuery from '../../../hooks/useQuery';
import { buildFrontView, findMainWall } from '../../../lib/drawing/frontView';
import { listModuleWarnings } from '../../../lib/furniture/warnings';
import { listOutdatedSizes } from '../../../lib/placement/resizeRoom';
import { listPlacementWarnings } from '../../../lib/placement/warnings';
import { getDesign } from '../../../repositories/designs';
import { listProjectDimensions } from '../../../repositories/dimensions';
import { listNotes } from '../../../repositories/notes';

const THUMBNAIL_SIZE = { width: 64, height: 52 };
const LARGE_THUMBNAIL_HEIGHT = 150;

/** Returns { design, noteCount, outdatedSizeCount }, or null for a room that was deleted. */
async function readRoomSummary(connection, projectId, roomId) {
  const design = await getDesign(connection, projectId, roomId);
  if (!design) return null;
  const notes = await listNotes(connection, projectId);
  const dimensions = await listProjectDimensions(connection, projectId);
  return {
    design,
    noteCount: notes.filter((note) => note.roomId === roomId).length,
    outdatedSizeCount: listOutdatedSizes(design.room, dimensions).length,
  };
}

function countWarnings({ design, outdatedSizeCount }, settings) {
  const constructionCount = sumBy(
    design.modules,
    (module) => listModuleWarnings(module, settings).length,
  );
  return outdatedSizeCount + listPlacementWarnings(design).length + constructionCount;
}

/** The front view of the wall that has the most furniture, or placeholder in an empty room. */
function MainWall({ design, height, isLabelled, placeholder }) {
  const { t } = useTranslation();
  const wall = findMainWall(design);
  const drawing = useMemo(() => wall && buildFrontView(design, wall), [design, wall]);
  if (!wall) return placeholder;
  return (
    <ShapeDrawing
      drawing={drawing}
      height={height}
      label={isLabelled ? t(`design.walls.${wall}`) : undefined}
    />
  );
}

function RoomRow({ room, onMenuPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const { data: summary, error } = useQuery(readRoomSummary, room.projectId, room.id);
  const warningCount = useMemo(
    () => summary && countWarnings(summary, settings),
    [summary, settings],
  );
  const countTexts = [
    summary && t('common.counts.moduleCount', { count: summary.design.modules.length }),
    summary?.noteCount > 0 && t('rooms.noteCount', { count: summary.noteCount }),
  ];

  return (
    <View style={styles.row}>
      <Touchable
        style={styles.link}
        onPress={() =>
          navigation.navigate('Design', { projectId: room.projectId, roomId: room.id })
        }
      >
        <View style={styles.thumbnail}>
          {summary && (
            <MainWall
              design={summary.design}
              height={THUMBNAIL_SIZE.height}
              placeholder={
                <View style={styles.message}>
                  <Icon name="cube-outline" size={24} />
                </View>
              }
            />
          )}
        </View>
        <View style={styles.titles}>
          <AppText weight="medium" numberOfLines={2}>
            {room.name}
          </AppText>
          <AppText variant="secondary">
            {error ? t('rooms.thumbnail.failed') : countTexts.filter(Boolean).join(' · ')}
            {warningCount > 0 && (
              <AppText variant="secondary" color={COLORS.statusAmber}>
                {` · ${t('design.warningCount', { count: warningCount })}`}
              </AppText>
            )}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        label={t('rooms.menu', { name: room.name })}
        color={COLORS.secondaryText}
        onPress={() => onMenuPress(room)}
      />
    </View>
  );
}

function ThumbnailMessage({ message }) {
  return (
    <View style={styles.message}>
      <Icon name="cube-outline" size={32} />
      <AppText variant="secondary" style={styles.centered}>
        {message}
      </AppText>
    </View>
  );
}

/** The design of a project that has one room. A tap opens the editor. */
export function SingleRoomThumbnail({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: design, error } = useQuery(getDesign, projectId);
  return (
    <Touchable
      aria-label={t('rooms.thumbnail.open')}
      style={styles.largeThumbnail}
      onPress={() => navigation.navigate('Design', { projectId })}
    >
      {error && <ThumbnailMessage message={t('rooms.thumbnail.failed')} />}
      {design && (
        <MainWall
          design={design}
          height={LARGE_THUMBNAIL_HEIGHT}
          isLabelled
          placeholder={<ThumbnailMessage message={t('rooms.thumbnail.empty')} />}
        />
      )}
    </Touchable>
  );
}

/** The rooms of a project. A row opens its design. */
export default function RoomList({ rooms, onAddPress, onMenuPress }) {
  const { t } = useTranslation();
  return (
    <Section title={t('rooms.title')} actionLabel={t('rooms.add')} onAction={onAddPress}>
      <Card isList>
        {rooms.map((room) => (
          <RoomRow key={room.id} room={room} onMenuPress={onMenuPress} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: COLORS.border },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  thumbnail: { ...THUMBNAIL_SIZE, justifyContent: 'center' },
  titles: { flex: 1 },
  largeThumbnail: { minHeight: LARGE_THUMBNAIL_HEIGHT, justifyContent: 'center' },
  message: { alignItems: 'center', gap: SPACING.sm },
  centered: { textAlign: 'center' },
});
