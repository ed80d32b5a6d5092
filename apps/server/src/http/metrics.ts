import { once } from 'node:events';
import { createServer } from 'node:http';
import type { onResponseHookHandler } from 'fastify';
import { Counter, collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Worker } from '../outbox/worker';
import { SetupError } from '../settings';
import { isFromThisComputer } from './guards';

/** A long poll is slow on purpose, and would drown the other timings. */
const LONG_POLL_ROUTE = '/market/_changes';

export interface Metrics {
  onResponse: onResponseHookHandler;
  close(): void;
}

/** Serves `/metrics` on a loopback port of its own, which a proxy in front never forwards to. */
export async function serveMetrics(port: number, worker: Worker): Promise<Metrics> {
  const registry = new Registry();
  const server = createServer(async ({ url, headers }, response) => {
    if (!isFromThisComputer(headers)) response.writeHead(403).end();
    else if (url !== '/metrics') response.writeHead(404).end();
    else response.setHeader('content-type', registry.contentType).end(await registry.metrics());
  });
  await once(server.listen(port, '127.0.0.1'), 'listening').catch((error: Error) => {
    throw new SetupError(`METRICS_PORT: cannot listen on 127.0.0.1:${port} (${error.message})`);
  });
  collectDefaultMetrics({ register: registry });
  measureWorker(registry, worker);
  return { onResponse: measureRequests(registry), close: () => void server.close() };
}

function measureWorker(registry: Registry, worker: Worker): void {
  new Gauge({
    name: 'junk_market_worker_lag_seconds',
    help: 'How long the oldest deadline or task has been due.',
    registers: [registry],
    collect() {
      this.set(worker.lagMs / 1000);
    },
  });
}

// The label is the route's pattern, since its URL can hold an id.
function measureRequests(registry: Registry): onResponseHookHandler {
  const answered = new Counter({
    name: 'junk_market_requests_total',
    help: 'Requests answered. Each command and query has a route of its own.',
    labelNames: ['route', 'status'],
    registers: [registry],
  });
  const duration = new Histogram({
    name: 'junk_market_request_duration_seconds',
    help: 'The time from a request to its answer, long polls aside.',
    labelNames: ['route'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [registry],
  });
  return (request, reply, done) => {
    const route = request.routeOptions.url ?? 'other';
    answered.inc({ route, status: reply.statusCode });
    if (route !== LONG_POLL_ROUTE) duration.observe({ route }, reply.elapsedTime / 1000);
    done();
  };
}
