// What React Native's XMLHttpRequest calls, here over Node's sockets. It keeps no cookies.
import { EventEmitter } from 'node:events';
import { type ClientRequest, type IncomingMessage, request } from 'node:http';
import { phone } from '../state';

type Body = string | ArrayBuffer | null | undefined;

const events = new EventEmitter().setMaxListeners(0);
const underWay = new Map<number, ClientRequest>();
let lastId = 0;

function complete(id: number, error?: string): void {
  if (underWay.delete(id)) events.emit('didCompleteNetworkResponse', [id, error, false]);
}

async function receive(id: number, response: IncomingMessage, type: string): Promise<void> {
  const bytes = Buffer.concat(await response.toArray());
  // The answer to a long poll that began before the network went is lost.
  if (!phone.online) return complete(id, 'The network connection was lost.');
  const headers = Object.entries(response.headers).map(([name, value]) => [name, String(value)]);
  events.emit('didReceiveNetworkResponse', [id, response.statusCode, Object.fromEntries(headers)]);
  events.emit('didReceiveNetworkData', [id, bytes.toString(type === 'base64' ? type : 'utf8')]);
  complete(id);
}

export default {
  addListener(event: string, listener: (values: unknown[]) => void) {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  },

  sendRequest(
    ...[method, , url, headers, body, responseType, , , onId]: [
      method: string,
      trackingName: string,
      url: string,
      headers: Record<string, string>,
      body: Body,
      responseType: 'text' | 'base64',
      incrementalUpdates: boolean,
      timeout: number,
      onId: (id: number) => void,
    ]
  ) {
    const id = ++lastId;
    const fail = (error: Error) => complete(id, error.message);
    const bytes =
      typeof body === 'string' ? Buffer.from(body) : Buffer.from(body ?? new ArrayBuffer(0));
    const call = request(url, { method, headers, agent: false }, (response) =>
      receive(id, response, responseType).catch(fail),
    ).on('error', fail);
    underWay.set(id, call);
    onId(id);
    phone.calls.push(`${method} ${url}`);
    if (!phone.online || phone.breaksCalls?.test(url)) call.destroy(new Error('No connection.'));
    else call.end(bytes, () => events.emit('didSendNetworkData', [id, bytes.length, bytes.length]));
  },

  abortRequest(id: number) {
    const call = underWay.get(id);
    underWay.delete(id);
    call?.destroy();
  },
};
