import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ImageViewProps } from './types';

export function ImageView({ uri, label, fit = 'cover', style }: ImageViewProps): ReactNode {
  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      {uri && (
        <img
          src={uri}
          alt={label}
          loading="lazy"
          decoding="async"
          style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
        />
      )}
    </View>
  );
}

/** A page cannot empty the browser's cache; only the server's response headers govern it. */
export async function clearImageCache(): Promise<void> {}
