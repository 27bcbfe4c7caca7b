import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import CanvasButton from '../../../components/CanvasButton';
import Button from '../../../components/common/Button';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { hasOpenFront } from '../../../lib/scene/frontStates';

export default function SceneButtons({ store, modules, hasFronts, hasDoors, hasFixtures }) {
  const { t } = useTranslation();
  const isAnyOpen = useStore(store, (state) => hasOpenFront(state.frontStates));
  const areFixturesVisible = useStore(store, (state) => state.areFixturesVisible);
  const areDoorsVisible = useStore(store, (state) => state.areDoorsVisible);
  const { toggleAllFronts, toggleDoors, toggleFixtures, fitView } = store.getState();
  return (
    <>
      {hasFronts && (
        <Button
          variant="secondary"
          label={t(isAnyOpen ? 'scene.closeAll' : 'scene.openAll')}
          style={styles.frontsButton}
          onPress={() => toggleAllFronts(modules)}
        />
      )}
      <View style={styles.iconButtons}>
        {hasDoors && (
          <CanvasButton
            icon={areDoorsVisible ? 'file-tray-stacked-outline' : 'file-tray-stacked'}
            label={t(areDoorsVisible ? 'scene.hideDoors' : 'scene.showDoors')}
            onPress={toggleDoors}
          />
        )}
        {hasFixtures && (
          <CanvasButton
            icon={areFixturesVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(areFixturesVisible ? 'scene.hideFixtures' : 'scene.showFixtures')}
            onPress={toggleFixtures}
          />
        )}
        <CanvasButton icon="scan-outline" label={t('design.fitToView')} onPress={fitView} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frontsButton: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
  },
  iconButtons: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
});
