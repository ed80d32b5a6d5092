import { type CommandName, commands, type QueryName, queries } from '@junk-market/domain';
import type { FastifyPluginAsync } from 'fastify';
import { runCommand } from '../commands/run-command';
import type { Market } from '../market';
import { runQuery } from '../queries/run-query';
import { answer, compressLongAnswers } from './answers';
import { door, RATES } from './door';

type OwnDoors<Name extends string> = Partial<Record<Name, ReturnType<typeof door>>>;

export const functionRoutes: FastifyPluginAsync<{ market: Market }> = async (app, { market }) => {
  app.addHook('onSend', compressLongAnswers);
  const commandDoor = door(market.sessions, RATES.commands);
  const ownCommandDoors: OwnDoors<CommandName> = {
    report: door(market.sessions, RATES.reports),
    addDevice: door(market.sessions, RATES.devices),
  };
  for (const name of Object.keys(commands) as CommandName[]) {
    const onRequest = ownCommandDoors[name] ?? commandDoor;
    app.post(`/api/commands/${name}`, { onRequest }, async ({ userId, body }, reply) =>
      answer(reply, await runCommand(market, { userId, name, body })),
    );
  }

  const queryDoor = door(market.sessions, RATES.queries);
  // Esri bills each of these, while suggestions are free.
  const addressDoor = door(market.sessions, RATES.addresses);
  const ownQueryDoors: OwnDoors<QueryName> = {
    findPlace: addressDoor,
    describePoint: addressDoor,
    myData: door(market.sessions, RATES.dataExports),
  };
  for (const name of Object.keys(queries) as QueryName[]) {
    const onRequest = ownQueryDoors[name] ?? queryDoor;
    app.post(`/api/queries/${name}`, { onRequest }, async ({ userId, body }, reply) =>
      answer(reply, await runQuery(market, { userId, name, body })),
    );
  }
};
