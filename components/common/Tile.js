import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Tile({ icon, title, subtitle, onPress }) {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      style={styles.tile}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color={COLORS.selection} />
      <View style={styles.titles}>
        <AppText weight="medium">{title}</AppText>
        <AppText variant="secondary">{subtitle}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
  },
  titles: { flex: 1 },
});
