import type { Browser } from '@junk-market/domain';
import type { Permission } from '../types';

/** `needsInstall` is an iPhone's browser, which gives pushes only to an app on the Home Screen. */
export type PushPermission = Permission | 'unsupported' | 'needsInstall';

/** The input of `addDevice`. */
export type PushDevice = Browser | { token: string; keys?: undefined };

/** What a browser needs to know of the server in order to subscribe. */
export interface PushServer {
  key: string;
  pushesTo(token: string): boolean;
}
