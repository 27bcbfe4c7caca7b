import { createContext, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from '../constants/theme';
import { createEmitter } from '../utils/createEmitter';

// A screen reader presses without a touch, so a touch affects only the presses within this time.
const TOUCH_LIFETIME_MS = 2000;

function createDoubleTapGuard() {
  const touches = createEmitter();
  let previousTouch = null;
  // The controls that the current series of taps has pressed, and until when only they respond.
  const pressedControlKeys = new Set();
  let guardEndMs = 0;

  function continuesSeries({ pageX, pageY, timestamp }) {
    return (
      previousTouch !== null &&
      timestamp - previousTouch.timestamp <= DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(pageX - previousTouch.pageX, pageY - previousTouch.pageY) <= DOUBLE_TAP_RADIUS
    );
  }

  return {
    // timestamp is the time of the touch itself, however long a render delays its handler.
    recordTouch({ pageX, pageY, timestamp }) {
      const touch = { pageX, pageY, timestamp };
      if (!continuesSeries(touch)) pressedControlKeys.clear();
      guardEndMs = pressedControlKeys.size > 0 ? Date.now() + TOUCH_LIFETIME_MS : 0;
      previousTouch = touch;
      touches.emit();
    },

    acceptTap(controlKey = Symbol()) {
      if (Date.now() < guardEndMs) return pressedControlKeys.has(controlKey);
      pressedControlKeys.add(controlKey);
      return true;
    },

    subscribeToTouches: touches.subscribe,
  };
}

const DoubleTapContext = createContext(createDoubleTapGuard());

/** Observes the start of every touch in children, and never becomes the responder. */
export function DoubleTapProvider({ children }) {
  const [guard] = useState(createDoubleTapGuard);

  function observeTouch({ nativeEvent }) {
    guard.recordTouch(nativeEvent);
    return false;
  }

  return (
    <View
      testID="touchObserver"
      style={styles.root}
      onStartShouldSetResponderCapture={observeTouch}
    >
      <DoubleTapContext value={guard}>{children}</DoubleTapContext>
    </View>
  );
}

/**
 * Returns { acceptTap, subscribeToTouches }. acceptTap(controlKey) is false for the second tap of
 * a double tap, unless the first had the same controlKey. A canvas passes none, since what it shows
 * under the finger changes with every tap.
 */
export function useDoubleTapGuard() {
  return use(DoubleTapContext);
}

const styles = StyleSheet.create({ root: { flex: 1 } });
