import Focus from 'lucide-react-native/icons/focus';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { themedStyles, useStyles } from '@/ui/theme';
import { sizes, space } from '@/ui/tokens';
import { scaleOf } from './geometry';
import { SCALE_MAX_PX } from './shapes';
import type { Camera, MapLabels } from './types';

interface ButtonsProps {
  labels: MapLabels;
  onZoom(steps: number): void;
  onRecentre(): void;
}

export function MapButtons({ labels, onZoom, onRecentre }: ButtonsProps): ReactNode {
  const styles = useStyles(themed);
  return (
    <View style={styles.buttons}>
      <IconButton label={labels.zoomIn} icon={Plus} repeats onPress={() => onZoom(1)} />
      <IconButton label={labels.zoomOut} icon={Minus} repeats onPress={() => onZoom(-1)} />
      <IconButton label={labels.recentre} icon={Focus} onPress={onRecentre} />
    </View>
  );
}

interface ScaleProps {
  camera: Camera;
  labels: MapLabels;
}

export function MapScale({ camera, labels }: ScaleProps): ReactNode {
  const styles = useStyles(themed);
  const { metres, pixels } = scaleOf(camera, SCALE_MAX_PX);
  return (
    <View style={styles.scale}>
      <Text variant="caption">{labels.distance(metres)}</Text>
      <View style={[styles.bar, { width: pixels }]} />
    </View>
  );
}

const themed = themedStyles(({ colors }) => ({
  buttons: { position: 'absolute', top: space.sm, end: space.sm, gap: space.xs },
  scale: {
    position: 'absolute',
    bottom: space.sm,
    start: space.sm,
    padding: space.xs,
    paddingTop: space.none,
    borderRadius: sizes.corner,
    backgroundColor: colors.paper,
    pointerEvents: 'none',
  },
  bar: { height: space.sm, borderWidth: sizes.stroke, borderTopWidth: 0, borderColor: colors.ink },
}));
