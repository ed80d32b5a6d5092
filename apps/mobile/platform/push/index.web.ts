import type * as Phone from '.';

export const pushPermission: typeof Phone.pushPermission = async () => 'unsupported';
export const requestPush: typeof Phone.requestPush = async () => false;
export const pushToken: typeof Phone.pushToken = async () => undefined;
export const onPushTokenChange: typeof Phone.onPushTokenChange = () => () => undefined;
export const onPushTap: typeof Phone.onPushTap = () => () => undefined;
export const clearDeliveredPushes: typeof Phone.clearDeliveredPushes = async () => undefined;
