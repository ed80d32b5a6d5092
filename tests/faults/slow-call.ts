import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** Sends the headers of a call, and its body only on `finish`. */
export function slowCall(person, method, path, length) {
  const headers = {
    cookie: person.cookie,
    'content-type': 'application/json',
    'content-length': length,
  };
  const call = request(person.site.url + path, { method, headers, agent: false });
  call.on('error', () => {}).flushHeaders();
  onTestFinished(() => void call.destroy());
  const reply = once(call, 'response').then(
    async ([answer]) => ({ status: answer.statusCode, body: await json(answer) }),
    () => undefined,
  );
  return { reply, finish: (body) => call.end(body), hangUp: () => call.destroy() };
}
