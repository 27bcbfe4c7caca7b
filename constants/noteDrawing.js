import { COLORS } from './theme';

// Widths are in screen points.
export const PEN = { color: COLORS.danger, width: 2.5 };
export const DIMENSION_LINE_WIDTH = 2;
