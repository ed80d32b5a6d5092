import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const ROOT = join(__dirname, '../../../..');

const child = fork(join(ROOT, 'tests/support/phone-market.ts'), {
  cwd: ROOT,
  execArgv: ['--import', 'tsx'],
});
const exited = once(child, 'exit');
const answers = new Map();
child.on('message', (answer) => answers.get(answer.id)?.(answer));

/** Fails when the child does, so that no test waits for an answer that cannot come. */
const unlessDead = (work) =>
  Promise.race([work, exited.then(() => Promise.reject(new Error('The server has stopped.')))]);
const ready = once(child, 'message');

async function call(name, args) {
  await unlessDead(ready);
  const id = answers.size;
  const answer = new Promise((resolve) => answers.set(id, resolve));
  child.send({ id, name, args });
  const { value, error } = await unlessDead(answer);
  if (error) throw new Error(`${name}: ${error}`);
  return value;
}

/** The operations of tests/support/phone-market.ts, each as an asynchronous function. */
export const market = new Proxy(
  {},
  {
    get:
      (_, name) =>
      (...args) =>
        call(name, args),
  },
);

export async function closeMarket() {
  child.disconnect();
  await exited;
}
