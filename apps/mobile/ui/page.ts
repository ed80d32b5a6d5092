import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Phones have no document title, and their navigators move the reader's focus themselves. */
export function usePage(_title: string, _page: RefObject<View | null>): void {}

export function restartApp(redraw: () => void): void {
  redraw();
}
