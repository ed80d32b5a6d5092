import { commandReplySchema, commands, idSchema, queries } from '@junk-market/domain';
import {
  memberFunctions,
  openSignInFunctions,
  ownSignInFunctions,
} from '@junk-market/domain/api/sign-in';
import { operatorActions } from '@junk-market/domain/operator/actions';
import { operatorViews } from '@junk-market/domain/operator/views';
import { z } from 'zod';
import { version } from '../../../../package.json';
import { SESSION_COOKIE } from '../store/store';

const commandId = idSchema.describe('Made by the caller. A retry with the same id acts once.');

const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

// As input, an object allows further fields, which leaves replies room to grow.
function jsonSchema(schema: z.ZodType): object {
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
  });
  return described;
}

function asJson(schema: object): object {
  return { 'application/json': { schema } };
}

function operation(
  kind: string,
  name: string,
  { body, reply }: { body: object; reply: object },
): [string, object] {
  const post = {
    operationId: `${kind}.${name}`,
    tags: [kind],
    requestBody: { required: true, content: asJson(body) },
    responses: {
      200: { description: 'Done.', content: asJson(reply) },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
  return [`/api/${kind}/${name}`, { post }];
}

function operationsOf(
  kind: string,
  functions: Record<string, { input: z.ZodType; output: z.ZodType }>,
): [string, object][] {
  return Object.entries(functions).map(([name, { input, output }]) =>
    operation(kind, name, { body: jsonSchema(input), reply: jsonSchema(output) }),
  );
}

function withoutSession([path, { post }]: [string, { post?: object }]): [string, object] {
  return [path, { post: { ...post, security: [] } }];
}

/** Made from the schemas that check each call, so the two cannot drift apart. */
export function describeApi(): object {
  const envelope = { $ref: '#/components/schemas/CommandEnvelope' };
  const operations = [
    ...Object.entries(commands).map(([name, input]) =>
      operation('commands', name, {
        body: { allOf: [envelope, jsonSchema(input)] },
        reply: { $ref: '#/components/schemas/CommandReply' },
      }),
    ),
    ...operationsOf('queries', queries),
    ...operationsOf('sign-in', openSignInFunctions).map(withoutSession),
    ...operationsOf('sign-in', { ...ownSignInFunctions, ...memberFunctions }),
    ...operationsOf('operator', { ...operatorViews, ...operatorActions }),
  ];
  return {
    openapi: '3.1.0',
    info: {
      title: 'Junk Market',
      version,
      description:
        'Money is in minor units, quantities in thousandths, and instants in milliseconds since 1970.',
    },
    servers: [{ url: '/' }],
    security: [{ session: [] }],
    paths: Object.fromEntries(operations),
    components: {
      securitySchemes: {
        session: {
          type: 'apiKey',
          in: 'cookie',
          name: SESSION_COOKIE,
          description: 'From POST /market/_session, with an ID token as the bearer token.',
        },
      },
      schemas: {
        CommandEnvelope: jsonSchema(z.object({ commandId })),
        CommandReply: jsonSchema(commandReplySchema),
      },
      responses: {
        Refusal: {
          description: 'Refused or failed. `code` says why, and `field` names the input at fault.',
          content: asJson(jsonSchema(refusalSchema)),
        },
      },
    },
  };
}
