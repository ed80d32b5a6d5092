import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from './types';

// Left alone, the library polls a Google address. Our own calls tell whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells whether the device has a network: soon after subscribing, and at each change. */
export function onNetworkChange(listener: (online: boolean) => void): Unsubscribe {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
