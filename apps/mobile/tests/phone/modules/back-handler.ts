import type { BackHandler } from 'react-native';
import { subscribe } from '../native';
import { appProcess } from '../state';

export default {
  addEventListener: (_event, listener) => subscribe(appProcess.onBack, listener),
} satisfies Partial<typeof BackHandler>;
