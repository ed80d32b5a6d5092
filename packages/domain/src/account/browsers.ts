import { z } from 'zod';

const base64url = (length: number) =>
  z
    .string()
    .length(length)
    .regex(/^[\w-]+$/);

/** What a push to one browser is encrypted with: a P-256 point and a 16-byte secret. */
export const browserKeysSchema = z.object({ p256dh: base64url(87), auth: base64url(22) });

/** A browser's Web Push subscription. Its token is the address at its push service. */
export interface Browser {
  token: string;
  keys: z.infer<typeof browserKeysSchema>;
}

/** Enough of a token for a browser to tell whether it is subscribed, and too little to push to it. */
export function tokenEnding(token: string): string {
  return token.slice(-12);
}
