import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** The default color is for the navy screen header. */
export default function IconButton({ icon, label, color = COLORS.onNavigation, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
