import type { FastifyInstance, FastifyReply } from 'fastify';
import { type Call, escapeHtml, sendPage, startStandIn } from './stand-in';

const SECRET_KEY = 'novu-standin';
const WORKFLOW_LIMIT = 20;
const RECIPIENT_LIMIT = 100;
const TRIGGERS_PER_SECOND = 60;

export interface SentPush {
  workflow: string;
  userId: string;
  tokens: string[];
  title: string;
  body: string;
  data: Record<string, string>;
  /** Expo's own default, which is `normal` on Android, unless the trigger gives one. */
  priority: string;
}

interface State {
  workflows: Map<string, { active: boolean }>;
  /** Each subscriber's device tokens. */
  subscribers: Map<string, string[]>;
  integrations: string[];
  pushes: SentPush[];
}

type WithId = { Params: { id: string } };

const OWNER = { _organizationId: 'organization', _environmentId: 'environment', deleted: false };
const DATES = { createdAt: '2027-01-01T00:00:00.000Z', updatedAt: '2027-01-01T00:00:00.000Z' };

function refuse(reply: FastifyReply, statusCode: number, message: string) {
  const timestamp = new Date().toISOString();
  const path = reply.request.url;
  return reply.code(statusCode).send({ statusCode, timestamp, path, message, errors: {} });
}

function pushOf({ name, payload, overrides }: Call['params'], userId: string, tokens: string[]) {
  const expo = overrides?.providers?.expo;
  const { title, body, data, priority = 'default' } = { ...payload, data: payload, ...expo };
  return { workflow: name, userId, tokens, title, body, data, priority };
}

function triggerRoute(app: FastifyInstance, { workflows, subscribers, pushes }: State) {
  const transactions = new Set<string>();
  let allowance = TRIGGERS_PER_SECOND;
  let countedAt = Date.now();

  /** A token bucket, as Novu's is. */
  function withinRate() {
    const earned = ((Date.now() - countedAt) / 1000) * TRIGGERS_PER_SECOND;
    allowance = Math.min(TRIGGERS_PER_SECOND, allowance + earned);
    countedAt = Date.now();
    if (allowance < 1) return false;
    allowance -= 1;
    return true;
  }

  app.post('/v1/events/trigger', async ({ call: { params } }, reply) => {
    if (!withinRate()) return refuse(reply.header('retry-after', 1), 429, 'Rate limit exceeded');
    const { name, transactionId } = params;
    const recipients: string[] = [params.to].flat();
    const workflow = workflows.get(name);
    if (!workflow) return refuse(reply, 422, 'workflow_not_found');
    if (recipients.length > RECIPIENT_LIMIT) return refuse(reply, 422, 'Too many recipients');
    if (workflow.active && !(transactionId && transactions.has(transactionId))) {
      transactions.add(transactionId);
      for (const userId of recipients) {
        // A trigger creates any subscriber that is missing.
        const tokens = subscribers.get(userId) ?? [];
        subscribers.set(userId, tokens);
        pushes.push(pushOf(params, userId, tokens));
      }
    }
    const status = workflow.active ? 'processed' : 'trigger_not_active';
    return reply.code(201).send({ data: { acknowledged: true, status, transactionId } });
  });
}

function subscriberRoutes(app: FastifyInstance, { subscribers }: State) {
  const json = (subscriberId: string) => ({ data: { subscriberId, ...OWNER, ...DATES } });

  app.post('/v2/subscribers', async ({ call }, reply) => {
    const { subscriberId } = call.params;
    subscribers.set(subscriberId, subscribers.get(subscriberId) ?? []);
    return reply.code(201).send(json(subscriberId));
  });

  app.put<WithId>('/v1/subscribers/:id/credentials', async ({ params: { id }, call }, reply) => {
    if (!subscribers.has(id)) return refuse(reply, 400, 'SubscriberId not found');
    if (call.params.providerId !== 'expo') return refuse(reply, 404, 'No such integration');
    subscribers.set(id, call.params.credentials.deviceTokens);
    return json(id);
  });

  app.delete<WithId>('/v2/subscribers/:id', async ({ params: { id } }, reply) =>
    subscribers.delete(id)
      ? { data: { acknowledged: true, status: 'deleted' } }
      : refuse(reply, 404, 'Subscriber not found'),
  );
}

function workflowRoutes(app: FastifyInstance, { workflows, integrations }: State) {
  function answer(reply: FastifyReply, workflowId: string) {
    const workflow = workflows.get(workflowId);
    if (!workflow) return refuse(reply, 404, 'Workflow cannot be found');
    const names = { _id: workflowId, workflowId, name: workflowId, slug: workflowId };
    const preferences = { default: { all: { enabled: true }, channels: {} } };
    const status = workflow.active ? 'ACTIVE' : 'INACTIVE';
    const fixed = { steps: [], origin: 'novu-cloud', severity: 'none', preferences, ...DATES };
    return reply.send({ data: { ...names, ...fixed, ...workflow, status } });
  }

  app.get<WithId>('/v2/workflows/:id', async ({ params }, reply) => answer(reply, params.id));

  app.post('/v2/workflows', async ({ call: { params } }, reply) => {
    if (workflows.size >= WORKFLOW_LIMIT) return refuse(reply, 400, 'Workflow limit exceeded');
    workflows.set(params.workflowId, { active: params.active === true });
    return answer(reply.code(201), params.workflowId);
  });

  app.patch<WithId>('/v2/workflows/:id', async ({ params: { id }, call }, reply) => {
    if (workflows.has(id)) workflows.set(id, { active: call.params.active });
    return answer(reply, id);
  });

  app.get('/v1/integrations/active', async () => ({
    data: integrations.map((providerId) => {
      const names = { providerId, name: providerId, identifier: providerId };
      return { ...names, ...OWNER, channel: 'push', active: true, primary: false };
    }),
  }));
}

function pushList(pushes: SentPush[]) {
  const items = pushes.toReversed().map(({ tokens, data, body }) => {
    const detail = escapeHtml(`${data.type} to ${tokens.join(', ')}`);
    return `<li><b>${escapeHtml(body)}</b><br><small>${detail}</small>`;
  });
  return `<meta http-equiv="refresh" content="3">
    <p>What would have reached a phone, newest first.</p><ol reversed>${items.join('')}</ol>`;
}

export async function startNovu() {
  const state: State = {
    workflows: new Map(),
    subscribers: new Map(),
    integrations: ['expo'],
    pushes: [],
  };
  const standIn = await startStandIn((app) => {
    app.get('/', (_request, reply) =>
      sendPage(reply, 'Novu stand-in: pushes sent', pushList(state.pushes)),
    );
    app.register(async (api) => {
      api.addHook('preHandler', async ({ headers }, reply) => {
        if (headers.authorization !== `ApiKey ${SECRET_KEY}`) {
          return refuse(reply, 401, 'API Key not found');
        }
      });
      triggerRoute(api, state);
      subscriberRoutes(api, state);
      workflowRoutes(api, state);
    });
  });
  return { ...standIn, ...state, env: { NOVU_URL: standIn.url, NOVU_SECRET_KEY: SECRET_KEY } };
}
