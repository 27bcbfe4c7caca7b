import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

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
            style={[styles.tab, isSelected && styles.selected]}
            onPress={() => onChange(tab.value)}
          >
            <AppText weight="medium" color={isSelected ? COLORS.text : COLORS.secondaryText}>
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
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: COLORS.selection },
});
