// "What now?", for both parties in every state that a deal can reach.
import { documentSchema, LIVE, nextStepOf, TRANSITIONS } from '@junk-market/domain';
import { project } from '@junk-market/domain/server';
import { job } from '@junk-market/domain/wording/en.json';
import { expect, test } from 'vitest';
import { keyOf, walk } from '../support/deal-walk';

/** What each party's device is told. Someone who is suspended is signed out. */
const views = [...walk().values()]
  .filter(({ deal }) => !deal.archived)
  .flatMap((node) => {
    const { deal, now, moves } = node;
    const request = documentSchema.parse({ ...project(deal).at(-1), version: 1 });
    const roles = request.buyer ? ['seller', 'buyer'] : ['seller'];
    return roles
      .filter((role) => !deal.lockedOut.includes(role))
      .map((role) => ({
        ...node,
        role,
        request,
        name: `${role} in ${keyOf(node)}`,
        next: nextStepOf(request, role, now),
        accepted: moves.filter(({ by }) => by === role).map(({ type }) => type),
      }));
  });

const failing = (holds) => views.filter((view) => !holds(view)).map(({ name }) => name);

test('every situation that has a sentence is reached, and no other', () => {
  const worded = Object.values(job.next).flatMap(Object.keys);
  expect(new Set(views.map(({ next }) => next.situation))).toEqual(new Set(worded));
});

test('nothing that is offered is refused', () => {
  const commandOf = (move) => (move === 'nobodyHome' ? 'turnBack' : move);
  const isDone = (action, accepted) => !(action in TRANSITIONS) || accepted.includes(action);
  expect(
    failing(({ next, accepted }) =>
      [next.action, next.alternative, ...next.waysOut.map(commandOf)].every((action) =>
        isDone(action, accepted),
      ),
    ),
  ).toEqual([]);
});

test('every open question is the main action of whoever must answer it', () => {
  const questions = ['answerPayment', 'agreeNoDeal', 'answerTime', 'confirmBill', 'accept'];
  expect(
    failing(({ next, accepted }) => {
      const [first, ...others] = questions.filter((question) => accepted.includes(question));
      // A seller's own No deal is her answer to a bill, though she can still confirm it.
      if (first && next.situation === 'noDealProposed') return next.alternative === first;
      return (
        !first ||
        (next.isMyTurn &&
          next.action === first &&
          others.every((other) => other === next.alternative))
      );
    }),
  ).toEqual([]);
});

test('whoever has the turn has something to do, and a live job waits for someone', () => {
  expect(failing(({ next, accepted }) => !next.isMyTurn || accepted.includes(next.action))).toEqual(
    [],
  );
  const live = views.filter(({ deal }) => LIVE.includes(deal.stage));
  expect(live.length).toBeGreaterThan(50);
  for (const { request, now, name } of live) {
    const { turn } = nextStepOf(request, 'seller', now);
    expect([turn, nextStepOf(request, 'buyer', now).turn], name).toEqual([turn ?? 'someone', turn]);
  }
});

test('the deadline is when the server moves the deal on, in the way that it says', () => {
  const timed = views.flatMap(({ deal, moves, next, name }) => {
    const move = moves.find(({ by, deal: after }) => by === 'clock' && after.stage !== deal.stage);
    return move ? [{ move, next, name }] : [];
  });
  expect(new Set(timed.map(({ move }) => move.type)).size).toBe(6);
  for (const { move, next, name } of timed) {
    expect(next.deadline, name).toMatchObject({ outcome: move.type, at: move.now });
  }
});

test('only a proposal of their own is dropped when the collector sets out', () => {
  const asked = views.filter(
    ({ role, request }) => role === 'buyer' && request.timeProposal?.by === 'seller',
  );
  expect(asked.length).toBeGreaterThan(0);
  expect(asked.filter(({ accepted }) => accepted.includes('startTravel'))).toEqual([]);
});
