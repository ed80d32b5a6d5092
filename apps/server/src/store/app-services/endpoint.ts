import { SERVER_ROLE } from '@junk-market/domain';
import type { IdentityProvider } from '../database';
import { type Address, connect, pathOf, SERVER_USER } from './gateway';

/** What an App Endpoint needs to serve the marketplace, however it is hosted. */
export interface EndpointPlan {
  bucket: string;
  syncFunction: string;
  identityProviders: IdentityProvider[];
  /** Where the web app is served. */
  origin: string;
}

/** Expiry reaches the gateway as an import, which a narrower filter would hide from the feeds. */
const IMPORT_EVERYTHING = 'function (doc) { return true; }';
const CORS_HEADERS = ['Authorization', 'Content-Type'];

/** The body that Capella's Management API takes for an App Endpoint. */
export function capellaEndpoint(name: string, plan: EndpointPlan): object {
  const collection = { accessControlFunction: plan.syncFunction, importFilter: IMPORT_EVERYTHING };
  return {
    name,
    bucket: plan.bucket,
    deltaSyncEnabled: false,
    disablePublicAllDocs: false,
    userXattrKey: '',
    scopes: { _default: { collections: { _default: collection } } },
    cors: { origin: [plan.origin], loginOrigin: [plan.origin], headers: CORS_HEADERS },
    oidc: plan.identityProviders.map(({ issuers: [issuer], clientId, userPrefix }) => ({
      issuer,
      clientId,
      userPrefix,
      usernameClaim: 'sub',
      register: true,
    })),
  };
}

/** The same as a self-hosted Sync Gateway's database configuration. */
export function gatewayDatabase(plan: EndpointPlan): object {
  const providers = plan.identityProviders.map(({ name, issuers: [issuer], ...provider }) => [
    name,
    {
      issuer,
      client_id: provider.clientId,
      user_prefix: provider.userPrefix,
      username_claim: 'sub',
      register: true,
    },
  ]);
  return {
    bucket: plan.bucket,
    sync: plan.syncFunction,
    disable_public_all_docs: false,
    import_docs: true,
    import_filter: IMPORT_EVERYTHING,
    session_cookie_http_only: true,
    cors: { origin: [plan.origin], login_origin: [plan.origin], headers: CORS_HEADERS },
    oidc: { providers: Object.fromEntries(providers) },
  };
}

/** The role and user of the server functions, by their paths in the admin API. */
export function principals(password: string): Record<string, object> {
  return {
    [pathOf('_role', SERVER_ROLE)]: {},
    // Granted through the role, `*` would not reach documents that are in no channel.
    [pathOf('_user', SERVER_USER)]: { password, admin_roles: [SERVER_ROLE], admin_channels: ['*'] },
  };
}

export async function createPrincipals(admin: Address, password: string): Promise<void> {
  const adminApi = connect(admin);
  for (const [url, data] of Object.entries(principals(password))) {
    await adminApi.sendWithRetries({ method: 'PUT', url, data });
  }
}
