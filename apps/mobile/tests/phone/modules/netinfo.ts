import type * as Library from '@react-native-community/netinfo';
import { subscribe } from '../native';
import { appProcess, phone } from '../state';

const state = (): Library.NetInfoState => ({
  type: 'unknown' as Library.NetInfoStateType.unknown,
  isConnected: phone.online,
  isInternetReachable: null,
  details: null,
});

export default {
  configure() {},
  addEventListener(listener) {
    listener(state());
    return subscribe(appProcess.onNetwork, () => listener(state())).remove;
  },
} satisfies Partial<typeof Library.default>;
