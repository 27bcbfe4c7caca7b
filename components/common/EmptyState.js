import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** Omit onAction when the screen's ActionBar already holds the next action. */
export default function EmptyState({ icon, title, message, actionLabel, onAction, children }) {
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <Icon name={icon} size={40} />
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="secondary" style={styles.text}>
        {message}
      </AppText>
      {onAction && <Button label={actionLabel} style={styles.button} onPress={onAction} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  text: { textAlign: 'center' },
  button: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
});
