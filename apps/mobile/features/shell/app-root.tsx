import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useLanguage } from '@/i18n/language';
import { useTextSize } from '@/platform/text-size';
import { Announcer } from '@/ui/announcer';
import { ColumnWidth } from '@/ui/column-width';
import { useFigureFont } from '@/ui/load-font';
import { ThemeProvider, useTheme } from '@/ui/theme';

function Ground({ children }: { children: ReactNode }): ReactNode {
  const { colors, rtl } = useTheme();
  // react-native-web resolves start and end from the nearest `dir`, not from the document's.
  const direction = Platform.OS === 'web' && { dir: rtl ? 'rtl' : 'ltr' };
  return (
    <View {...direction} style={{ flex: 1, backgroundColor: colors.ground }}>
      <StatusBar />
      <ColumnWidth>{children}</ColumnWidth>
      <Announcer />
    </View>
  );
}

/** Gives the theme, the language and toasts to all beneath it. */
export function AppRoot({ children }: { children: ReactNode }): ReactNode {
  const { rtl } = useLanguage();
  const textSize = useTextSize();
  const fontReady = useFigureFont();
  return (
    <ThemeProvider textSize={textSize} rtl={rtl}>
      {fontReady && <Ground>{children}</Ground>}
    </ThemeProvider>
  );
}
