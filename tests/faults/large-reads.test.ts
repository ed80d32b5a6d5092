import { LIMITS } from '@junk-market/domain';
import { afterAll, expect, test } from 'vitest';
import { PAGE_BYTES } from '../../apps/server/src/store/store';
import { NEWSPAPER, newBuyer, newSeller, publish } from '../support/sale';
import { SMALL_PHOTO } from './photos';
import { ServerProcess } from './server-process';

const LISTINGS = 200;
const READS_AT_ONCE = 16;

const server = await new ServerProcess().start();
afterAll(() => server.close());

const thai = (length) => 'ก'.repeat(length);
const LARGEST_ITEMS = Array(LIMITS.itemsPerRequest).fill({
  ...NEWSPAPER,
  name: thai(LIMITS.nameLength),
  note: thai(LIMITS.textLength),
});

/** Follows the feed from its start, until it ends or is refused. */
async function readFeed(person) {
  const read = { listings: new Set(), largestPage: 0, refused: false };
  for (let since = '0', pending = true; pending; ) {
    const { status, body } = await person.call(
      'GET',
      `/market/_changes?include_docs=true&since=${since}`,
    );
    if (status === 429) return { ...read, refused: true };
    read.largestPage = Math.max(read.largestPage, Buffer.byteLength(JSON.stringify(body)));
    for (const { id, doc } of body.results) if (doc?.type === 'listing') read.listings.add(id);
    ({ last_seq: since, pending } = body);
  }
  return read;
}

test('sixteen reads at once of the largest listings are paged and then refused, and others go on', async () => {
  const [greedy, neighbour] = [await newBuyer(server), await newBuyer(server)];
  const sellers = Array.from({ length: LISTINGS / 5 }, () => newSeller(server));
  for (const seller of await Promise.all(sellers)) {
    const form = { items: LARGEST_ITEMS, photo: SMALL_PHOTO };
    for (let count = 0; count < 5; count++) await publish(seller, form);
  }

  const reading = Promise.all(Array.from({ length: READS_AT_ONCE }, () => readFeed(greedy)));
  await neighbour.send('updateProfile', { displayName: 'Still here' });
  for (const { largestPage, refused } of await reading) {
    expect(largestPage).toBeLessThan(PAGE_BYTES * 1.5);
    expect(refused).toBe(true);
  }

  const { listings, refused } = await readFeed(neighbour);
  expect([listings.size, refused]).toEqual([LISTINGS, false]);
  expect(await server.peakBytes()).toBeLessThan(512 * 1024 * 1024);
});
