import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from './theme';

/** A layout's stack of screens, which draw their own headers. */
export function StackNavigator({ children }: { children?: ReactNode }): ReactNode {
  const { colors, reducedMotion } = useTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: reducedMotion ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.ground },
      }}
    >
      {children}
    </Stack>
  );
}
