import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import CanvasButton from '../../../components/CanvasButton';
import Button from '../../../components/common/Button';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { hasOpenFront } from '../../../lib/scene/frontStates';
import { listFronts } from '../../../lib/scene/motion';

/** The buttons along the bottom of a SceneViewport. children are further CanvasButtons. */
export default function SceneButtons({ store, modules, children }) {
  const { t } = useTranslation();
  const isAnyOpen = useStore(store, (state) => hasOpenFront(state.frontStates));
  const hasFronts = modules.some((module) => listFronts(module).length > 0);
  const { toggleAllFronts, fitView } = store.getState();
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
        {children}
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
