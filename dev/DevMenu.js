import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/common/Icon';
import { COLORS, RADII, SPACING, TOUCH_TARGET_SIZE } from '../constants/theme';

// The button fits the side margin of a screen, above a Toolbar and below the top of an ActionBar.
const COMPACT_BUTTON_SIZE = SPACING.lg;
const BUTTON_BOTTOM_OFFSET = 56;

/**
 * A button over its parent that opens a list of items: [{ label, onPress }]. isCompact is for a
 * window that the app fills.
 */
export default function DevMenu({ items, isCompact }) {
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

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        style={[
          styles.button,
          isCompact && styles.compactButton,
          { bottom: insets.bottom + BUTTON_BOTTOM_OFFSET },
        ]}
        onPress={() => setIsOpen(true)}
      >
        {isCompact ? (
          <Icon name="build" size={10} color={COLORS.onNavigation} />
        ) : (
          <Text style={styles.label}>Dev menu</Text>
        )}
      </Pressable>
    );
  }

  return (
    <View style={styles.overlay}>
      <Pressable
        role="button"
        aria-label="Close the dev menu"
        style={StyleSheet.absoluteFill}
        onPress={() => setIsOpen(false)}
      />
      <ScrollView
        style={styles.drawer}
        contentContainerStyle={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        {items.map((item) => (
          <Pressable
            key={item.label}
            role="button"
            aria-label={item.label}
            disabled={pendingLabel !== null}
            style={({ pressed }) => [styles.item, pressed && styles.pressedItem]}
            onPress={() => selectItem(item)}
          >
            <Text style={styles.label}>
              {item.label === pendingLabel ? 'Working…' : item.label}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: RADII.control,
    borderBottomRightRadius: RADII.control,
    backgroundColor: COLORS.statusAmber,
  },
  compactButton: { width: COMPACT_BUTTON_SIZE, height: COMPACT_BUTTON_SIZE },
  overlay: { position: 'absolute', inset: 0, backgroundColor: COLORS.overlay },
  drawer: { width: 272, backgroundColor: COLORS.navigation },
  item: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: COLORS.navigationActive,
  },
  pressedItem: { backgroundColor: COLORS.navigationActive },
  label: { padding: SPACING.md, color: COLORS.onNavigation },
});
