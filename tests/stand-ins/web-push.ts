// A browser's push service, and the browser's half of the encryption.
import {
  createDecipheriv,
  createECDH,
  createPublicKey,
  hkdfSync,
  randomBytes,
  randomUUID,
} from 'node:crypto';
import { jwtVerify } from 'jose';
import { escapeHtml, sendPage, startStandIn } from './stand-in';

const MOST_BYTES = 4096;
const bytes = (text: string) => Buffer.from(text, 'base64url');

/** RFC 8291, for a body of one record. It shares no code with the library that encrypts. */
export function decrypt(body: Buffer, { privateKey, auth }: { privateKey: string; auth: string }) {
  const salt = body.subarray(0, 16);
  const sender = body.subarray(21, 21 + body[20]);
  const record = body.subarray(21 + sender.length);
  const browser = createECDH('prime256v1');
  browser.setPrivateKey(bytes(privateKey));
  const derive = (secret, withSalt, info, length) =>
    Buffer.from(hkdfSync('sha256', secret, withSalt, info, length));
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), browser.getPublicKey(), sender]);
  const secret = derive(browser.computeSecret(sender), bytes(auth), info, 32);
  const cipher = createDecipheriv(
    'aes-128-gcm',
    derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16),
    derive(secret, salt, 'Content-Encoding: nonce\0', 12),
  ).setAuthTag(record.subarray(-16));
  const padded = Buffer.concat([cipher.update(record.subarray(0, -16)), cipher.final()]);
  return padded.subarray(0, padded.lastIndexOf(2)).toString();
}

/** RFC 8292: signed by the key that the browser subscribed with, for this service, with a contact. */
async function isAuthorized(header: string, serverKey: string, audience: string) {
  const [, token, key] = /^vapid t=([^,]+), ?k=(.+)$/.exec(header) ?? [];
  if (key !== serverKey) return false;
  const [x, y] = [1, 33].map((start) =>
    bytes(key)
      .subarray(start, start + 32)
      .toString('base64url'),
  );
  const publicKey = createPublicKey({ key: { kty: 'EC', crv: 'P-256', x, y }, format: 'jwk' });
  return jwtVerify(token, publicKey, { audience, requiredClaims: ['exp'] }).then(
    ({ payload }) => /^(https|mailto):/.test(payload.sub),
    () => false,
  );
}

function pushList(pushes) {
  const items = pushes
    .toReversed()
    .map(
      ({ token, payload: { title, body } }) =>
        `<li><b>${escapeHtml(title)}</b>: ${escapeHtml(body)}<br><small>${escapeHtml(token)}</small>`,
    );
  return `<meta http-equiv="refresh" content="3">
    <p>What would have reached a browser, decrypted, newest first.</p><ol reversed>${items.join('')}</ol>`;
}

export async function startWebPush() {
  const subscriptions = new Map();
  const pushes = [];
  const standIn = await startStandIn((app) => {
    app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) =>
      done(null, { body }),
    );
    app.get('/', (_request, reply) =>
      sendPage(reply, 'Web Push stand-in: pushes sent', pushList(pushes)),
    );
    app.post('/push/:name', async ({ url, headers, body: { body } }, reply) => {
      const token = standIn.url + url;
      const subscription = subscriptions.get(token);
      if (!subscription) return reply.code(410).send();
      if (!(await isAuthorized(headers.authorization, subscription.serverKey, standIn.url)))
        return reply.code(403).send();
      const { ttl, urgency, topic = 'none' } = headers;
      const wellFormed =
        headers['content-encoding'] === 'aes128gcm' &&
        /^\d+$/.test(ttl) &&
        /^[\w-]{1,32}$/.test(topic);
      if (!wellFormed) return reply.code(400).send();
      if (body.length > MOST_BYTES) return reply.code(413).send();
      pushes.push({ token, urgency, topic, payload: JSON.parse(decrypt(body, subscription)) });
      return reply.code(201).send();
    });
  });

  /** What `pushManager.subscribe` does. Gives the input of `addDevice`. */
  function subscribe(serverKey: string, name: string = randomUUID()) {
    const browser = createECDH('prime256v1');
    const keys = {
      p256dh: browser.generateKeys('base64url'),
      auth: randomBytes(16).toString('base64url'),
    };
    const token = `${standIn.url}/push/${encodeURIComponent(name)}`;
    subscriptions.set(token, {
      serverKey,
      auth: keys.auth,
      privateKey: browser.getPrivateKey('base64url'),
    });
    return { token, keys };
  }

  return {
    ...standIn,
    env: { WEB_PUSH_URL: standIn.url },
    pushes,
    subscribe,
    unsubscribe: (token: string) => subscriptions.delete(token),
    pushesTo: (token: string) => pushes.filter((push) => push.token === token),

    /** Gives a person a browser that takes pushes. Resolves to its token. */
    async addBrowser(person, name?: string) {
      const { body: config } = await person.call('GET', '/api/config');
      const subscription = subscribe(config.webPushKey, name);
      await person.send('addDevice', subscription);
      return subscription.token;
    },
  };
}
