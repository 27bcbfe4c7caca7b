import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../components/common/AppText';
import { COLORS, RADII, SPACING } from '../../../constants/theme';

/** Shows the live size during a resize drag, or a hint until a front has been opened. */
export default function SceneCaption({ store, hasHint }) {
  const { t } = useTranslation();
  const resizeDrag = useStore(store, (state) => state.resizeDrag);
  const hasOpenedFront = useStore(store, (state) => state.hasOpenedFront);
  return (
    <View style={styles.frame}>
      {resizeDrag && (
        <AppText weight="medium" color={COLORS.onPrimary} style={[styles.label, styles.size]}>
          {t(`common.sizes.${resizeDrag.field}`)} {resizeDrag.sizeMm} mm
        </AppText>
      )}
      {hasHint && !hasOpenedFront && (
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
