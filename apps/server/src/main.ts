import { fileURLToPath } from 'node:url';
import { startServer } from './server';
import { readSettings } from './settings';

const server = await startServer(readSettings(process.env), {
  webDir: fileURLToPath(new URL('web', import.meta.url)),
});
console.log(`Junk Market is running at ${server.market.origin}`);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
