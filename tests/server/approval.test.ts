import { DAY, MINUTE } from '@junk-market/domain';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { newOperator } from '../support/operator';
import { firstOperator, joinByCode, joinByName, startRealService } from '../support/real-service';
import { acceptance, newBuyer, newSeller, north, publish, quote, saleAt } from '../support/sale';
import { startTestServer } from '../support/server';

let server;
let operator;
let veteran;
beforeAll(async () => {
  server = await startTestServer();
  operator = await newOperator(server);
  veteran = await newBuyer(server, 'Veteran');
  await operator.act('requireApproval');
});
afterAll(() => server.close());

const approvalOf = async (person) => (await person.get(`user:${person.id}`)).approval;
const refusalOfQuote = async (buyer, requestId) =>
  (await buyer.attempt('quote', { requestId, listingRevision: 1, price: 100 })).body.code;
const waiting = async () =>
  (await operator.act('people', { list: 'waiting' })).rows.map(({ card }) => card.id);

test('an applicant gets nothing until approved, and an earlier collector goes on', async () => {
  const applicant = await newBuyer(server, 'Co-op Official');
  const seller = await newSeller(server);
  const requestId = await publish(seller);
  await server.settle();
  expect(await approvalOf(applicant)).toBe('waiting');
  expect(await waiting()).toEqual([applicant.id]);
  expect(await operator.inbox()).toEqual(['operator.application']);
  expect(await applicant.documents(undefined, requestId)).toEqual([]);
  expect(await applicant.documents('photo')).toEqual([]);
  expect(await refusalOfQuote(applicant, requestId)).toBe('notApproved');
  expect(await seller.get(`request:${requestId}`)).toMatchObject({ buyersTold: 1 });
  await quote(veteran, requestId);

  await operator.act('approveCollector', { userId: applicant.id, reason: undefined });
  await server.settle();
  expect(await applicant.inbox()).toEqual(['account.approved']);
  expect(await applicant.documents('listing', requestId)).toHaveLength(1);
  await quote(applicant, requestId);
  expect(await waiting()).toEqual([]);
  const late = await operator.tryTo('declineCollector', { userId: applicant.id });
  expect(late.body.code).toBe('editedMeanwhile');
});

test('a seller applies by setting an area, cannot approve herself, and reapplies once a day', async () => {
  const person = await newSeller(server);
  const area = { home: north(1), radiusKm: 5 };
  await person.send('updateProfile', { area, approval: 'approved' });
  expect(await approvalOf(person)).toBe('waiting');
  await operator.act('declineCollector', { userId: person.id });
  await person.send('updateProfile', { area: { ...area, radiusKm: 9 } });
  expect(await approvalOf(person)).toBe('declined');
  expect(await person.inbox()).toEqual(['account.notApproved']);
  await publish(person);

  await person.send('applyAgain');
  await person.send('applyAgain');
  expect(await waiting()).toContain(person.id);
  await operator.act('declineCollector', { userId: person.id });
  expect((await person.attempt('applyAgain')).body.code).toBe('tooOftenToday');
  expect((await person.query('myData')).profile.approval).toBe('declined');
});

test('withdrawing approval takes back open quotes, and leaves accepted jobs', async () => {
  const buyer = await newBuyer(server);
  await operator.act('approveCollector', { userId: buyer.id });
  const job = await saleAt(server, 'accepted', { buyer });
  const open = await saleAt(server, 'quoted', { buyer });
  await operator.act('withdrawApproval', { userId: buyer.id });
  expect((await open.seller.attempt('accept', acceptance(open.quote))).body.code).toBe('changed');
  await server.advance(2 * MINUTE);
  expect(await open.seller.documents('quote')).toMatchObject([{ status: 'withdrawn' }]);
  expect(await buyer.documents('listing')).toEqual([]);
  await buyer.send('startTravel', { requestId: job.requestId });
});

test('switching approval off lets in those who wait, but not those turned away', async () => {
  const [patient, declined] = [await newBuyer(server), await newBuyer(server)];
  await operator.act('declineCollector', { userId: declined.id });
  await operator.act('waiveApproval');
  const newcomer = await newBuyer(server);
  const requestId = await publish(await newSeller(server));
  await quote(patient, requestId);
  await quote(newcomer, requestId);
  expect(await patient.inbox()).toContain('account.approved');
  expect(await refusalOfQuote(declined, requestId)).toBe('notApproved');
});

