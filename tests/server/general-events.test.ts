import { DAY } from '@junk-market/domain';
import { afterAll, expect, it } from 'vitest';
import { notifyPerson } from '../../apps/server/src/outbox/notify';
import { newOperator } from '../support/operator';
import { newId } from '../support/person';
import { newSeller, saleAt } from '../support/sale';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

async function generalEvents(person) {
  await server.settle();
  const entries = await person.documents('notification');
  return entries.filter(({ requestId }) => !requestId).map(({ event }) => event);
}

async function fileReport(reporter, commandId = newId()) {
  const subject = { kind: 'person', userId: (await newSeller(server)).id };
  const send = () => reporter.send('report', { commandId, subject, reason: 'spam' });
  await send();
  await send();
  return `report:${reporter.id}:${commandId}`;
}

it('tells every operator of a report, and the reporter of its end, once each', async () => {
  const operators = [await newOperator(server), await newOperator(server, 'Omar')];
  const reporter = await newSeller(server);
  const reportId = await fileReport(reporter);
  expect(await generalEvents(reporter)).toEqual([]);
  for (const operator of operators) {
    expect(await generalEvents(operator)).toEqual(['operator.report']);
    await operator.act('resolveReport', { reportId });
  }
  expect(await generalEvents(reporter)).toEqual(['report.resolved']);
});

it('tells operators when a deal joins their queue, and not of one that goes well', async () => {
  const operator = await newOperator(server);
  await saleAt(server, 'completed');
  expect(await generalEvents(operator)).toEqual([]);
  await saleAt(server, 'arrived');
  await server.advance(2 * DAY);
  expect(await generalEvents(operator)).toEqual(['operator.deal']);
});

it('tells one person of at most 200 in a day', async () => {
  const person = await newSeller(server);
  for (let count = 0; count <= 200; count++)
    await notifyPerson(server.market, person.id, {
      event: 'operator.report',
      occasion: `${count}`,
    });
  expect(await generalEvents(person)).toHaveLength(200);
});

it('writes nothing to the inbox of someone who is leaving', async () => {
  const operator = await newOperator(server);
  const reporter = await newSeller(server);
  const reportId = await fileReport(reporter);
  await reporter.send('requestDeletion');
  await operator.act('resolveReport', { reportId });
  expect(await generalEvents(reporter)).toEqual([]);
});
