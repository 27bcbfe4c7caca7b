import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { COLORS, SPACING } from '../../../constants/theme';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import useAction from '../../../hooks/useAction';
import { findJoint, removeJointCovers } from '../../../lib/placement/joint';
import useDesignEdits from '../hooks/useDesignEdits';
import { selectShownDesign } from '../services/createDesignStore';
import TextButton from './TextButton';

function SuggestionBar({ message, actions }) {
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

/**
 * Offers to remove the cover between two towers or wardrobes, and then to undo that. The offer is
 * derived from the design, so an undo brings it back. Without an offer, it renders fallback.
 */
export default function JointBanner({ fallback }) {
  const { t } = useTranslation();
  const design = useDocumentState((state) => state.content);
  const jointModuleId = useDocumentState((state) => state.jointModuleId);
  const isPreviewing = useDocumentState(selectShownDesign) !== design;
  const { setPreview, suggestJoint, undoStep } = useDocumentStore().getState();
  const { tryEdit } = useDesignEdits();
  const [joinedDesign, setJoinedDesign] = useState(null);
  const joint = useMemo(() => findJoint(design, jointModuleId), [design, jointModuleId]);
  const dismissSuggestion = () => suggestJoint(null);
  const [togglePreview] = useAction(() =>
    setPreview(isPreviewing ? null : removeJointCovers(design, joint)),
  );

  if (joint) {
    const numbers = { first: joint.neighbour.number, second: joint.module.number };
    return (
      <SuggestionBar
        message={t(isPreviewing ? 'design.joint.previewing' : 'design.joint.suggestion', numbers)}
        actions={[
          { label: t('design.joint.keep'), onPress: dismissSuggestion },
          {
            label: t(isPreviewing ? 'design.joint.endPreview' : 'design.joint.preview'),
            onPress: togglePreview,
          },
          {
            label: t('design.joint.remove'),
            onPress: () => setJoinedDesign(tryEdit(removeJointCovers, joint)),
          },
        ]}
      />
    );
  }
  if (!jointModuleId || joinedDesign !== design) return fallback;
  return (
    <SuggestionBar
      message={t('design.joint.removed')}
      actions={[
        { label: t('design.joint.undo'), onPress: undoStep },
        { label: t('common.ok'), onPress: dismissSuggestion },
      ]}
    />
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
