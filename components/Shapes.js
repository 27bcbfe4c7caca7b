import { memo } from 'react';
import { Path, Rect } from 'react-native-svg';

/** The SVG elements of shapes (see lib/drawing/shapes.js). They inherit their stroke. */
function Shapes({ shapes }) {
  return shapes.map(({ path, radius, ...shape }, index) =>
    path === undefined ? (
      <Rect key={index} rx={radius} {...shape} />
    ) : (
      <Path key={index} d={path} {...shape} />
    ),
  );
}

export default memo(Shapes);
