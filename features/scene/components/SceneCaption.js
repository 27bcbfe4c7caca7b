import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../components/common/AppText';
import ProgressBar from '../../../components/common/ProgressBar';
import { COLORS, RADII, SPACING } from '../../../constants/theme';

/**
 * Shows the progress of the first build, the live size during a resize drag, or a hint until a
 * front has been opened.
 */
export default function SceneCaption({ store, moduleCount, hasHint }) {
  const { t } = useTranslation();
  const resizeDrag = useStore(store, (state) => state.resizeDrag);
  const hasOpenedFront = useStore(store, (state) => state.hasOpenedFront);
  const moduleLimit = useStore(store, (state) => state.moduleLimit);
  const isBuilding = moduleLimit < moduleCount;
  return (
    <View style={styles.frame}>
      {isBuilding && (
        <ProgressBar label={t('scene.building')} progress={moduleLimit / moduleCount} />
      )}
      {resizeDrag && (
        <AppText weight="medium" color={COLORS.onPrimary} style={[styles.label, styles.size]}>
          {t(`common.sizes.${resizeDrag.field}`)} {resizeDrag.sizeMm} mm
        </AppText>
      )}
      {hasHint && !isBuilding && !hasOpenedFront && (
        <AppText variant="caption" color={COLORS.sectionText} style={[styles.label, styles.hint]}>
          {t('scene.hint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    textAlign: 'center',
  },
  size: { alignSelf: 'flex-start', backgroundColor: COLORS.selection },
  hint: { backgroundColor: COLORS.screen },
});
