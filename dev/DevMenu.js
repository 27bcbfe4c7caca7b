import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, FONT_SIZES, SPACING } from '../constants/theme';

/** A strip above the app that unfolds into a list of items: [{ label, onPress }]. */
export default function DevMenu({ items }) {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const [pendingLabel, setPendingLabel] = useState(null);

  async function selectItem(item) {
    setPendingLabel(item.label);
    try {
      await item.onPress();
      setIsOpen(false);
    } finally {
      setPendingLabel(null);
    }
  }

  return (
    <View style={[styles.menu, { paddingTop: insets.top }]}>
      <Pressable role="button" aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Text style={styles.toggle}>Dev menu</Text>
      </Pressable>
      {isOpen && (
        <ScrollView>
          {items.map((item) => (
            <Pressable
              key={item.label}
              role="button"
              aria-label={item.label}
              disabled={pendingLabel !== null}
              onPress={() => selectItem(item)}
            >
              <Text style={styles.item}>
                {item.label === pendingLabel ? 'Working…' : item.label}
              </Text>
            </Pressable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { maxHeight: '60%', backgroundColor: COLORS.navigation },
  toggle: {
    lineHeight: 20,
    textAlign: 'center',
    fontSize: FONT_SIZES.caption,
    color: COLORS.onNavigationMuted,
  },
  item: {
    padding: SPACING.md,
    borderTopWidth: 1,
    borderColor: COLORS.navigationActive,
    color: COLORS.onNavigation,
  },
});
