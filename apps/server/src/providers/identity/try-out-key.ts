import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import {
  type CryptoKey,
  calculateJwkThumbprint,
  exportJWK,
  generateKeyPair,
  importJWK,
  type JWK,
} from 'jose';

export const ALGORITHM = 'RS256';

export interface SigningKey {
  privateKey: CryptoKey | Uint8Array;
  publicJwk: JWK;
}

async function createKeyFile(path: string): Promise<string> {
  const { privateKey } = await generateKeyPair(ALGORITHM, { extractable: true });
  const text = JSON.stringify(await exportJWK(privateKey));
  // On App Services, no database has made the folder.
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  // The rename keeps a crash from leaving half a key behind.
  await writeFile(`${path}.new`, text, { mode: 0o600, flush: true });
  await rename(`${path}.new`, path);
  return text;
}

/** The key outlives a restart, so that a database that cached it goes on accepting tokens. */
export async function loadSigningKey(dataDir: string): Promise<SigningKey> {
  const path = join(dataDir, 'try-out-key.json');
  const text = await readFile(path, 'utf8').catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return createKeyFile(path);
    throw error;
  });
  const jwk: JWK = JSON.parse(text);
  const kid = await calculateJwkThumbprint(jwk);
  return {
    privateKey: await importJWK(jwk, ALGORITHM),
    publicJwk: { kty: jwk.kty, n: jwk.n, e: jwk.e, kid, alg: ALGORITHM, use: 'sig' },
  };
}
