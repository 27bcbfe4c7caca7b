import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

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
