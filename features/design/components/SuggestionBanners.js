import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import TextButton from '../../../components/common/TextButton';
import { COLORS, SPACING } from '../../../constants/theme';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import useAction from '../../../hooks/useAction';
import useQuery from '../../../hooks/useQuery';
import { findJoint, removeJointCovers } from '../../../lib/placement/joint';
import { listOutdatedSizes, resizeRoom } from '../../../lib/placement/resizeRoom';
import { DIMENSION_ID_FIELDS } from '../../../lib/records/room';
import { getProjectDimensionName } from '../../../lib/rooms/labels';
import { listProjectDimensions } from '../../../repositories/dimensions';
import useDesignEdits from '../hooks/useDesignEdits';
import { selectShownDesign } from '../services/createDesignStore';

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
export function JointBanner({ fallback }) {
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

/**
 * Says that the measurement behind a size of the room has been corrected, and offers the new value.
 * Without such a size, it renders fallback.
 */
export function OutdatedSizeBanner({ fallback }) {
  const { t } = useTranslation();
  const room = useDocumentState((state) => state.content.room);
  const { tryEdit } = useDesignEdits();
  const { data: dimensions = [] } = useQuery(listProjectDimensions, room.projectId);
  const [outdatedSize] = listOutdatedSizes(room, dimensions);
  if (!outdatedSize) return fallback;

  const { field, sizeMm, dimension } = outdatedSize;
  const values = {
    sizeMm,
    valueMm: dimension.valueMm,
    name: getProjectDimensionName(t, dimension),
  };
  return (
    <SuggestionBar
      message={t(`design.outdatedSize.${field}`, values)}
      actions={[
        {
          label: t('design.outdatedSize.keep', values),
          onPress: () => tryEdit(resizeRoom, { [DIMENSION_ID_FIELDS[field]]: null }),
        },
        {
          label: t('design.outdatedSize.use', values),
          onPress: () => tryEdit(resizeRoom, { [field]: dimension.valueMm }),
        },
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
