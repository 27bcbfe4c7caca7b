import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import CanvasButton from '../../../components/CanvasButton';
import Button from '../../../components/common/Button';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { hasOpenFront } from '../../../lib/scene/frontStates';

export default function SceneButtons({ store, modules, hasFronts, hasFixtures }) {
  const { t } = useTranslation();
  const isAnyOpen = useStore(store, (state) => hasOpenFront(state.frontStates));
  const areFixturesVisible = useStore(store, (state) => state.areFixturesVisible);
  const { toggleAllFronts, toggleFixtures, fitView } = store.getState();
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
      {hasFixtures && (
        <CanvasButton
          icon={areFixturesVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(areFixturesVisible ? 'scene.hideFixtures' : 'scene.showFixtures')}
          style={styles.fixturesButton}
          onPress={toggleFixtures}
        />
      )}
      <CanvasButton
        icon="scan-outline"
        label={t('design.fitToView')}
        style={styles.fitButton}
        onPress={fitView}
      />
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
  fixturesButton: {
    position: 'absolute',
    right: TOUCH_TARGET_SIZE + SPACING.lg,
    bottom: SPACING.sm,
  },
  fitButton: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
