import axios, { type AxiosResponse } from 'axios';
import pRetry from 'p-retry';
import { StoreUnavailableError } from '../store';
import { capellaEndpoint, createPrincipals, type EndpointPlan } from './endpoint';
import { pathOf } from './gateway';

/** Capella takes minutes to bring an endpoint online, or to admit a new address. */
const PATIENCE = { retries: 60, minTimeout: 100, maxTimeout: 10_000, maxRetryTime: 300_000 };

export interface CapellaAccount {
  apiUrl: string;
  apiKey: string;
  organization: string;
  project: string;
  cluster: string;
  appService: string;
}

export interface CapellaSetup {
  name: string;
  plan: EndpointPlan;
  serverPassword: string;
  admin: { username: string; password: string };
  /** The servers' addresses as CIDR blocks. Capella admits no others to the admin API. */
  allow: string[];
}

interface Endpoint {
  state?: string;
  publicURL: string;
  adminURL: string;
}

type Call = <T>(method: string, url: string, data?: object) => Promise<AxiosResponse<T>>;

/** Creates the App Endpoint or brings it up to date, and resolves to its addresses. */
export async function setUpCapella(
  account: CapellaAccount,
  { name, plan, serverPassword, admin, allow }: CapellaSetup,
  say: (step: string) => void,
): Promise<{ url: string; adminUrl: string }> {
  const call = managementApi(account);
  const path = pathOf('appEndpoints', name);

  say(`Configuring the App Endpoint "${name}"`);
  const wanted = capellaEndpoint(name, plan);
  if ((await call('POST', '/appEndpoints', wanted)).status === 409) await call('PUT', path, wanted);

  say('Waiting for it to come online');
  const endpoint = await pRetry(() => bringOnline(call, path), PATIENCE);

  say('Admitting the servers to its admin API');
  const access = { endpoints: [name] };
  await call('POST', '/adminUsers', { name: admin.username, password: admin.password, access });
  for (const cidr of allow) await call('POST', '/allowedcidrs', { cidr, comment: 'junk-market' });

  say("Creating the servers' role and user");
  const adminUrl = httpAddress(endpoint.adminURL);
  await pRetry(() => createPrincipals({ ...admin, url: adminUrl }, serverPassword), PATIENCE);
  return { url: httpAddress(endpoint.publicURL), adminUrl };
}

async function bringOnline(call: Call, path: string): Promise<Endpoint> {
  const { data } = await call<Endpoint>('GET', path);
  if (data.state === 'Online') return data;
  if (data.state === 'Offline') await call('POST', `${path}/activationStatus`);
  throw new StoreUnavailableError(`The App Endpoint is still not online (${data.state}).`);
}

/** Capella may give an address as Couchbase Lite wants it, for WebSockets. */
function httpAddress(address: string): string {
  return address.replace(/^ws/, 'http').replace(/\/$/, '');
}

function managementApi(account: CapellaAccount): Call {
  const { organization, project, cluster, appService } = account;
  const owner = pathOf('v4', 'organizations', organization, 'projects', project);
  const http = axios.create({
    baseURL: account.apiUrl + owner + pathOf('clusters', cluster, 'appservices', appService),
    headers: { authorization: `Bearer ${account.apiKey}` },
    timeout: 60_000,
    validateStatus: null,
  });

  return async (method, url, data) => {
    const response = await http.request({ method, url, data }).catch((error: Error) => {
      throw new StoreUnavailableError(`Capella cannot be reached: ${error.message}`);
    });
    const existsAlready = method === 'POST' && response.status === 409;
    if (response.status < 300 || existsAlready) return response;
    const reason = [response.data?.message, response.data?.hint].filter(Boolean).join(' ');
    throw new StoreUnavailableError(
      `Capella answered ${response.status} to ${method} ${url}. ${reason}`,
    );
  };
}
