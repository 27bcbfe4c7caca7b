import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Touchable from '../../../components/common/Touchable';
import { COLORS, SPACING } from '../../../constants/theme';

export default function TextButton({ label, onPress }) {
  return (
    <Touchable style={styles.button} onPress={onPress}>
      <AppText variant="secondary" weight="medium" color={COLORS.statusBlue}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
