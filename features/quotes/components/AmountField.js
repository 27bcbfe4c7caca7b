import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import TextField from '../../../components/common/TextField';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';

/** A numeric TextField with its label, and an optional detail, at its left. */
export default function AmountField({ label, detail, ...fieldProps }) {
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <AppText>{label}</AppText>
        {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
      </View>
      <TextField
        isNumeric
        isLabelHidden
        label={label}
        style={styles.field}
        inputStyle={styles.input}
        {...fieldProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  labels: { flex: 4, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  field: { flex: 5 },
  input: { paddingLeft: 0, textAlign: 'right' },
});
