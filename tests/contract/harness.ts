import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import axios from 'axios';
import Fastify from 'fastify';
import type { JWTPayload } from 'jose';
import { afterAll, beforeAll, describe, onTestFinished } from 'vitest';
import { identityProviders } from '../../apps/server/src/providers/identity/identity';
import { openAppServices } from '../../apps/server/src/store/app-services';
import type { Database, IdentityProvider } from '../../apps/server/src/store/database';
import { openEmbeddedDatabase } from '../../apps/server/src/store/sqlite';
import type { Document } from '../../apps/server/src/store/store';
import { startGoogle } from '../stand-ins/sign-in';
import { hasRealGateway, startGateway } from '../support/gateway';

export const unique = (prefix: string) => `${prefix}${randomUUID().slice(0, 8)}`;

export function doc(_id: string, audience: string[], fields: object = {}): Document {
  return { _id, type: 'note', version: 1, audience, ...fields };
}

export const erased = (_id: string, version: number) => doc(_id, [], { type: 'erased', version });

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'contract-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

export function openEmbedded(dataDir: string, providers: IdentityProvider[] = [], now = Date.now) {
  return openEmbeddedDatabase({
    dataDir,
    identityProviders: providers,
    secureCookies: false,
    now,
    log: console,
  });
}

export async function startIssuer() {
  const { env, idToken, rotateKey, close } = await startGoogle();
  return {
    provider: identityProviders(env)[0],
    idToken: (sub: string, claims: JWTPayload = {}) =>
      idToken(sub, { sub, email: `${sub}@example.org`, ...claims }),
    rotateKey,
    close,
  };
}

export type Issuer = Awaited<ReturnType<typeof startIssuer>>;

export async function serve(database: Database) {
  const app = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 250 } });
  app.register(database.routes, { prefix: '/market' });
  const url = `${await app.listen({ host: '127.0.0.1', port: 0 })}/market`;
  return { url, close: () => app.close() };
}

export function httpClient(baseURL: string, headers = {}) {
  return axios.create({ baseURL, headers, validateStatus: null });
}

export interface Row {
  id: string;
  seq: number | string;
  deleted?: boolean;
  removed?: string[];
  revoked?: boolean;
  doc?: Document & { _rev: string; _removed?: boolean };
}

export async function signIn(url: string, issuer: Issuer, userId = unique('person')) {
  const headers = { authorization: `Bearer ${await issuer.idToken(userId)}` };
  const login = await httpClient(url).post('/_session', undefined, { headers });
  const setCookie = login.headers['set-cookie']?.at(-1) ?? '';
  const [cookie = ''] = setCookie.split(';');
  const http = httpClient(url, { cookie });
  /** What an app would hold, had it followed the feed through `pull`. */
  const held = new Map<string, Row['doc']>();
  let cursor = '0';

  async function changes(params: object = {}): Promise<{ rows: Row[]; last: string }> {
    const query = { include_docs: true, revocations: true, ...params };
    const { data } = await http.get('/_changes', { params: query });
    const rows = data.results.filter((row: Row) => !row.id.startsWith('_user/'));
    return { rows, last: data.last_seq };
  }

  async function pull(params: object = {}) {
    const { rows, last } = await changes({ since: cursor, ...params });
    for (const row of rows) {
      if (row.deleted || row.revoked || row.doc?._removed) held.delete(row.id);
      else held.set(row.id, row.doc);
    }
    cursor = last;
    return rows;
  }

  const sessionId = cookie.split('=')[1] ?? '';
  return { userId, login, setCookie, sessionId, http, held, changes, pull };
}

export type Person = Awaited<ReturnType<typeof signIn>>;

export interface Subject extends Pick<Database, 'store' | 'sessions'> {
  url: string;
  issuer: Issuer;
  signIn(userId?: string): Promise<Person>;
  /** Sets the channels that one document, named by `through`, grants a person. */
  grant(person: Person, channels: string[], through?: string): Promise<void>;
}

type Kind = 'the embedded database' | 'a gateway behind the server' | 'a gateway, directly';

const SERVED: Kind[] = hasRealGateway
  ? ['a gateway behind the server']
  : ['the embedded database', 'a gateway behind the server'];

/** The ways to the REST subset that pass through this server's own routes. */
export const onServedDatabases = (tests: (subject: Subject) => void) => onEach(SERVED, tests);

/** Also a real gateway as phones reach it, when the environment names one. */
export const onEveryDatabase = (tests: (subject: Subject) => void) =>
  onEach(hasRealGateway ? [...SERVED, 'a gateway, directly'] : SERVED, tests);

function onEach(kinds: Kind[], tests: (subject: Subject) => void) {
  describe.each(kinds)('%s', (kind) => {
    const subject = {} as Subject;
    const cleanUps: (() => unknown)[] = [];
    beforeAll(async () => void Object.assign(subject, await start(kind, cleanUps)));
    afterAll(async () => {
      for (const cleanUp of cleanUps.reverse()) await cleanUp();
    });
    tests(subject);
  });
}

async function start(kind: Kind, cleanUps: (() => unknown)[]): Promise<Subject> {
  const issuer = await startIssuer();
  cleanUps.push(issuer.close);
  let database: Database;
  if (kind === 'the embedded database') {
    const dataDir = mkdtempSync(join(tmpdir(), 'contract-'));
    cleanUps.push(() => rmSync(dataDir, { recursive: true }));
    database = openEmbedded(dataDir, [issuer.provider]);
  } else {
    const gateway = await startGateway([issuer.provider]);
    cleanUps.push(gateway.close);
    database = openAppServices({ ...gateway.connection, secureCookies: false });
  }
  const served = await serve(database);
  cleanUps.push(database.close, served.close);
  const url = (kind === 'a gateway, directly' && database.directUrl) || served.url;
  const { store, sessions } = database;
  let version = 0;
  return {
    url,
    issuer,
    store,
    sessions,
    signIn: (userId) => signIn(url, issuer, userId),
    grant: ({ userId }, channels, through = 'grant') =>
      store.putNewer([
        doc(`${through}:${userId}`, [], { version: ++version, grants: [{ userId, channels }] }),
      ]),
  };
}
