import { Rect } from 'react-native-svg';

/** The SVG elements of shapes (see lib/drawing/shapes.js). They inherit their stroke. */
export default function Shapes({ shapes }) {
  return shapes.map(({ radius, ...shape }, index) => <Rect key={index} rx={radius} {...shape} />);
}
