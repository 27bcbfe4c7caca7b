import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import { SPACING } from '../../../constants/theme';

/** Stands in for the SelectionPanel while nothing is selected. */
export default function RoomPanel({ editor: { design, viewName, openSheet } }) {
  const { t } = useTranslation();
  const { widthMm, depthMm, heightMm } = design.room;
  const sizesMm = [widthMm, depthMm, heightMm];
  const viewHint = viewName === 'scene' ? 'scene' : 'drawing';
  const sizeText = `${sizesMm.map((sizeMm) => sizeMm ?? '–').join(' × ')} mm`;

  return (
    <>
      <ListRow
        aria-label={t('design.room.title')}
        title={t('design.room.title')}
        subtitle={sizesMm.some(Boolean) ? sizeText : t('design.room.notSet')}
        onPress={() => openSheet('room')}
      />
      <View style={styles.body}>
        <AppText variant="secondary" style={styles.hint}>
          {t(`design.hints.${design.modules.length === 0 ? 'empty' : viewHint}`)}
        </AppText>
        <Button icon="add" label={t('design.addModule')} onPress={() => openSheet('palette')} />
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
