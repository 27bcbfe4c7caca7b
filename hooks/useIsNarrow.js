import { useWindowDimensions } from 'react-native';

// At font scale 1, the longest Portuguese labels need this window width for their usual columns.
const MIN_WIDE_WIDTH = 300;

/** Returns whether the window is narrow for its text, as 320 points are at a font scale of 1.3. */
export default function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_WIDTH;
}
