import Svg, { Rect } from 'react-native-svg';
import { COLORS } from '../../../constants/theme';
import { getModuleBox, mergeBoxes } from '../../../lib/placement/moduleBox';

export default function PlanView({ modules }) {
  const boxes = modules.map(getModuleBox);
  const bounds = boxes.reduce(mergeBoxes);
  return (
    <Svg height={160} viewBox={`-50 -50 ${bounds.maxX + 100} ${bounds.maxZ + 100}`}>
      {boxes.map((box, index) => (
        <Rect
          key={modules[index].id}
          x={box.minX}
          y={box.minZ}
          width={box.maxX - box.minX}
          height={box.maxZ - box.minZ}
          fill="none"
          stroke={COLORS.sectionText}
          strokeWidth={6}
        />
      ))}
    </Svg>
  );
}
