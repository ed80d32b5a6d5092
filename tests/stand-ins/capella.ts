import { type StandIn, startStandIn } from './stand-in';

const APP_SERVICE = '/v4/organizations/o/projects/p/clusters/c/appservices/a';

/** All that the `endpoint` commands need. */
export const ENDPOINT_SETTINGS = {
  PUBLIC_URL: 'https://market.example.org',
  CURRENCY: 'THB',
  GOOGLE_CLIENT_ID: '1234-web.apps.googleusercontent.com',
  APP_SERVICES_PASSWORD: 'server-secret',
  APP_SERVICES_ADMIN_PASSWORD: 'admin-secret',
  CAPELLA_API_KEY: 'key',
};

/** Built from the request and response types of Couchbase's Terraform provider. */
export async function startCapella() {
  const existing = new Set<string>();
  let state = 'Offline';
  const capella: StandIn = await startStandIn((app) => {
    for (const kind of ['appEndpoints', 'adminUsers', 'allowedcidrs']) {
      app.post(`${APP_SERVICE}/${kind}`, async (_request, reply) => {
        reply.code(existing.has(kind) ? 409 : 201);
        existing.add(kind);
        return {};
      });
    }
    const endpoint = `${APP_SERVICE}/appEndpoints/market`;
    app.put(endpoint, (_request, reply) => reply.code(204).send());
    app.get(endpoint, async () => ({
      state,
      publicURL: 'wss://apps.example.org:4984/market',
      adminURL: `${capella.url}/market`,
    }));
    app.post(`${endpoint}/activationStatus`, (_request, reply) => {
      state = 'Online';
      return reply.code(202).send();
    });
    app.put('/market/:kind/:name', (_request, reply) => reply.code(201).send());
  });
  /** Those that aim `endpoint setup` here. */
  const flags = `--organization o --project p --cluster c --app-service a --api-url ${capella.url}`;
  return { ...capella, flags };
}
