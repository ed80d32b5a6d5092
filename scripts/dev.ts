// `npm run dev`: the server and the web app in try-out mode, each reloading when its source changes.
import { spawn } from 'node:child_process';
import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createProxyServer } from 'http-proxy-3';
import { FIGURE_FONT } from './web/figure-font';

const HOST = '127.0.0.1';
const SERVER_PATHS = /^\/(api|market|try-out|healthz|webhooks)([/?]|$)/;

const port = Number(process.env.PORT ?? 3000);
const [serverPort, metroPort] = [port + 1, port + 2];
const root = fileURLToPath(new URL('..', import.meta.url));
const fromApp = createRequire(`${root}apps/mobile/package.json`);

/** Runs a Node program for as long as this one runs. */
function run(args: string[], cwd: string, env: Record<string, string>): void {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // Each program prints its own address, but only the proxy's reaches both.
  const ownPort = new RegExp(`:(${serverPort}|${metroPort})\\b`, 'g');
  child.stdout.setEncoding('utf8').on('data', (text: string) => {
    process.stdout.write(text.replace(ownPort, `:${port}`));
  });
  child.on('exit', (code) => process.exit(code ?? 1));
  process.on('exit', () => child.kill());
}

function startBoth(): void {
  const watch = [fromApp.resolve('tsx/cli'), 'watch', '--clear-screen=false'];
  // Outside the root it reads no .env, which may name a real service's database.
  run([...watch, 'src/main.ts'], `${root}apps/server`, {
    PORT: String(serverPort),
    DATA_DIR: resolve(process.env.DATA_DIR ?? `${root}data/try-out`),
  });
  const start = [fromApp.resolve('expo/bin/cli'), 'start', '--localhost', `--port=${metroPort}`];
  run(start, `${root}apps/mobile`, { EXPO_NO_TELEMETRY: '1', EXPO_NO_DEPENDENCY_VALIDATION: '1' });
}

// The app calls the origin that served it, so one address must lead to both programs.
const server = { target: `http://${HOST}:${serverPort}` };
const metro = { target: `http://localhost:${metroPort}` };
const proxy = createProxyServer();
createServer((request, response) => {
  if (request.url === '/figures.woff2') return void createReadStream(FIGURE_FONT).pipe(response);
  const to = SERVER_PATHS.test(request.url ?? '') ? server : metro;
  proxy.web(request, response, to, () => {
    if (response.headersSent) response.destroy();
    else response.writeHead(503, { refresh: '1' }).end('Starting');
  });
})
  .on('upgrade', (request, socket, head) =>
    proxy.ws(request, socket, head, metro, () => socket.destroy()),
  )
  .listen(port, HOST, startBoth);

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
