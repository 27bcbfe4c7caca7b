import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';

/** progress runs from 0 to 1. */
export default function ProgressBar({ label, progress, color = COLORS.selection }) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 6, backgroundColor: COLORS.border },
  fill: { height: '100%' },
});
