import { HOUR, MINUTE, wallClock } from '@junk-market/domain';
import { ADDRESS, CENTRE, newBuyer, newSeller, north, publish, saleAt, UTC_OFFSET } from './sale';

export const CARDBOARD = {
  name: 'Cardboard',
  category: 'paper',
  materialId: 'cardboard',
  estQty: 12_000,
  unit: 'kg',
};

export const RATE_CARD = [
  { materialId: 'newspaper', unit: 'kg', unitPrice: 500 },
  { materialId: 'cardboard', unit: 'kg', unitPrice: 400 },
  { materialId: 'fridge', unit: 'piece', unitPrice: 80_000 },
];

/** A device that allows its location. */
export const LOCATED = {
  permissions: ['geolocation'],
  geolocation: { latitude: 13.8, longitude: 100.5 },
};

let towns = 0;

/** A collector in a town of their own, so that their feed holds no other test's requests. */
export async function collectorInTown(server, preferences = {}) {
  const home = north(15 * ++towns, CENTRE);
  const buyer = await newBuyer(server, 'Ravi', { home });
  await buyer.send('updateProfile', preferences);
  const formAt = (km, { addressText = ADDRESS, ...form }) => ({
    place: { ...north(km, home), addressText },
    ...form,
  });
  return {
    buyer,
    home,
    /** Publishes a new seller's request, `km` north of the collector's home. */
    async request(km = 3, form = {}) {
      const seller = await newSeller(server);
      const requestId = await publish(seller, formAt(km, form));
      await server.settle();
      return { seller, requestId };
    },
    /** Takes the options of `saleAt`, the seller's `name`, and the fields of the request. */
    async job(stage, { km = 3, name = 'Malee', offer, lines, ...form } = {}) {
      const seller = await newSeller(server, name, { contact: 'malee.line' });
      const sale = await saleAt(server, stage, {
        buyer,
        seller,
        offer,
        lines,
        form: formAt(km, form),
      });
      await server.settle();
      return sale;
    },
  };
}

/** Moves the server's clock on, if it must, until most of a working day lies ahead. */
export async function earlyInTheDay(server) {
  const hour = Number(wallClock(server.now(), UTC_OFFSET).time.slice(0, 2));
  if (hour >= 14) await server.advance((32 - hour) * HOUR);
}

/** A window that opens and closes so many minutes from now. */
export function windowIn(server, opens, closes) {
  const clock = (minutes) => wallClock(server.now() + minutes * MINUTE, UTC_OFFSET);
  return {
    pickupDate: clock(opens).date,
    windowStart: clock(opens).time,
    windowEnd: clock(closes).time,
  };
}
