import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImageViewProps } from './types';

export function ImageView({ uri, cookie, label, fit = 'cover', style }: ImageViewProps): ReactNode {
  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      {uri && (
        <Image
          source={{ uri, headers: cookie ? { Cookie: cookie } : undefined }}
          recyclingKey={uri}
          contentFit={fit}
          accessible={label !== ''}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
