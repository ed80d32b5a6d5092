import type * as Library from 'expo-notifications';
import { Platform } from 'react-native';
import { ask, nativeError, permissionResponse, subscribe } from '../native';
import { appProcess, phone } from '../state';

export const AndroidImportance: Pick<typeof Library.AndroidImportance, 'HIGH'> = { HIGH: 6 };

export const setNotificationHandler: typeof Library.setNotificationHandler = () => {};

export const setNotificationChannelAsync: typeof Library.setNotificationChannelAsync = async (
  id,
  { name },
) => {
  if (Platform.OS === 'android') phone.push.channels.set(id, name);
  return null;
};

export const getPermissionsAsync: typeof Library.getPermissionsAsync = async () =>
  permissionResponse(phone.push.consent);

/** Android 13 shows no prompt to an app that has no channel. */
export const requestPermissionsAsync: typeof Library.requestPermissionsAsync = async () =>
  Platform.OS === 'android' && phone.push.channels.size === 0
    ? permissionResponse(phone.push.consent)
    : ask(phone.push.consent);

export const getExpoPushTokenAsync: typeof Library.getExpoPushTokenAsync = async (options) => {
  if (!phone.online) throw nativeError('ERR_NOTIFICATIONS_NETWORK_ERROR');
  const deviceToken = options?.devicePushToken?.data ?? phone.push.deviceToken;
  return { type: 'expo', data: `ExponentPushToken[${deviceToken}]` };
};

export const addPushTokenListener: typeof Library.addPushTokenListener = (listener) =>
  subscribe(appProcess.onPushToken, () =>
    listener({ type: Platform.OS === 'ios' ? 'ios' : 'android', data: phone.push.deviceToken }),
  );

export const addNotificationResponseReceivedListener: typeof Library.addNotificationResponseReceivedListener =
  (listener) => subscribe(appProcess.onPushTap, listener);

export const getLastNotificationResponse: typeof Library.getLastNotificationResponse = () =>
  phone.push.lastTap;

export const clearLastNotificationResponse: typeof Library.clearLastNotificationResponse = () => {
  phone.push.lastTap = null;
};

export const dismissAllNotificationsAsync: typeof Library.dismissAllNotificationsAsync =
  async () => {
    phone.push.inTray = 0;
  };
