import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import AppText from '../../../components/common/AppText';
import { COLORS } from '../../../constants/theme';
import { getLabelRect, isLabelVisible, MAX_FONT_SCALE } from '../../../lib/drawing/labels';
import { createSelection } from '../../../lib/drawing/touchTargets';
import { getItemName } from '../../../lib/rooms/labels';

/** A label from layOutLabels. It follows a gesture on the UI thread and never leaves the screen. */
function CanvasLabel({ label: { item, ...layout }, liveViewport, size, isSelected, onSelect }) {
  const { t } = useTranslation();
  const position = useAnimatedStyle(() => {
    const { minX, minY } = getLabelRect(layout, liveViewport.get(), size);
    return {
      opacity: isLabelVisible(layout, liveViewport.get(), size) ? 1 : 0,
      transform: [{ translateX: minX }, { translateY: minY }],
    };
  });

  // Touches pass through to the canvas, so TalkBack selects with an action and VoiceOver with a
  // tap.
  const selectOwnItem = () => onSelect?.(createSelection(item));
  const accessibilityProps = {
    accessible: true,
    role: 'button',
    'aria-label': t('design.moduleLabel', {
      name: getItemName(t, item),
      widthMm: item.widthMm,
    }),
    'aria-selected': isSelected,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: selectOwnItem,
    onAccessibilityTap: selectOwnItem,
  };

  return (
    <Animated.View
      style={[
        styles.label,
        !layout.isHidden && styles.visible,
        { width: layout.width, height: layout.height },
        !layout.isHidden && isSelected && styles.selected,
        position,
      ]}
      {...accessibilityProps}
    >
      <AppText
        variant="caption"
        weight="medium"
        color={isSelected ? COLORS.onPrimary : COLORS.text}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {!layout.isHidden && layout.text}
      </AppText>
    </Animated.View>
  );
}

// Every layout creates new label objects, so they are compared by value.
export default memo(
  CanvasLabel,
  (previous, next) =>
    previous.isSelected === next.isSelected &&
    previous.size === next.size &&
    previous.onSelect === next.onSelect &&
    isEqual(previous.label, next.label),
);

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  visible: {
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: 4,
    backgroundColor: COLORS.card,
  },
  selected: { borderColor: COLORS.selection, backgroundColor: COLORS.selection },
});
