import { QR_COLORS, qrPath } from '@junk-market/design/qr';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

interface QrCodeProps {
  text: string;
  /** What a screen reader says in its place. */
  label: string;
  width?: number;
}

export function QrCode({ text, label, width = 264 }: QrCodeProps): ReactNode {
  const { size, path } = useMemo(() => qrPath(text), [text]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width, maxWidth: '100%', aspectRatio: 1, alignSelf: 'center' }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={QR_COLORS.light} />
        <Path d={path} fill={QR_COLORS.dark} />
      </Svg>
    </View>
  );
}
