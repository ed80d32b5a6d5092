import type { AppState } from 'react-native';
import { subscribe } from '../native';
import { appProcess } from '../state';

export default {
  currentState: 'active',
  addEventListener: (type, listener) =>
    subscribe(type === 'change' ? appProcess.onAppState : new Set(), listener),
} satisfies Partial<AppState>;
