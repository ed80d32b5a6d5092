import { router } from 'expo-router';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Inbox from 'lucide-react-native/icons/inbox';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabNavigator } from '@/ui/tabs';

const TABS = [
  { name: 'index', word: 'queues', icon: Inbox },
  { name: 'charts', word: 'charts', icon: ChartBar },
  { name: 'prices', word: 'prices', icon: Tag },
  { name: 'settings', word: 'settings', icon: Settings },
  { name: 'log', word: 'log', icon: ScrollText },
] as const;

export function ConsoleTabs(): ReactNode {
  const { t } = useTranslation('operator');
  return (
    <TabNavigator tabs={TABS.map(({ word, ...tab }) => ({ ...tab, label: t(`tabs.${word}`) }))} />
  );
}

export function leaveConsole(): void {
  router.dismissTo('/profile');
}
