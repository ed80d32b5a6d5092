import { Linking, Platform } from 'react-native';
import type { Point } from './types';

const SAFE_SCHEME = /^(https?|mailto|tel):/i;

/** Opens a page, an email or a call outside the app. False when that was not possible. */
export async function openLink(url: string): Promise<boolean> {
  if (!SAFE_SCHEME.test(url)) return false;
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

/** Hands over to the maps app for turn-by-turn directions. */
export function openNavigation({ lat, lng }: Point): Promise<boolean> {
  return openLink(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  );
}

/** Opens this app's page in Settings. Undefined in a browser, which lets no page do that. */
export const openSettings: (() => Promise<void>) | undefined =
  Platform.OS === 'web' ? undefined : () => Linking.openSettings();
