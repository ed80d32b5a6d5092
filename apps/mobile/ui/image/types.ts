import type { StyleProp, ViewStyle } from 'react-native';

export interface ImageViewProps {
  /** Without an address, only the frame is drawn. */
  uri: string | undefined;
  /** The session, as a Cookie header. A phone's image loader has no cookie jar; a browser does. */
  cookie?: string;
  /** What a screen reader says. Empty when words beside the picture already say it. */
  label: string;
  fit?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}
