/** The writer is `me`, who is travelling to request `mine` and to no other. */
export interface AccessCase {
  name: string;
  stored?: Record<string, unknown>;
  written: { _id: string; [field: string]: unknown };
  allowed: boolean;
}

export const TRAVEL_CHANNEL = 'travel.mine';

const ping = {
  _id: 'ping:mine',
  type: 'locationPing',
  requestId: 'mine',
  buyerId: 'me',
  lat: 13.75,
  lng: 100.5,
  at: 1_800_000_000_000,
};

const notification = {
  type: 'notification',
  version: 1,
  audience: ['user.me'],
  userId: 'me',
  read: false,
  details: { price: 500, items: [{ name: 'Copper', amount: 1.5 }] },
  expiresAt: 4_000_000_000_000,
};

const quote = { type: 'quote', version: 1, audience: ['user.me'], buyerId: 'me', price: 500 };
const selfGrant = [{ userId: 'me', channels: ['request.other'] }];

let count = 0;

function update(name: string, stored: object, change: object, allowed = false): AccessCase {
  return {
    name,
    stored: { ...stored },
    written: { _id: `case:${count++}`, ...stored, ...change },
    allowed,
  };
}

const refusedPing = (name: string, change: object): AccessCase => ({
  name: `a ping ${name}`,
  written: { ...ping, ...change },
  allowed: false,
});

export const ACCESS_CASES: AccessCase[] = [
  refusedPing('for a job that is not theirs', { _id: 'ping:other', requestId: 'other' }),
  refusedPing("in another buyer's name", { buyerId: 'rival' }),
  refusedPing("under another document's id", { _id: 'deal:mine' }),
  refusedPing('off the globe', { lat: 91 }),
  refusedPing('with text for a position', { lng: '100.5' }),
  refusedPing('with no time', { at: undefined }),
  refusedPing('with an audience', { audience: ['!'] }),
  refusedPing('with a grant', { grants: selfGrant }),
  { name: 'a ping while travelling', written: ping, allowed: true },

  update('marking their inbox entry read', notification, { read: true }, true),
  update('marking it unread', { ...notification, read: true }, { read: false }, true),
  update("marking another's entry read", { ...notification, userId: 'other' }, { read: true }),
  update('a read mark that is not true or false', notification, { read: 'yes' }),
  update('rewording an entry', notification, { details: { ...notification.details, price: 1 } }),
  update('sending an entry to everyone', notification, { audience: ['!'] }),
  update('a grant in an entry', notification, { grants: selfGrant }),
  update('keeping an entry for ever', notification, { expiresAt: undefined }),
  update("raising an entry's version", notification, { version: 99 }),
  update('deleting an entry', notification, { _deleted: true }),
  update('changing their own quote', quote, { price: 1 }),
  update('turning a quote into an entry', quote, notification),
  update('reviving an erased document', { type: 'erased', version: 9, audience: [] }, notification),

  ...['notification', 'user', 'deal', 'rating', 'payment'].map((type) => ({
    name: `a new ${type}`,
    written: { ...notification, _id: `${type}:forged`, type, grants: selfGrant },
    allowed: false,
  })),
];
