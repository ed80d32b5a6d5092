import { EventEmitter, once } from 'node:events';
import { expect } from 'vitest';
import { newId, Person } from '../support/person';
import { CENTRE, saleAt } from '../support/sale';

const SALES_AT_ONCE = 8;

/** Whole sales, one after another, by people who send a call again until it is answered. */
export class Load {
  /** Each checks a database for something that the server has acknowledged. */
  readonly receipts = [];
  readonly finished = [];
  /** The messages of the calls that wait for `resume`. */
  readonly refusals = [];
  private readonly events = new EventEmitter().setMaxListeners(0);
  private readonly running;
  private started = 0;
  private stopping = false;

  constructor(private readonly server) {
    this.running = Promise.all(Array.from({ length: SALES_AT_ONCE }, () => this.keepSelling()));
  }

  /** Rejects as soon as a sale fails. */
  async until(condition) {
    while (!condition()) await Promise.race([once(this.events, 'answered'), this.running]);
  }

  get stalled() {
    return this.refusals.length === SALES_AT_ONCE;
  }

  resume() {
    this.refusals.length = 0;
    this.events.emit('resume');
  }

  /** Lets the sales under way finish. */
  async finish() {
    this.stopping = true;
    await this.running;
  }

  private async keepSelling() {
    while (!this.stopping) {
      // Each in a place of its own, so that a buyer is told of their own sale only.
      const number = this.started++;
      const home = { lat: (number % 100) / 10, lng: CENTRE.lng + Math.floor(number / 100) / 10 };
      const seller = await this.register({ activeRole: 'seller' });
      const buyer = await this.register({ activeRole: 'buyer', area: { home, radiusKm: 1 } });
      const form = { place: { ...home, addressText: '' } };
      this.finished.push(await saleAt(this.server, 'completed', { seller, buyer, form }));
    }
  }

  private async register(profile) {
    const person = await this.persist(() => Person.signIn(this.server, newId()));
    this.receipts.push(async ({ sessions }) =>
      expect(await sessions.identify(person.cookie.split('=')[1])).toBe(person.id),
    );
    const callOnce = person.call.bind(person);
    person.call = (method, path, data, headers) =>
      this.persist(async () => {
        const reply = await callOnce(method, path, data, headers);
        if (reply.status === 503) throw new Error(`It answered 503: ${reply.body.message}`);
        if (method !== 'GET' && reply.status === 200)
          this.receipts.push(receiptFor(person, path, data));
        return reply;
      });
    await person.send('register', { displayName: 'Malee', locale: 'en', ...profile });
    return person;
  }

  private async persist(call) {
    for (;;) {
      if (this.server.child.killed) await once(this.events, 'resume');
      const { child } = this.server;
      try {
        return await call();
      } catch (error) {
        if (child.killed) continue;
        if (!error.message.includes('answered 503')) throw error;
        this.refusals.push(error.message);
      } finally {
        this.events.emit('answered');
      }
      await once(this.events, 'resume');
    }
  }
}

function receiptFor(person, path, { requestId, commandId }) {
  const [, , kind, scope, photoId] = path.split('/');
  return async ({ store }) => {
    if (kind === 'photos') {
      expect(await store.getAttachment(`photo:${scope}:${photoId}`, 'full')).toBeDefined();
    } else if (requestId) {
      const log = (await store.get(`deal:${requestId}`))?.state.log ?? [];
      const recorded = log.filter((entry) => entry.commandId === commandId);
      expect(recorded, `the acknowledged ${path}`).toHaveLength(1);
    } else expect(await store.get(`account:${person.id}`)).toBeDefined();
  };
}
