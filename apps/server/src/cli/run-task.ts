import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { createLog } from '../log';
import { openMarket } from '../open-market';
import { readSettings, type Settings } from '../settings';
import { controlSocketPath, type TaskReply } from './control-socket';
import { existingDatabase } from './data-folder';
import { CommandError } from './failure';
import { performTask, type Task } from './tasks';

const NOBODY_LISTENS = ['ENOENT', 'ECONNREFUSED'];

/** Has the running server do the task, or does it here if there is none, and prints the result. */
export async function runTask(task: Task): Promise<void> {
  const settings = readSettings(process.env);
  const reply = settings.APP_SERVICES_URL ? undefined : await askServer(settings, task);
  if (reply && 'message' in reply) throw new CommandError(reply.message, reply.exitCode);
  for (const line of reply?.lines ?? (await performHere(settings, task))) console.log(line);
}

async function askServer(settings: Settings, task: Task): Promise<TaskReply | undefined> {
  existingDatabase(settings);
  const socketPath = controlSocketPath(settings.DATA_DIR);
  if (!socketPath) return undefined;
  const call = request({ socketPath, method: 'POST', agent: false }).end(JSON.stringify(task));
  try {
    const [response] = await once(call, 'response');
    return (await json(response)) as TaskReply;
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    if (NOBODY_LISTENS.includes(code)) return undefined;
    throw new CommandError(`The running server did not answer: ${message}`);
  }
}

async function performHere(settings: Settings, task: Task): Promise<string[]> {
  const url = `http://127.0.0.1:${settings.PORT}`;
  const log = createLog(settings.LOG_LEVEL);
  const { market, database } = await openMarket(settings, { url, now: Date.now, log });
  try {
    return await performTask(market, task);
  } finally {
    await market.tasks.idle();
    await database.close();
  }
}
