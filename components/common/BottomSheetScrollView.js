import noop from 'lodash/noop';
import { createContext, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** Its value is trackField(view), which keeps view visible until the returned function is called. */
export const TrackFieldContext = createContext(noop);

/**
 * Keeps the focused field visible while the keyboard lifts and shortens a BottomSheet.
 * KeyboardAwareScrollView assumes that it stays in position, so it would scroll past the field.
 */
export default function BottomSheetScrollView({ children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const fieldRef = useRef(null);
  const viewportRef = useRef({ offsetY: 0, height: Infinity });

  const revealField = useCallback(() => {
    fieldRef.current?.measureLayout(contentRef.current, (_x, fieldY, _width, fieldHeight) => {
      const { offsetY, height } = viewportRef.current;
      const minOffsetY = fieldY + fieldHeight + SPACING.sm - height;
      const maxOffsetY = fieldY - SPACING.sm;
      // maxOffsetY prevails, so a field that is taller than the viewport shows its top.
      const y = Math.min(Math.max(offsetY, minOffsetY), maxOffsetY);
      if (y !== offsetY) scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }, []);

  const trackField = useCallback(
    (field) => {
      fieldRef.current = field;
      revealField();
      return () => {
        fieldRef.current = null;
      };
    },
    [revealField],
  );

  function handleLayout({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
    revealField();
  }

  function handleScroll({ nativeEvent }) {
    viewportRef.current.offsetY = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={handleScroll}
    >
      <View ref={contentRef} onLayout={revealField}>
        <TrackFieldContext value={trackField}>{children}</TrackFieldContext>
      </View>
    </ScrollView>
  );
}
