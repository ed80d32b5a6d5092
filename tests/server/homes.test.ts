// Nobody can find out where in its coarse cell a seller or a collector lives.
import { feedOf } from '@junk-market/client';
import { coarsePoint, distanceKm } from '@junk-market/domain';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { hasRealGateway } from '../support/gateway';
import { Person } from '../support/person';
import { CENTRE, north, PHOTO, requestForm, saleAt } from '../support/sale';
import { startTestServer } from '../support/server';

const RADIUS_KM = 2;
const REQUEST_ID = 'request1';
const START = Date.now();

/** Up to 140 m from the centre each way, which stays inside a cell. */
const offset = fc.constantFrom(-0.00125, -0.0006, 0.0006, 0.00125);
const twoPointsOfCell = (point) => {
  const centre = coarsePoint(point);
  return fc
    .record({ lat: offset, lng: offset })
    .map(({ lat, lng }) =>
      [1, -1].map((side) => ({ lat: centre.lat + side * lat, lng: centre.lng + side * lng })),
    );
};

/** Leaves out what is random, and a gateway's own counters. Cursors of the embedded feed stay. */
function comparable(answer) {
  const text = JSON.stringify(answer).replace(/~[\w-]+/g, '~');
  const noise = hasRealGateway ? /^(_?rev|_?cv|seq|last_seq|digest)$/ : /^$/;
  return JSON.parse(text, (key, value) => (key && noise.test(key) ? undefined : value));
}

/** Plays the same moves on a new market, and gives all that `watchers` were shown. */
async function watch({ places, homes, watchers }) {
  const server = await startTestServer({ startsAt: START, clock: () => 0 });
  const seen = [];
  const people = {};
  let commands = 0;
  const act = async (name, method, path, data?) => {
    const { status, body } = await people[name].call(method, path, data);
    await server.settle();
    if (watchers(name)) seen.push({ name, path, status, body });
  };
  const send = (name, command, input) =>
    act(name, 'POST', `/api/commands/${command}`, { commandId: `command${++commands}`, ...input });

  const buyers = homes.map((_, position) => `buyer${position}`);
  for (const name of ['seller', ...buyers]) {
    people[name] = await Person.signIn(server, name);
    const home = homes[buyers.indexOf(name)];
    const area = home && { home, radiusKm: RADIUS_KM };
    await send(name, 'register', { displayName: name, activeRole: 'seller', locale: 'en', area });
  }
  const photoIds = [await people.seller.upload(REQUEST_ID, PHOTO, 'photo001')];
  for (const [edits, point] of places.entries()) {
    const place = { ...point, addressText: '' };
    const form = await requestForm(people.seller, { requestId: REQUEST_ID, photoIds, place });
    await send('seller', edits ? 'edit' : 'publish', form);
    for (const name of Object.keys(people).filter(watchers)) {
      seen.push({ name, feed: await people[name].changes() });
      for (const other of buyers.map((buyer) => people[buyer].id)) {
        const entry = `/market/notification:${REQUEST_ID}:open:request.nearby:${other}`;
        await act(name, 'GET', entry);
        await act(name, 'PUT', entry, { read: true });
        await act(name, 'GET', `/market/buyerArea:${other}`);
        await act(name, 'POST', '/api/queries/person', { userId: other });
      }
    }
  }
  for (const name of buyers.filter(watchers)) {
    await send(name, 'quote', { requestId: REQUEST_ID, listingRevision: places.length, price: 9 });
  }
  const told = await Promise.all(buyers.map(async (name) => (await people[name].inbox()).length));
  await server.close();
  return { seen: comparable(seen), told };
}

/** Points whose distance from the centre goes through the edge of the radius in steps of 100 m. */
const acrossTheEdge = [-3, -2, -1, 0, 1, 2, 3].map((step) =>
  north(RADIUS_KM + step / 10, coarsePoint(CENTRE)),
);

