import type { ReactNode } from 'react';
import { ImageView } from './image';
import type { ImageViewProps } from './image/types';
import { themedStyles, useStyles } from './theme';
import { sizes } from './tokens';

interface PhotoProps extends Omit<ImageViewProps, 'style' | 'fit'> {
  /** `thumb` is a small square, `cell` a square as wide as its place, `whole` is never cropped. */
  size?: 'thumb' | 'cell' | 'whole';
}

export function Photo({ size = 'cell', ...picture }: PhotoProps): ReactNode {
  const styles = useStyles(themed);
  return (
    <ImageView
      {...picture}
      fit={size === 'whole' ? 'contain' : 'cover'}
      style={[styles.frame, size === 'thumb' ? styles.thumb : styles.square]}
    />
  );
}

const themed = themedStyles(({ colors }) => ({
  frame: { borderRadius: sizes.corner, backgroundColor: colors.ground },
  thumb: { width: 76, height: 76 },
  square: { width: '100%', aspectRatio: 1 },
}));
