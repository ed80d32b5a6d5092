// A database of its own on the Sync Gateway that the environment names. The benchmark uses it too.
import { randomUUID } from 'node:crypto';
import {
  createPrincipals,
  gatewayDatabase,
} from '../../apps/server/src/store/app-services/endpoint';
import {
  type AppServicesConnection,
  connect,
} from '../../apps/server/src/store/app-services/gateway';
import type { IdentityProvider } from '../../apps/server/src/store/database';
import { compileSyncFunction } from '../../scripts/sync-function';

const { TEST_GATEWAY_URL, TEST_GATEWAY_ADMIN_URL } = process.env;

export const hasRealGateway = Boolean(TEST_GATEWAY_URL);

export interface TestGateway {
  connection: AppServicesConnection;
  close(): Promise<void>;
}

/** The settings that put a server on a gateway. */
export function gatewayEnv({ connection: { url, password, admin } }: TestGateway) {
  return {
    APP_SERVICES_URL: url,
    APP_SERVICES_PASSWORD: password,
    APP_SERVICES_ADMIN_URL: admin.url,
    APP_SERVICES_ADMIN_USER: admin.username ?? '',
    APP_SERVICES_ADMIN_PASSWORD: admin.password ?? '',
  };
}

export async function createDatabase(
  identityProviders: IdentityProvider[],
  settings = {},
): Promise<TestGateway> {
  if (!TEST_GATEWAY_ADMIN_URL) throw new Error('TEST_GATEWAY_URL needs TEST_GATEWAY_ADMIN_URL.');
  const name = `test-${randomUUID()}`;
  const password = randomUUID();
  const admin = { url: `${TEST_GATEWAY_ADMIN_URL}/${name}`, username: 'test', password: 'test' };
  const plan = {
    bucket: name,
    // A gateway fetches each provider's discovery page, and a test reaches only this computer.
    identityProviders: identityProviders.filter(({ jwksUrl }) =>
      ['127.0.0.1', 'localhost'].includes(new URL(jwksUrl).hostname),
    ),
    syncFunction: compileSyncFunction(),
    origin: 'http://127.0.0.1',
  };
  await connect(admin).send({
    method: 'PUT',
    url: '/',
    // A server's own try-out provider cannot answer before that server has its database.
    params: { disable_oidc_validation: true },
    data: { ...gatewayDatabase(plan), index: { num_replicas: 0 }, ...settings },
  });
  await createPrincipals(admin, password);
  return {
    connection: { url: `${TEST_GATEWAY_URL}/${name}`, password, admin },
    async close() {
      await connect(admin).send({ method: 'DELETE', url: '/' });
    },
  };
}
