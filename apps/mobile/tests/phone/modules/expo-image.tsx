import type * as Library from 'expo-image';
import { View } from 'react-native';
import { phone } from '../state';

/** Draws nothing. Its `source` stays on the element, for a test to fetch as the phone would. */
function Picture({ source, accessible, accessibilityLabel }: Library.ImageProps) {
  if (typeof source === 'object' && source && 'uri' in source && source.uri) {
    phone.cachedPictures.add(source.uri);
  }
  return <View role="img" testID="picture" {...{ source, accessible, accessibilityLabel }} />;
}

export const Image = Object.assign(Picture, {
  clearMemoryCache: async () => true,
  async clearDiskCache() {
    phone.cachedPictures.clear();
    return true;
  },
} satisfies Partial<typeof Library.Image>);
