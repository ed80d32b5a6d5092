import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export function sendRaw(site, bytes) {
  const socket = connect(Number(new URL(site.url).port), '127.0.0.1');
  socket.write(bytes);
  return socket;
}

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
