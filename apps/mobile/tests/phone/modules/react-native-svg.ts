import type * as Library from 'react-native-svg';

// Drawings are decoration, and hidden from screen readers.
const Nothing = () => null;
const parts = [
  'Svg',
  'G',
  'Path',
  'Circle',
  'Ellipse',
  'Line',
  'Polygon',
  'Polyline',
  'Rect',
] satisfies (keyof typeof Library)[];

module.exports = {
  __esModule: true,
  default: Nothing,
  ...Object.fromEntries(parts.map((name) => [name, Nothing])),
};
