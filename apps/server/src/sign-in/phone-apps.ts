// A phone lets an app use a site's passkeys only if the site names the app under /.well-known/.
// The server reads the same two files, so that it and the phones agree.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ServerConfig } from '@junk-market/domain';
import { z } from 'zod';
import type { Market } from '../market';

export const APPLE_LINKS = 'apple-app-site-association';
const ANDROID_LINKS = 'assetlinks.json';
const MAY_SIGN_IN = 'delegate_permission/common.get_login_creds';

const appleLinks = z.object({ webcredentials: z.object({ apps: z.array(z.string()) }).optional() });

const fingerprint = z
  .string()
  .regex(/^[\da-f]{2}(:[\da-f]{2}){31}$/i, 'must be 32 pairs of hex digits, joined by colons');

const androidLinks = z.array(
  z.object({
    relation: z.array(z.string()).default([]),
    target: z
      .object({ namespace: z.string(), sha256_cert_fingerprints: z.array(fingerprint).default([]) })
      .optional(),
  }),
);

/** Read at each use, as the file is served, so that a change needs no restart. */
async function published<T>(market: Market, name: string, schema: z.ZodType<T>) {
  const folder = market.settings.WELL_KNOWN_DIR;
  // Phones look for the files only over https, on its usual port.
  if (!folder || market.origin !== `https://${new URL(market.origin).hostname}`) return undefined;
  try {
    return schema.parse(JSON.parse(await readFile(join(folder, name), 'utf8')));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    market.log.warn(`${name} in WELL_KNOWN_DIR gives no app passkeys: ${cause}`);
    return undefined;
  }
}

/** An Android app's origin is its signing certificate. An iOS app gives the market's own. */
export async function androidOrigins(market: Market): Promise<string[]> {
  const statements = (await published(market, ANDROID_LINKS, androidLinks)) ?? [];
  return statements
    .flatMap(({ relation, target }) =>
      relation.includes(MAY_SIGN_IN) && target?.namespace === 'android_app'
        ? target.sha256_cert_fingerprints
        : [],
    )
    .map((hex) => Buffer.from(hex.replaceAll(':', ''), 'hex').toString('base64url'))
    .map((hash) => `android:apk-key-hash:${hash}`);
}

export async function appPasskeys(market: Market): Promise<ServerConfig['appPasskeys']> {
  const apple = await published(market, APPLE_LINKS, appleLinks);
  return {
    ios: !!apple?.webcredentials?.apps.length,
    android: (await androidOrigins(market)).length > 0,
  };
}
