import { COLORS } from './theme';

export const DIAGRAM_COLORS = {
  waste: COLORS.controlBorder,
  offcut: COLORS.border,
  part: COLORS.selectionSurface,
  outline: COLORS.secondaryText,
  grain: '#D9C7AE',
  banding: COLORS.banding,
  highlight: 'rgba(37, 99, 235, 0.18)',
  dimmed: 'rgba(246, 248, 251, 0.72)',
  fence: COLORS.selection,
  blade: COLORS.danger,
};
