import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import useIsNarrow from '../../hooks/useIsNarrow';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Tile({ icon, title, subtitle, onPress }) {
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      style={[styles.tile, isNarrow && styles.column]}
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
  column: { flexDirection: 'column', alignItems: 'flex-start', paddingVertical: SPACING.sm },
  titles: { flexShrink: 1 },
});
