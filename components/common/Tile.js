import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// Above this font scale, a word such as "Orçamento" does not fit beside the icon at 320 points.
const MAX_ROW_FONT_SCALE = 1.15;

export default function Tile({ icon, title, subtitle, onPress }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      style={[styles.tile, fontScale > MAX_ROW_FONT_SCALE && styles.column]}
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
