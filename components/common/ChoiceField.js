import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import ChoiceGroup from './ChoiceGroup';

/** A ChoiceGroup bound to the field `name` of the enclosing form, with a hint below it. */
export default function ChoiceField({ name, hint, ...props }) {
  const {
    field: { value, onChange },
  } = useController({ name });
  return (
    <View style={styles.field}>
      <ChoiceGroup value={value} onChange={onChange} {...props} />
      {Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
