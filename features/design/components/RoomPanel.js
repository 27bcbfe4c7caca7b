import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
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
  const design = useDocumentState((state) => state.content);
  const viewName = useDocumentState((state) => state.viewName);
  const { openBottomSheet } = useDocumentStore().getState();
  const viewHint = viewName === 'scene' ? 'scene' : 'drawing';

  return (
    <>
      <ListRow
        aria-label={t('design.room.title')}
        title={t('design.room.title')}
        subtitle={formatRoomSize(t, design.room)}
        onPress={() => openBottomSheet('room')}
      />
      <View style={styles.body}>
        <AppText variant="secondary" style={styles.hint}>
          {t(`design.hints.${design.modules.length === 0 ? 'empty' : viewHint}`)}
        </AppText>
        <Button
          icon="add"
          label={t('design.addModule')}
          onPress={() => openBottomSheet('palette')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  hint: { textAlign: 'center' },
});
