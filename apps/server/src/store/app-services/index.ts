import { stringifyCookie } from 'cookie';
import type { Database } from '../database';
import { SESSION_COOKIE, type Sessions, type Store } from '../store';
import { type AppServicesConnection, connect, pathOf, SERVER_USER } from './gateway';
import { createGatewayStore } from './gateway-store';
import { proxyRoutes } from './proxy';

export interface AppServicesOptions extends AppServicesConnection {
  secureCookies: boolean;
}

/** Caches no document, so any number of servers can share one App Endpoint. */
export function openAppServices(options: AppServicesOptions): Database {
  const { url, secureCookies } = options;
  return {
    store: connectAsServer(options),
    sessions: createSessions(options),
    routes: proxyRoutes(url, secureCookies),
    directUrl: url,
    async close() {},
  };
}

export function connectAsServer({ url, password }: AppServicesConnection): Store {
  return createGatewayStore(connect({ url, username: SERVER_USER, password }));
}

function createSessions({ url, admin }: AppServicesConnection): Sessions {
  const publicApi = connect({ url });
  const adminApi = connect(admin);

  async function remove(path: string): Promise<void> {
    await adminApi.sendWithRetries({ method: 'DELETE', url: path, accept: [404] });
  }

  return {
    // An unknown session is answered with 200 and no name.
    async identify(sessionId) {
      const { data } = await publicApi.sendWithRetries<{ userCtx?: { name: string | null } }>({
        url: '/_session',
        headers: { cookie: stringifyCookie({ [SESSION_COOKIE]: sessionId }) },
        accept: [401],
      });
      return data.userCtx?.name ?? undefined;
    },
    revoke: (userId) => remove(pathOf('_user', userId, '_session')),
    removeUser: (userId) => remove(pathOf('_user', userId)),
  };
}
