import { FINISH_COLORS } from './theme';

// The colours in which a board of the coloured finish can be drawn, by translation key.
export const SHADES = {
  sage: FINISH_COLORS.coloured,
  green: '#4F6F58',
  blue: '#5B7FA6',
  navy: '#34465F',
  sand: '#D9CBB4',
  taupe: '#A39282',
  terracotta: '#B8694D',
  lightGrey: '#C5C8CC',
  graphite: '#5A5E64',
  black: '#2A2B2E',
};
