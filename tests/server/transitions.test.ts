import { can, ENDED, HOUR, stageSchema, TRANSITIONS } from '@junk-market/domain';
import {
  decide,
  decideForSystem,
  nextDeadline,
  openAccount,
  openDeal,
  situationOf,
} from '@junk-market/domain/server';
import { expect, test } from 'vitest';
import { geography } from '../../apps/server/src/geography';
import { CENTRE, NEWSPAPER, tomorrow } from '../support/sale';

const START = Date.parse('2027-01-05T03:00Z');
const account = (id) =>
  openAccount(
    id,
    { displayName: id, activeRole: 'buyer', area: { home: CENTRE, radiusKm: 5 } },
    { now: START, geography },
  ).value.state;
const PEOPLE = { seller: account('seller'), buyer: account('buyer') };
const lastOf = (list) => list.at(-1) ?? {};
const formAt = (now) => ({
  photoIds: ['photo'],
  items: [NEWSPAPER],
  place: { ...CENTRE, addressText: '' },
  access: {},
  window: tomorrow({ now: () => now }),
});
const billOf = (unitPrice) => ({ lines: [{ name: 'Paper', unit: 'kg', qty: 1000, unitPrice }] });

/** Every kind of input that each command takes. */
const INPUTS = {
  edit: (_, now) => [formAt(now)],
  quote: (deal) => [{ price: 100, listingRevision: deal.revision }],
  accept: ({ quotes }) => [{ quoteId: lastOf(quotes).id, quoteRevision: lastOf(quotes).revision }],
  proposeTime: (_, now) => [{ window: formAt(now).window }],
  answerTime: ({ timeProposal }) =>
    [true, false].map((agree) => ({ agree, proposalId: timeProposal?.id })),
  turnBack: () => [{ reason: 'cantCome' }, { reason: 'nobodyHome' }],
  sendBill: () => [billOf(100), billOf(0)],
  confirmBill: ({ bills }) => [{ billNumber: bills.length }],
  disputeBill: ({ bills }) => [{ billNumber: bills.length, reason: 'Short weight' }],
  markPaid: () => [{ method: 'cash' }],
  answerPayment: ({ payments }) =>
    [true, false].map((received) => ({ received, paymentId: lastOf(payments).id })),
  rate: () => [{ stars: 5 }],
  sendMessage: () => [{ text: 'Hello' }],
};

function stateOf(deal) {
  const { stage, timeProposal, noDeal, ratedBy, awaitsReceipt } = situationOf(deal);
  const intent = deal.payments.some((payment) => payment.intent && payment.intent !== 'closed');
  return JSON.stringify([
    stage,
    timeProposal?.by,
    noDeal?.by,
    ratedBy.toSorted(),
    awaitsReceipt,
    intent,
    lastOf(deal.bills).total === 0,
  ]);
}

function* movesFrom({ deal, now }) {
  for (const [by, actor] of Object.entries(PEOPLE)) {
    const counterpart = by === 'seller' ? PEOPLE.buyer : PEOPLE.seller;
    const party = by === 'buyer' && !deal.acceptedQuoteId ? 'bidder' : by;
    for (const type of Object.keys(TRANSITIONS)) {
      for (const input of INPUTS[type]?.(deal, now) ?? [{}]) {
        const command = { type, commandId: `command${deal.log.length}`, ...input };
        const result = decide(deal, command, {
          now,
          actor,
          counterpart,
          cashAllowed: true,
          geography,
        });
        expect(result.ok, `${by} ${type} in ${stateOf(deal)}`).toBe(
          can(situationOf(deal), party, type),
        );
        if (result.ok) yield { by, type, deal: result.value.state, now };
      }
    }
  }
  const card = deal.payments.find(({ intent }) => intent && intent !== 'closed');
  if (card) {
    const outcome = { status: 'succeeded', amount: card.amount, currency: 'USD' };
    yield {
      by: 'stripe',
      type: 'card',
      deal: decideForSystem(deal, { type: 'cardUpdated', paymentId: card.id, outcome }, now).state,
      now,
    };
  }
  for (
    let waited = deal, due = nextDeadline(deal);
    due && !ENDED.includes(waited.stage);
    due = nextDeadline(waited)
  ) {
    waited = decideForSystem(waited, { type: 'checkDeadlines' }, due.at).state;
    if (stateOf(waited) === stateOf(deal)) continue;
    yield { by: 'clock', type: due.name, deal: waited, now: due.at + HOUR };
    break;
  }
}

