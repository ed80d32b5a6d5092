import { useIsFocused } from 'expo-router';
import { type RefObject, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

/** Names the browser's tab, and starts the keyboard and the screen reader at the new page. */
export function usePage(title: string, page: RefObject<View | null>): void {
  const appName = useTranslation().t('appName');
  const shown = useIsFocused();
  useEffect(() => {
    if (shown) document.title = title === appName ? title : `${title} · ${appName}`;
  }, [shown, title, appName]);
  useEffect(() => {
    const element: unknown = page.current;
    if (shown && element instanceof HTMLElement && !element.contains(document.activeElement)) {
      element.focus({ preventScroll: true });
    }
  }, [shown, page]);
}

/** A script that failed to download is fetched again only by a reload. */
export function restartApp(_redraw: () => void): void {
  location.reload();
}
