import { INK, PAINT, type Shapes, type Sheet } from '@junk-market/design/pictures/shapes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

function draw(shapes: Shapes): ReactNode {
  return shapes.map((shape, layer) => {
    const key = `layer-${layer}`;
    if ('transform' in shape) {
      return (
        <G key={key} transform={shape.transform}>
          {draw(shape.shapes)}
        </G>
      );
    }
    const [path, fill = PAINT.none, line = INK] = shape;
    return <Path key={key} d={path} fill={fill} stroke={line} />;
  });
}

interface DrawingProps {
  shapes: Shapes;
  sheet: Sheet;
  width: number;
}

/** Decoration: the words beside a drawing say what it is. */
export function Drawing({ shapes, sheet: [across, down], width }: DrawingProps): ReactNode {
  return (
    <View aria-hidden style={{ width, maxWidth: '100%', aspectRatio: across / down }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${across} ${down}`}>
        <G strokeWidth={2} strokeLinejoin="round" strokeLinecap="round">
          {draw(shapes)}
        </G>
      </Svg>
    </View>
  );
}
