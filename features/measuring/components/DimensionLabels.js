import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { DIMENSION_LINE_WIDTH } from '../../../constants/noteDrawing';
import { COLORS } from '../../../constants/theme';
import { isFilled } from '../../../lib/measuring/notes';

const HANDLE_SIZE = 20;
const TEXT_COLORS = { active: COLORS.onPrimary, filled: COLORS.text, empty: COLORS.statusAmber };

function Label({ layout: { dimension, text, labelBox }, isActive }) {
  const restingTone = isFilled(dimension) ? 'filled' : 'empty';
  const tone = isActive ? 'active' : restingTone;
  return (
    <View style={[styles.label, styles[tone], labelBox]}>
      <AppText variant="secondary" weight="medium" color={TEXT_COLORS[tone]} numberOfLines={1}>
        {text}
      </AppText>
    </View>
  );
}

function Handle({ point: { x, y } }) {
  return <View style={[styles.handle, { left: x - HANDLE_SIZE / 2, top: y - HANDLE_SIZE / 2 }]} />;
}

/** Shows the result of layoutDimensions, with a handle on each end of activeLayout. */
export default function DimensionLabels({ layouts, activeLayout }) {
  return (
    <View style={styles.layer}>
      {layouts.map((layout) => (
        <Label key={layout.dimension.id} layout={layout} isActive={layout === activeLayout} />
      ))}
      {activeLayout && <Handle point={activeLayout.line.start} />}
      {activeLayout && <Handle point={activeLayout.line.end} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 4,
  },
  filled: { borderColor: COLORS.controlBorder, backgroundColor: COLORS.card },
  empty: { borderColor: COLORS.warningBorder, backgroundColor: COLORS.warningSurface },
  active: { zIndex: 1, borderColor: COLORS.selection, backgroundColor: COLORS.selection },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: DIMENSION_LINE_WIDTH,
    borderRadius: HANDLE_SIZE / 2,
    borderColor: COLORS.selection,
    backgroundColor: COLORS.card,
  },
});
