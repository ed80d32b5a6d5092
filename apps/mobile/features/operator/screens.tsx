import type { ReactNode } from 'react';
import { ChartsScreen } from './charts-screen';
import { ConsoleTabs } from './console-tabs';
import { DealScreen } from './deal-screen';
import { FaqScreen } from './faq-screen';
import { ImportScreen } from './import-screen';
import { LogScreen } from './log-screen';
import { MaterialScreen } from './material-screen';
import { PersonScreen } from './person-screen';
import { PricesScreen } from './prices-screen';
import { QueuesScreen } from './queues-screen';
import { SettingsScreen } from './settings-screen';

const SCREENS = {
  charts: ChartsScreen,
  tabs: ConsoleTabs,
  deal: DealScreen,
  faq: FaqScreen,
  import: ImportScreen,
  log: LogScreen,
  material: MaterialScreen,
  person: PersonScreen,
  prices: PricesScreen,
  queues: QueuesScreen,
  settings: SettingsScreen,
};

export interface ConsoleProps {
  screen: keyof typeof SCREENS;
}

export function Console({ screen }: ConsoleProps): ReactNode {
  const Screen = SCREENS[screen];
  return <Screen />;
}
