import type { FastifyPluginAsync } from 'fastify';
import type { Sessions, Store } from './store';

/** An OpenID provider whose ID tokens `_session` accepts. */
export interface IdentityProvider {
  name: string;
  /** Every spelling of `iss` that the provider uses; the first is its discovery address. */
  issuers: string[];
  clientId: string;
  jwksUrl: string;
  /** With a prefix, a user's id is `<prefix>_<subject>`; without, the bare subject. */
  userPrefix?: string;
}

/** Either database, as the entry point sees it. */
export interface Database {
  store: Store;
  sessions: Sessions;
  /** Serves the REST subset to the app, when registered under `/market`. */
  routes: FastifyPluginAsync;
  /** Where phones reach the database, if not at this server's `/market`. */
  directUrl?: string;
  close(): Promise<void>;
}
