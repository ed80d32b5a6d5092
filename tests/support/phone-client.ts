import { MarketClient, signIn, storedSession } from '@junk-market/client';
import axios, { AxiosError } from 'axios';
import { expect, onTestFinished } from 'vitest';
import { newDevice } from './device';
import { newId, Person } from './person';

export const overHttp = axios.getAdapter('http');
export const noAnswer = () => Promise.reject(new AxiosError('No answer'));
const SAVE_DELAY_MS = 400;

/** Starts the app on what the device has kept. */
export function openClient(device, renewToken?) {
  const client = new MarketClient(device, storedSession(device), renewToken);
  onTestFinished(() => client.close());
  return client;
}

export async function idTokenOf({ site, name }) {
  const { body } = await new Person(site, '', name, '').call('POST', '/try-out/token', { name });
  return body.idToken;
}

/** `network` carries each request, and no wait ends until the test calls its `wake`. */
export async function phoneOf(person, renewToken?) {
  const phone = { requests: [], waits: [], clockError: 0, network: overHttp };
  const sleep = (ms, signal) =>
    new Promise((wake) => {
      if (ms !== SAVE_DELAY_MS) phone.waits.push({ ms, wake });
      if (signal.aborted) wake();
      else signal.addEventListener('abort', wake, { once: true });
    });
  phone.device = newDevice({
    serverUrl: person.site.url,
    newId,
    clock: { now: () => person.site.now() + phone.clockError, sleep },
    adapter(config) {
      phone.requests.push(config);
      return phone.network(config);
    },
  });
  await signIn(phone.device, await idTokenOf(person));
  phone.client = openClient(phone.device, renewToken);
  await phone.client.catchUp();
  phone.requests.length = 0;
  return phone;
}

export async function nextWait(phone) {
  await expect.poll(() => phone.waits.length, { interval: 2 }).toBeGreaterThan(0);
  return phone.waits.shift();
}