test('an invitation admits one collector to one request, wherever he lives', async () => {
  const far = { home: north(60), wantedMaterials: ['copper'] };
  const [invited, neighbour] = [
    await newBuyer(server, 'Far', far),
    await newBuyer(server, 'Other', far),
  ];
  const seller = await newSeller(server);
  const [requestId, another] = [await publish(seller), await publish(seller)];
  const invitation = { requestId, userId: invited.id };
  await operator.act('inviteCollector', invitation);
  await operator.act('inviteCollector', invitation);
  await server.settle();

  expect(await invited.inbox()).toEqual(['request.invited']);
  expect(await invited.documents('listing')).toMatchObject([{ requestId }]);
  expect(await invited.documents('photo')).toHaveLength(1);
  expect(await invited.documents('address')).toEqual([]);
  expect(JSON.stringify(await veteran.changes())).not.toContain(invited.id);
  expect(await refusalOfQuote(invited, another)).toBe('outOfArea');
  expect(await refusalOfQuote(neighbour, requestId)).toBe('outOfArea');
  expect((await invited.query('myData')).requests).toMatchObject([{ requestId, invited: true }]);
  expect(await quote(invited, requestId)).toMatchObject({ distanceKm: 60 });
  expect((await operator.act('invitees', { requestId, text: 'far' })).rows).toMatchObject([
    { invited: true, quoted: true, distanceKm: 60 },
  ]);

  await seller.send('block', { userId: invited.id });
  await server.settle();
  expect(await invited.documents('listing')).toEqual([]);
  expect((await operator.tryTo('inviteCollector', invitation)).body.code).toBe('cannotBeInvited');
  expect((await operator.act('invitees', { requestId, text: 'far' })).rows).toEqual([]);
});

test('a request takes twenty invitations, and none once it has closed', async () => {
  const { seller, requestId } = await saleAt(server, 'open');
  const [extra, ...twenty] = await Promise.all(Array.from({ length: 21 }, () => newBuyer(server)));
  const refusalFor = async ({ id }) =>
    (await operator.tryTo('inviteCollector', { requestId, userId: id })).body.code;
  for (const buyer of twenty) expect(await refusalFor(buyer)).toBeUndefined();
  expect(await refusalFor(extra)).toBe('tooMany');
  await seller.send('cancel', { requestId });
  expect(await refusalFor(extra)).toBe('changed');
});

test('a collector who is leaving gets no new inbox entry, which could outlive the purge', async () => {
  const leaver = await newBuyer(server);
  await leaver.send('requestDeletion');
  await operator.act('withdrawApproval', { userId: leaver.id });
  expect((await server.market.accounts.read(leaver.id)).approval).toBe('withdrawn');
  expect(await leaver.documents('notification')).toEqual([]);
});

test('a purged collector is left in no invitation and no list', async () => {
  const leaver = await newBuyer(server, 'Zebulon', { home: north(60) });
  const seller = await newSeller(server);
  const requestId = await publish(seller);
  await operator.act('inviteCollector', { requestId, userId: leaver.id });
  await seller.send('cancel', { requestId });
  await leaver.send('requestDeletion');
  await server.advance(DAY / 2);
  await server.advance(DAY);
  await operator.signInAgain();
  expect(JSON.stringify(await server.market.deals.read(requestId))).not.toContain(leaver.id);
  expect((await operator.act('people', { text: 'Zebulon' })).rows).toEqual([]);
});

test('a new real service requires approval, which a collector added by the operator has', async () => {
  const real = await startRealService();
  onTestFinished(() => real.close());
  const profile = { activeRole: 'buyer', area: { home: north(1), radiusKm: 5 } };
  const card = await (await firstOperator(real)).addMember('Ravi', 'buyer');
  const added = await joinByCode(real, card.code);
  await added.send('updateProfile', profile);
  expect(await approvalOf(added)).toBe('approved');
  expect(await approvalOf(await joinByName(real, 'Stranger', profile))).toBe('waiting');
});
