import type { ReactNode } from 'react';
import { UiRoot } from '@/ui/root';
import { StackNavigator } from '@/ui/stack-navigator';

export { CrashScreen as ErrorBoundary } from '@/ui/fallback-screens';

export default function RootLayout(): ReactNode {
  return (
    <UiRoot>
      <StackNavigator />
    </UiRoot>
  );
}
