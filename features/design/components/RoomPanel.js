import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import Toolbar from '../../../components/common/Toolbar';
import { SPACING } from '../../../constants/theme';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import { ROOM_SIZE_FIELDS } from '../../../lib/records/room';

function formatRoomSize(t, room) {
  const { widthMm, depthMm, heightMm } = room;
  if (widthMm && depthMm && heightMm) return `${widthMm} × ${depthMm} × ${heightMm} mm`;
  const sizeTexts = Object.entries(pick(room, ROOM_SIZE_FIELDS))
    .filter(([, sizeMm]) => sizeMm !== null)
    .map(([field, sizeMm]) => t(`design.room.sizes.${field}`, { sizeMm }));
  return sizeTexts.join(' · ') || t('design.room.notSet');
}

/** Stands in for the SelectionPanel while nothing is selected. */
export default function RoomPanel() {
  const { t } = useTranslation();
  const room = useDocumentState((state) => state.content.room);
  const isEmpty = useDocumentState((state) => state.content.modules.length === 0);
  const viewName = useDocumentState((state) => state.viewName);
  const { openBottomSheet } = useDocumentStore().getState();
  const viewHint = viewName === 'scene' ? 'scene' : 'drawing';
  const tools = [
    {
      icon: 'grid-outline',
      label: t('design.tools.obstacle'),
      onPress: () => openBottomSheet('obstacles'),
    },
    {
      icon: 'color-wand-outline',
      label: t('design.tools.fill'),
      onPress: () => openBottomSheet('fill'),
    },
  ];

  return (
    <>
      <ListRow
        aria-label={t('design.room.title')}
        title={t('design.room.title')}
        subtitle={formatRoomSize(t, room)}
        onPress={() => openBottomSheet('room')}
      />
      <View style={styles.body}>
        <AppText variant="secondary" style={styles.hint}>
          {t(`design.hints.${isEmpty ? 'empty' : viewHint}`)}
        </AppText>
        <View style={styles.actions}>
          <Toolbar tools={tools} style={styles.tools} />
          <Button
            label={t('design.addModule')}
            style={styles.addButton}
            onPress={() => openBottomSheet('palette')}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  hint: { paddingHorizontal: SPACING.lg, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  tools: { flexGrow: 1 },
  addButton: { flexGrow: 1, flexBasis: 120 },
});
