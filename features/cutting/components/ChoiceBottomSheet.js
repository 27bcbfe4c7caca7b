import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import BottomSheet from '../../../components/common/BottomSheet';
import Button from '../../../components/common/Button';
import Checkbox from '../../../components/common/Checkbox';
import ScrollBody from '../../../components/common/ScrollBody';
import TextButton from '../../../components/common/TextButton';
import { SPACING } from '../../../constants/theme';
import useAction from '../../../hooks/useAction';

/**
 * Lets the joiner tick any of the options in groups, [{ title?, options: [{ value, label }] }].
 * onSubmit receives the ticked values, and the bottom sheet closes when it has resolved.
 */
export default function ChoiceBottomSheet({
  title,
  message,
  groups,
  initialValues,
  isRequired = false,
  submitLabel,
  onSubmit,
  onClose,
}) {
  const { t } = useTranslation();
  const [values, setValues] = useState(initialValues);
  const [submitValues, isPending] = useAction(async () => {
    await onSubmit(values);
    onClose();
  });
  const allValues = groups.flatMap(({ options }) => options.map(({ value }) => value));
  const isComplete = values.length === allValues.length;

  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScrollBody>
        <View style={styles.row}>
          <AppText variant="secondary" style={styles.text}>
            {message}
          </AppText>
          {allValues.length > 2 && (
            <TextButton
              label={t(isComplete ? 'cutting.choice.none' : 'cutting.choice.all')}
              onPress={() => setValues(isComplete ? [] : allValues)}
            />
          )}
        </View>
        {groups.map((group, groupIndex) => (
          <View key={groupIndex} role="group" aria-label={group.title}>
            {group.title && <AppText variant="section">{group.title}</AppText>}
            {group.options.map(({ value, label }) => (
              <Checkbox
                key={value}
                label={label}
                isChecked={values.includes(value)}
                onChange={() => setValues(xor(values, [value]))}
              />
            ))}
          </View>
        ))}
      </ScrollBody>
      <ActionBar>
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          variant="save"
          label={submitLabel ?? t('common.save')}
          disabled={isRequired && values.length === 0}
          isPending={isPending}
          onPress={() => submitValues()}
        />
      </ActionBar>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
