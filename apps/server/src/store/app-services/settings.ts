import { z } from 'zod';
import { baseUrl } from '../../providers/service';
import type { AppServicesConnection } from './gateway';

export const appServicesSettings = z.object({
  APP_SERVICES_URL: baseUrl
    .optional()
    .describe('An App Endpoint’s public address, name included. Replaces the embedded database.'),
  APP_SERVICES_PASSWORD: z
    .string()
    .optional()
    .describe('The password of `junk-market-server`, the app user that server functions act as.'),
  APP_SERVICES_ADMIN_URL: baseUrl
    .optional()
    .describe('The App Endpoint’s admin address, through which sessions and users are removed.'),
  APP_SERVICES_ADMIN_USER: z
    .string()
    .default('junk-market-admin')
    .describe('The user of the admin address.'),
  APP_SERVICES_ADMIN_PASSWORD: z.string().optional().describe('That user’s password.'),
});

export type AppServicesSettings = z.output<typeof appServicesSettings>;

const NEEDED_WITH_URL = [
  'APP_SERVICES_PASSWORD',
  'APP_SERVICES_ADMIN_URL',
  'APP_SERVICES_ADMIN_PASSWORD',
] as const;

/** What is wrong with settings that are each valid alone. Every line starts with a name. */
export function appServicesProblems(settings: AppServicesSettings): string[] {
  const missing = NEEDED_WITH_URL.filter((name) => settings.APP_SERVICES_URL && !settings[name]);
  return missing.map((name) => `${name}: is needed, since APP_SERVICES_URL is set`);
}

/** Undefined when the installation uses the embedded database. */
export function appServicesConnection(
  settings: AppServicesSettings,
): AppServicesConnection | undefined {
  const { APP_SERVICES_URL: url, APP_SERVICES_PASSWORD: password } = settings;
  const { APP_SERVICES_ADMIN_URL: adminUrl, APP_SERVICES_ADMIN_PASSWORD: adminPassword } = settings;
  if (!url || !password || !adminUrl || !adminPassword) return undefined;
  const username = settings.APP_SERVICES_ADMIN_USER;
  return { url, password, admin: { url: adminUrl, username, password: adminPassword } };
}
