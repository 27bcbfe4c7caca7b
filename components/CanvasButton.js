import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '../constants/theme';
import IconButton from './common/IconButton';

/** An IconButton with its own surface, for use over a drawing. */
export default function CanvasButton({ style, ...props }) {
  return <IconButton color={COLORS.sectionText} style={[styles.button, style]} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    borderWidth: 1,
    borderColor: COLORS.controlBorder,
    borderRadius: RADII.control,
    backgroundColor: COLORS.card,
  },
});