test('two markets that differ in where a seller lives in her cell look the same to collectors', () =>
  fc.assert(
    fc.asyncProperty(twoPointsOfCell(CENTRE), async (points) => {
      const watchers = (name) => name !== 'seller';
      const [one, other] = await Promise.all(
        points.map((point) => watch({ places: [point], homes: acrossTheEdge, watchers })),
      );
      expect(one.seen).toEqual(other.seen);
      expect(one.told).toEqual([1, 1, 1, 1, 1, 0, 0]);
    }),
    { seed: 20270105, numRuns: 3, endOnFailure: true },
  ));

test('two markets that differ in where a collector lives in his cell look the same to a seller', async () => {
  let toldDiffered = false;
  await fc.assert(
    fc.asyncProperty(twoPointsOfCell(CENTRE), async (points) => {
      const watchers = (name) => name === 'seller';
      const places = [...acrossTheEdge, acrossTheEdge[4]];
      const [one, other] = await Promise.all(
        points.map((home) => watch({ places, homes: [home], watchers })),
      );
      expect(one.seen).toEqual(other.seen);
      toldDiffered ||= one.told[0] !== other.told[0];
    }),
    { seed: 20270105, numRuns: 3, endOnFailure: true },
  );
  // Otherwise there would have been nothing to find out.
  expect(toldDiffered).toBe(true);
});

const server = await startTestServer();
afterAll(() => server.close());

test('whether a private document exists does not follow from an id that can be worked out', async () => {
  const { seller, buyer, requestId } = await saleAt(server, 'travelling');
  await buyer.ping(requestId, north(1));
  await buyer.send('sendMessage', { requestId, phrase: 'onMyWay' });
  const sold = await saleAt(server, 'completed', { seller, buyer });
  await server.settle();

  const numbers = Array.from({ length: 12 }, (_, number) => number);
  const guesses = [requestId, sold.requestId].flatMap((id) => [
    ...['contact', 'ping', 'chat'].map((type) => `${type}:${id}`),
    ...['seller', 'buyer'].map((role) => `rating:${id}:${role}`),
    ...['item', 'quote', 'bill', 'payment', 'message'].flatMap((type) =>
      numbers.map((number) => `${type}:${id}:${number}`),
    ),
    ...numbers.map((number) => `notification:${id}:${number}:quote.new:${seller.id}`),
    `notification:${id}:open:request.nearby:${buyer.id}`,
    `buyerArea:${buyer.id}`,
  ]);
  const stranger = await Person.signIn(server, 'stranger');
  const answers = async (id) => [
    (await stranger.call('GET', `/market/${id}`)).status,
    (await stranger.call('PUT', `/market/${id}`, { read: true })).status,
  ];
  const absent = await answers('quote:nothing:1');
  for (const id of guesses) expect(await answers(id), id).toEqual(absent);
});

test('Nearby shows no distance beyond the radius, and holds all that the inbox names', async () => {
  const { buyer, seller } = await saleAt(server, 'open');
  const home = north(40);
  await buyer.send('updateProfile', { area: { home, radiusKm: 5 } });
  const places = [4.9, 5.05, 5.1, 5.2, 5.28, 5.35, 5.5].map((km) => north(km, home));
  for (const place of places) {
    await seller.send(
      'publish',
      await requestForm(seller, { place: { ...place, addressText: '' } }),
    );
  }
  await server.settle();

  const feed = feedOf(await buyer.documents('listing'), await buyer.get(`user:${buyer.id}`), 0);
  const listed = (await buyer.documents('listing')).map(({ requestId }) => requestId);
  const told = (await buyer.documents('notification')).map(({ requestId }) => requestId);
  expect(feed.map(({ listing }) => listing.requestId).sort()).toEqual(
    told.filter((id) => listed.includes(id)).sort(),
  );
  expect(Math.max(...feed.map(({ listing }) => distanceKm(home, listing)))).toBeGreaterThan(5);
  expect(Math.max(...feed.map((entry) => entry.distanceKm))).toBe(5);
});
