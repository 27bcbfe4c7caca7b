import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { COLORS, SPACING } from '../../../constants/theme';
import TextButton from './TextButton';

function describeSuggestion(t, { store, jointSuggestion }) {
  const { joint, previewDesign, togglePreview, applySuggestion, dismissSuggestion } =
    jointSuggestion;
  if (!joint) {
    return {
      message: t('design.joint.removed'),
      actions: [
        { label: t('design.joint.undo'), onPress: store.getState().undoStep },
        { label: t('common.ok'), onPress: dismissSuggestion },
      ],
    };
  }
  const numbers = { first: joint.neighbour.number, second: joint.module.number };
  return {
    message: t(previewDesign ? 'design.joint.previewing' : 'design.joint.suggestion', numbers),
    actions: [
      { label: t('design.joint.keep'), onPress: dismissSuggestion },
      {
        label: t(previewDesign ? 'design.joint.endPreview' : 'design.joint.preview'),
        onPress: togglePreview,
      },
      { label: t('design.joint.remove'), onPress: applySuggestion },
    ],
  };
}

/** Offers to remove the cover between two towers or wardrobes, and then to undo that. */
export default function JointBanner({ editor }) {
  const { t } = useTranslation();
  const { message, actions } = describeSuggestion(t, editor);
  return (
    <View style={styles.banner}>
      <AppText role="alert" variant="secondary" color={COLORS.text} style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <TextButton key={label} label={label} onPress={onPress} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderBottomWidth: 1,
    borderColor: COLORS.selectionBorder,
    backgroundColor: COLORS.selectionSurface,
  },
  message: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
});
