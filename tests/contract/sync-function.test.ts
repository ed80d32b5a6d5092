import { runInNewContext } from 'node:vm';
import { parseSync } from '@swc/core';
import { expect, test } from 'vitest';
import { applyRules, ForbiddenWrite } from '../../apps/server/src/store/apply-rules';
import { compileSyncFunction } from '../../scripts/sync-function';
import { ACCESS_CASES, TRAVEL_CHANNEL } from './access-cases';

const compiled = compileSyncFunction();
const person = { userId: 'me', hasAccess: (channel: string) => channel === TRAVEL_CHANNEL };

const WITHOUT_LATER_BUILT_INS = `
  Symbol = Map = Set = Promise = Reflect = undefined;
  ['assign', 'entries', 'values', 'fromEntries', 'hasOwn'].forEach(function (name) { delete Object[name]; });
  ['includes', 'find', 'at', 'flat', 'flatMap'].forEach(function (name) { delete Array.prototype[name]; });
  ['includes', 'startsWith', 'endsWith'].forEach(function (name) { delete String.prototype[name]; });`;

/** Runs the compiled function with the calls that a gateway gives it. */
function runCompiled(doc: object, oldDoc: object | null, isServer: boolean) {
  const routing = {
    channels: [] as string[],
    grants: [] as string[][],
    expiresAt: null as unknown,
  };
  const demand = (holds: boolean, forbidden: string) => {
    if (!holds) throw { forbidden };
  };
  const call = `(${compiled})(${JSON.stringify(doc)}, ${JSON.stringify(oldDoc)})`;
  try {
    runInNewContext(WITHOUT_LATER_BUILT_INS + call, {
      channel: (names: string[]) => routing.channels.push(...names),
      access: (id: string, names: string[]) =>
        routing.grants.push(...names.map((name) => [id, name])),
      expiry: (seconds: number) => Object.assign(routing, { expiresAt: seconds * 1000 }),
      requireRole: (role: string) => demand(isServer && role === 'server', 'sg missing role'),
      requireUser: (id: string) => demand(id === person.userId, 'sg wrong user'),
      requireAccess: (name: string) => demand(person.hasAccess(name), 'sg missing channel access'),
    });
    return routing;
  } catch (thrown) {
    return { ...(thrown as object) };
  }
}

function runSource(doc: object, oldDoc: object | null, isServer: boolean) {
  const [body, old] = JSON.parse(JSON.stringify([doc, oldDoc]));
  try {
    return applyRules(body, 0, isServer ? undefined : { person, oldDoc: old });
  } catch (error) {
    if (error instanceof ForbiddenWrite) return { forbidden: error.message };
    throw error;
  }
}

test('it is one function, in ES5', () => {
  const program = parseSync(`(${compiled})`, { syntax: 'ecmascript' });
  expect(program.body).toHaveLength(1);
  expect(JSON.stringify(program)).not.toMatch(
    /"(ArrowFunctionExpression|TemplateLiteral|ForOfStatement|OptionalChainingExpression|MethodProperty|ObjectPattern|ArrayPattern|SpreadElement|\?\?|let|const)"/,
  );
});

test.each(ACCESS_CASES)('$name: compiled and source agree', ({ stored, written, allowed }) => {
  const oldDoc = stored ? { _id: written._id, ...stored } : null;
  const asPerson = runCompiled(written, oldDoc, false);
  expect(asPerson).toEqual(runSource(written, oldDoc, false));
  expect('forbidden' in asPerson).toBe(!allowed);

  const asServer = runCompiled(written, oldDoc, true);
  expect(asServer).toEqual(runSource(written, oldDoc, true));
  expect(asServer).toHaveProperty('channels');
});

test("it holds no character that a gateway's configuration would take for a quote or a variable", () => {
  expect(compiled).not.toMatch(/[`$]/);
});
