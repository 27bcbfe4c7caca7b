import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { COLORS } from '../../constants/theme';

/** A decorative Ionicons glyph; the control around it carries the accessibility label. */
function Icon({ name, size = 20, color = COLORS.secondaryText }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

export default memo(Icon);
