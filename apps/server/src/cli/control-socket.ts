// Only one process may open the embedded database, so a command hands its task to the server.
import { once } from 'node:events';
import { chmod, mkdir, rm } from 'node:fs/promises';
import { createServer, type IncomingMessage } from 'node:http';
import { dirname, join, resolve } from 'node:path';
import { json } from 'node:stream/consumers';
import type { Market } from '../market';
import { describeFailure, EXIT, type Failure } from './failure';
import type { Task } from './tasks';

/** macOS allows the fewest bytes, and a longer path would be cut short without a word. */
const LONGEST_PATH = 103;

export type TaskReply = { lines: string[] } | Failure;

/** Undefined if the folder's path is too long to hold a socket. */
export function controlSocketPath(dataDir: string): string | undefined {
  if (process.platform === 'win32') return join('\\\\?\\pipe', resolve(dataDir), 'control');
  const path = join(dataDir, 'control', 'socket');
  return Buffer.byteLength(path) <= LONGEST_PATH ? path : undefined;
}

/** Resolves to what closes it. The server runs on without one where the disk cannot hold it. */
export async function openControlSocket(market: Market): Promise<() => Promise<unknown>> {
  const server = createServer(async (request, response) => {
    response.end(JSON.stringify(await answer(market, request)));
  });
  try {
    const path = controlSocketPath(market.settings.DATA_DIR);
    if (!path) throw new RangeError('The path is too long.');
    if (process.platform !== 'win32') await clearPrivatePlace(path);
    await once(server.listen(path), 'listening');
  } catch (err) {
    market.log.warn(
      { err },
      'DATA_DIR cannot hold a socket, or its path is too long: `operators` and `prices` work only while the server is stopped',
    );
  }
  return () => new Promise((closed) => server.close(closed));
}

// A socket that is already there was left by a crash, since this process holds the folder's lock.
async function clearPrivatePlace(path: string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await chmod(dirname(path), 0o700);
  await rm(path, { force: true });
}

async function answer(market: Market, request: IncomingMessage): Promise<TaskReply> {
  try {
    const task = (await json(request)) as Task;
    const { performTask } = await import('./tasks');
    return { lines: await performTask(market, task) };
  } catch (err) {
    const failure = describeFailure(err);
    if (failure) return failure;
    market.log.error({ err }, 'A command from the command line failed');
    return { message: 'The server failed at this. Its log says where.', exitCode: EXIT.failed };
  }
}
