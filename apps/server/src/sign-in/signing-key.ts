import {
  type CryptoKey,
  calculateJwkThumbprint,
  exportJWK,
  generateKeyPair,
  importJWK,
  type JWK,
} from 'jose';
import type { Document, Store } from '../store/store';

export const ALGORITHM = 'RS256';
const KEY_ID = 'signingKey';

export interface SigningKey {
  privateKey: CryptoKey | Uint8Array;
  publicJwk: JWK;
}

interface KeyDocument extends Document {
  jwk: JWK;
}

async function load(store: Store): Promise<SigningKey> {
  const stored = await store.get<KeyDocument>(KEY_ID);
  if (!stored) {
    const { privateKey } = await generateKeyPair(ALGORITHM, { extractable: true });
    const jwk = await exportJWK(privateKey);
    const key: KeyDocument = { _id: KEY_ID, type: KEY_ID, version: 1, audience: [], jwk };
    // Another server may be doing the same, so the winner's is read back.
    await store.putNewer([key]);
    return load(store);
  }
  const { jwk } = stored;
  const kid = await calculateJwkThumbprint(jwk);
  return {
    privateKey: await importJWK(jwk, ALGORITHM),
    publicJwk: { kty: jwk.kty, n: jwk.n, e: jwk.e, kid, alg: ALGORITHM, use: 'sig' },
  };
}

/** The key is in the database, so every server and every backup has the same one. */
export function signingKeyOf(store: Store): () => Promise<SigningKey> {
  let loading: Promise<SigningKey> | undefined;
  // Making a key is slow, so it waits for the first sign-in. A failure is tried again.
  return () => {
    loading ??= load(store).catch((error) => {
      loading = undefined;
      throw error;
    });
    return loading;
  };
}
