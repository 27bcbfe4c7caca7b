import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import TextButton from './TextButton';

/** With onAction, a link named actionLabel stands at the right of the title. */
export default function Section({ title, actionLabel, onAction, children }) {
  return (
    <View style={!onAction && styles.spaced}>
      <View style={[styles.heading, onAction && styles.withAction]}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        {onAction && <TextButton label={actionLabel} onPress={onAction} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target of a link leaves this space by itself.
  spaced: { gap: SPACING.sm, marginTop: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center' },
  withAction: { marginTop: -SPACING.sm, marginRight: -SPACING.sm },
  title: { flex: 1 },
});
