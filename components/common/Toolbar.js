import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

function Tool({ icon, label, color = COLORS.sectionText, isSelected, ...props }) {
  const contentColor = isSelected ? COLORS.selection : color;
  return (
    <Touchable aria-label={label} aria-selected={isSelected} style={styles.tool} {...props}>
      <Icon name={icon} color={contentColor} />
      <AppText
        variant="caption"
        weight="medium"
        color={contentColor}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** A row of labelled icons. tools is [{ icon, label, onPress, color?, isSelected?, disabled? }]. */
export default function Toolbar({ tools, style }) {
  return (
    <View style={[styles.bar, style]}>
      {tools.map((tool) => (
        <Tool key={tool.label} {...tool} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.xs, backgroundColor: COLORS.card },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
