import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SetupError } from '../settings';

/** Longer than a proxy keeps an idle connection, or it would send on one that has just closed. */
const KEEP_ALIVE_MS = 125_000;
/** Room for every phone to reconnect at once after a restart. */
const BACKLOG = 4096;
const LONGEST_DRAIN_MS = 10_000;

/** How long a request may take to arrive. A photo on a slow line needs most of `requestTimeout`. */
export const PATIENCE_MS = { headersTimeout: 10_000, requestTimeout: 180_000 } as const;

export interface Listener {
  server: Server;
  /** Where this computer reaches it. */
  url: string;
  serve(handler: RequestListener): void;
  /** Takes no new connection, and resolves once the requests under way are answered. */
  drain(): Promise<void>;
}

function localUrl({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/** Binds before the app is built, since the try-out provider's address holds the port. */
export async function listen(host: string, port: number): Promise<Listener> {
  const starting: RequestListener = (_request, response) =>
    void response.writeHead(503, { 'retry-after': '1' }).end();
  const server = createServer(
    { ...PATIENCE_MS, connectionsCheckingInterval: 1000, keepAliveTimeout: KEEP_ALIVE_MS },
    starting,
  );
  await once(server.listen({ host, port, backlog: BACKLOG }), 'listening').catch((error: Error) => {
    throw new SetupError(`PORT: cannot listen on ${host}:${port} (${error.message})`);
  });
  return {
    server,
    url: localUrl(server.address() as AddressInfo),
    serve: (handler) => void server.off('request', starting).on('request', handler),
    async drain() {
      const sweeping = setInterval(() => server.closeIdleConnections(), 20);
      const impatient = setTimeout(() => server.closeAllConnections(), LONGEST_DRAIN_MS);
      await new Promise((closed) => server.close(closed));
      clearInterval(sweeping);
      clearTimeout(impatient);
    },
  };
}
