import { G } from 'react-native-svg';
import ViewportSvg from '../../../components/ViewportSvg';
import { DRAWING_COLORS } from '../../../constants/drawing';

const OUTLINE_WIDTH = 0.75;

/** A ViewportSvg whose children inherit an outline of the same width on screen at any zoom. */
export default function OutlinedSvg({ panZoom, children }) {
  return (
    <ViewportSvg panZoom={panZoom}>
      <G stroke={DRAWING_COLORS.outline} strokeWidth={OUTLINE_WIDTH / panZoom.viewport.scale}>
        {children}
      </G>
    </ViewportSvg>
  );
}
