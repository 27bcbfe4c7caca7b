import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import Button from '../../../components/common/Button';
import CommitField from '../../../components/common/CommitField';
import IconButton from '../../../components/common/IconButton';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { useCommitFields } from '../../../contexts/CommitFieldsContext';
import { useDocumentStore, useStepMessage } from '../../../contexts/DocumentContext';
import { useMeter } from '../../../contexts/MeterContext';
import { findDimension, getDimensionName, isFilled } from '../../../lib/measuring/notes';
import { createLengthSchema, createTextSchema } from '../../../utils/fieldSchemas';

// The height of a row of fields. A hint takes the same, so the canvas above does not resize.
const MIN_HEIGHT = 85;

export function NotePanel({ style, children }) {
  return <View style={[styles.panel, style]}>{children}</View>;
}

/** The fields of the active dimension. With the keyboard open they take a single row above it. */
export default function DimensionPanel({ dimension, keyboardHeight, valueInputRef, onNext }) {
  const { t } = useTranslation();
  const { status, waitingReadings } = useMeter();
  const { getState } = useDocumentStore();
  const { changeDimension, fillDimension, removeDimension } = getState();
  const commitFields = useCommitFields();
  const showStepMessage = useStepMessage();
  const { id, number, label, valueMm, source } = dimension;
  const isKeyboardOpen = keyboardHeight > 0;
  const mustTypeValue =
    !isFilled(dimension) && status !== 'connected' && waitingReadings.length === 0;

  async function commitAndAdvance() {
    const refusedLabels = await commitFields();
    if (refusedLabels.length === 0) onNext();
  }

  async function deleteDimension() {
    // Undo then restores the dimension with the text that was being typed.
    await commitFields();
    const name = getDimensionName(t, findDimension(getState().content, id));
    removeDimension(id);
    showStepMessage(t('measuring.dimensionDeleted', { name }));
  }

  return (
    <>
      <NotePanel style={{ marginBottom: keyboardHeight }}>
        <CommitField
          label={t('measuring.label')}
          placeholder={t('measuring.dimensionName', { number })}
          storedText={label}
          schema={createTextSchema(t, { isOptional: true })}
          style={styles.field}
          onCommit={(text) => changeDimension(id, { label: text ?? '' })}
        />
        <CommitField
          ref={valueInputRef}
          isNumeric
          autoFocus={mustTypeValue}
          label={t(isFilled(dimension) ? `measuring.valueFrom.${source}` : 'measuring.value')}
          aria-label={t('measuring.value')}
          unit="mm"
          storedText={String(valueMm ?? '')}
          schema={createLengthSchema(t, { isOptional: true })}
          style={styles.field}
          onCommit={(typedMm) => fillDimension(id, { valueMm: typedMm, source: 'manual' })}
        />
        {isKeyboardOpen && (
          <IconButton
            icon="arrow-forward"
            label={t('measuring.next')}
            style={styles.nextButton}
            onPress={commitAndAdvance}
          />
        )}
      </NotePanel>
      {!isKeyboardOpen && (
        <ActionBar>
          <Button variant="danger" label={t('common.delete')} onPress={deleteDimension} />
          <Button label={t('measuring.next')} onPress={commitAndAdvance} />
        </ActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  field: { flex: 1 },
  nextButton: {
    alignSelf: 'flex-end',
    height: 46,
    borderRadius: RADII.control,
    backgroundColor: COLORS.primary,
  },
});
