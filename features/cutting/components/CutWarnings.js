import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import { SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import useAction from '../../../hooks/useAction';
import { listCutWarnings } from '../../../lib/cutList/listCutWarnings';
import { listSplittableModules } from '../../../lib/materials/splitAtSheetSize';
import { listLostEditNotes } from '../../../lib/rooms/labels';
import { splitModuleBoards, undoBoardSplit } from '../services/splitModuleBoards';

const COLLAPSED_WARNING_COUNT = 2;

/** Offers to split the boards that were divided for a larger sheet than today's. */
function SplitButton({ projectId, moduleIds }) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const { showError, showUndoMessage } = useToast();
  const [splitBoards, isPending] = useAction(async () => {
    const changes = await splitModuleBoards(services, { projectId, moduleIds });
    const notes = changes.flatMap(({ storedDesign, design }) =>
      listLostEditNotes(t, storedDesign, design),
    );
    const dismissMessage = showUndoMessage(
      [t('cutting.warnings.splitDone'), ...notes].join(' '),
      () => undoBoardSplit(services, changes).catch(showError),
    );
    // Another screen can edit these modules, and the undo would overwrite that.
    navigation.addListener('blur', dismissMessage);
    navigation.addListener('beforeRemove', dismissMessage);
  });
  return (
    <Button
      icon="cut-outline"
      label={t('cutting.warnings.split')}
      isPending={isPending}
      onPress={() => splitBoards()}
    />
  );
}

/** data is a finished result of loadCutPlan. */
export default function CutWarnings({ data, style }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const warnings = useMemo(() => listCutWarnings(t, data), [t, data]);
  const splittableIds = useMemo(() => listSplittableModules(data).map(({ id }) => id), [data]);
  if (warnings.length === 0) return null;

  const visibleWarnings = isExpanded ? warnings : warnings.slice(0, COLLAPSED_WARNING_COUNT);
  return (
    <View style={[styles.warnings, style]}>
      {visibleWarnings.map((warning) => (
        <Banner key={warning} message={warning} />
      ))}
      {visibleWarnings.length < warnings.length && (
        <Button
          variant="secondary"
          label={t('cutting.warnings.showAll', { warningCount: warnings.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {splittableIds.length > 0 && (
        <SplitButton projectId={data.project.id} moduleIds={splittableIds} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ warnings: { gap: SPACING.sm } });
