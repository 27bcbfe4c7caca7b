import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import useIsNarrow from '../../hooks/useIsNarrow';
import AppText from './AppText';
import Touchable from './Touchable';

// More tabs than this share the width by the length of their labels.
const MAX_EQUAL_TAB_COUNT = 3;

/** Underlined tabs within a screen. tabs is [{ value, label }]. */
export default function TextTabs({ tabs, value, onChange }) {
  const isNarrow = useIsNarrow();
  const minWidth = tabs.length <= MAX_EQUAL_TAB_COUNT ? `${Math.floor(100 / tabs.length)}%` : 0;

  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, { minWidth }, isSelected && styles.selected]}
            onPress={() => onChange(tab.value)}
          >
            <AppText
              variant={isNarrow ? 'secondary' : 'body'}
              weight="medium"
              color={isSelected ? COLORS.text : COLORS.secondaryText}
            >
              {tab.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  tab: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: COLORS.selection },
});
