import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A labelled field that shows text, or else placeholder, and opens a picker when pressed. */
export default function SelectField({ label, text, placeholder, error, onPress }) {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="secondary">
        {label}
      </AppText>
      <Touchable
        aria-label={label}
        aria-valuetext={text ?? placeholder}
        style={[styles.control, Boolean(error) && styles.invalid]}
        onPress={onPress}
      >
        <AppText color={!text && COLORS.secondaryText} style={styles.text}>
          {text ?? placeholder}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {Boolean(error) && (
        <AppText role="alert" variant="caption" color={COLORS.danger}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: COLORS.controlBorder,
    borderRadius: RADII.control,
    backgroundColor: COLORS.card,
  },
  invalid: { borderColor: COLORS.danger },
  text: { flex: 1 },
});
