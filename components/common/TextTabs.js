import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

// More tabs than this share the width by the length of their labels.
const MAX_EQUAL_TAB_COUNT = 3;

/** Underlined tabs within a screen. tabs is [{ value, label }]. */
export default function TextTabs({ tabs, value, onChange }) {
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            style={[
              styles.tab,
              tabs.length > MAX_EQUAL_TAB_COUNT && styles.fittedTab,
              isSelected && styles.selected,
            ]}
            onPress={() => onChange(tab.value)}
          >
            <AppText
              numberOfLines={1}
              adjustsFontSizeToFit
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
    borderBottomWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  fittedTab: { flexBasis: 'auto' },
  selected: { borderColor: COLORS.selection },
});