/** Every state that can be reached, with the moves out of it. */
function walk() {
  const opening = {
    requestId: 'request',
    commandId: 'first',
    form: formAt(START),
    currency: 'USD',
    doorCode: '1234',
  };
  const first = {
    deal: openDeal(opening, { now: START, actor: PEOPLE.seller, geography }).value.state,
    now: START,
  };
  const graph = new Map();
  const queue = [first];
  for (const node of queue) {
    if (graph.has(stateOf(node.deal))) continue;
    const moves = [...movesFrom(node)];
    graph.set(stateOf(node.deal), { stage: node.deal.stage, moves });
    queue.push(...moves);
  }
  return graph;
}

function canEnd(graph, state, movers, seen = new Set()) {
  const { stage, moves } = graph.get(state);
  if (ENDED.includes(stage)) return true;
  seen.add(state);
  return moves.some(
    ({ by, deal }) =>
      movers.includes(by) && !seen.has(stateOf(deal)) && canEnd(graph, stateOf(deal), movers, seen),
  );
}

test('the walk reaches every stage and uses every command', () => {
  const nodes = [...walk().values()];
  expect(new Set(nodes.map(({ stage }) => stage))).toEqual(new Set(stageSchema.options));
  expect(nodes.flatMap(({ moves }) => moves.map(({ type }) => type))).toEqual(
    expect.arrayContaining(Object.keys(TRANSITIONS)),
  );
});

test.each([[['seller', 'clock']], [['buyer', 'clock']], [['clock']]])(
  'every state has a way to an end that needs only %j',
  (movers) => {
    const graph = walk();
    expect([...graph.keys()].filter((state) => !canEnd(graph, state, movers))).toEqual([]);
  },
);

test('the stages change in these ways and no others', () => {
  const edges = [...walk().values()].flatMap(({ stage, moves }) =>
    moves
      .filter(({ deal }) => deal.stage !== stage)
      .map(({ by, type, deal }) => `${stage}: ${by} ${type} > ${deal.stage}`),
  );
  expect(new Set(edges)).toEqual(
    new Set([
      'open: buyer quote > quoted',
      'open: seller cancel > cancelled',
      'open: clock expired > expired',
      'quoted: buyer withdrawQuote > open',
      'quoted: seller accept > accepted',
      'quoted: seller cancel > cancelled',
      'quoted: clock expired > expired',
      'accepted: buyer startTravel > travelling',
      'accepted: seller cancel > cancelled',
      'accepted: buyer cancel > cancelled',
      'accepted: clock noShow > cancelled',
      'travelling: buyer arrive > arrived',
      'travelling: buyer turnBack > accepted',
      'travelling: seller cancel > cancelled',
      'travelling: clock noShow > cancelled',
      'arrived: buyer sendBill > billSent',
      'billSent: seller disputeBill > arrived',
      'billSent: seller confirmBill > billConfirmed',
      'billSent: seller confirmBill > paid',
      ...['arrived', 'billSent'].flatMap((stage) =>
        ['seller agreeNoDeal', 'buyer agreeNoDeal', 'clock noDeal', 'clock unresolved'].map(
          (move) => `${stage}: ${move} > cancelled`,
        ),
      ),
      'billConfirmed: buyer markPaid > paymentClaimed',
      'billConfirmed: stripe card > paid',
      'billConfirmed: clock unresolved > cancelled',
      'paymentClaimed: seller answerPayment > paid',
      'paymentClaimed: seller answerPayment > billConfirmed',
      'paymentClaimed: stripe card > paid',
      'paymentClaimed: clock unresolved > cancelled',
      'paid: seller rate > completed',
      'paid: buyer rate > completed',
      'paid: clock completed > completed',
      'cancelled: stripe card > paid',
    ]),
  );
});
