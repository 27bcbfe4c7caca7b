import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import useIsNarrow from '../../hooks/useIsNarrow';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// These need no label, and lose it where a row of labelled tools would not fit.
const FAMILIAR_ICONS = ['add-circle-outline', 'ellipsis-horizontal', 'trash-outline'];

function Tool({ icon, label, color = COLORS.sectionText, isSelected, ...props }) {
  const contentColor = isSelected ? COLORS.selection : color;
  const isLabelHidden = useIsNarrow() && FAMILIAR_ICONS.includes(icon);
  return (
    <Touchable aria-label={label} aria-selected={isSelected} style={styles.tool} {...props}>
      <Icon name={icon} size={isLabelHidden ? 26 : 20} color={contentColor} />
      {!isLabelHidden && (
        <AppText variant="caption" weight="medium" color={contentColor}>
          {label}
        </AppText>
      )}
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
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    backgroundColor: COLORS.card,
  },
  tool: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
