import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { createSecureServer } from 'node:http2';
import type { AddressInfo } from 'node:net';

const SELF_SIGNED = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout - -out -';

/** TLS and HTTP/2 in front of the server, as docs/install.md has Caddy provide. It alters no body. */
export async function startHttpsProxy(
  serverUrl: () => string,
  mode: 'service' | 'try-out' = 'service',
): Promise<{ url: string; close(): void }> {
  const pem = execFileSync('openssl', SELF_SIGNED.split(' '), { stdio: 'pipe' });
  const server = createSecureServer({ key: pem, cert: pem }, (asked, answer) => {
    const { origin, ...given } = Object.fromEntries(
      Object.entries(asked.headers).filter(([name]) => !name.startsWith(':')),
    );
    // Try-out mode knows no https origin, and refuses whatever came through a proxy.
    const forwarded = { ...(origin && { origin }), 'x-forwarded-for': asked.socket.remoteAddress };
    const headers = mode === 'service' ? { ...given, ...forwarded } : given;
    const onward = request(serverUrl() + asked.url, { method: asked.method, headers }, (reply) => {
      const {
        connection: _connection,
        'keep-alive': _keepAlive,
        'transfer-encoding': _transfer,
        ...kept
      } = reply.headers;
      reply.pipe(answer.writeHead(reply.statusCode ?? 502, kept));
    });
    asked.pipe(onward).on('error', () => answer.destroy());
    answer.on('close', () => onward.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `https://127.0.0.1:${port}`, close: () => server.close() };
}
