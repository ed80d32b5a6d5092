import { createHash } from 'node:crypto';
import { Novu } from '@novu/api';
import { NovuError } from '@novu/api/models/errors';
import { RateLimiterMemory, RateLimiterQueue } from 'rate-limiter-flexible';
import { CALL_TIMEOUT_MS, type Finding, failed, passed, ServiceError } from '../service';
import { checkWorkflows, setUpWorkflows, unlessNotFound, workflowFor } from './novu-workflows';
import type { Push, PushMessage } from './push';

const RECIPIENTS_PER_TRIGGER = 100;

// Half the free plan's limits, since the end of one second and the start of the next add up.
const TRIGGERS_PER_SECOND = 30;
const SUBSCRIBER_CALLS_PER_SECOND = 10;

function paced(perSecond: number): <T>(call: () => Promise<T>) => Promise<T> {
  const queue = new RateLimiterQueue(new RateLimiterMemory({ points: perSecond, duration: 1 }));
  return (call) => queue.removeTokens(1).then(call).catch(explain);
}

/** The SDK's errors carry the request, key and device tokens included, so they stop here. */
function explain(error: Error): never {
  if (!(error instanceof NovuError)) throw new ServiceError('Novu', `no answer (${error.name})`);
  if (error.statusCode === 401) {
    throw new ServiceError('Novu', 'NOVU_SECRET_KEY was refused; is NOVU_URL the right region?');
  }
  const hint = error.body.includes('workflow_not_found') ? ', workflow_not_found' : '';
  throw new ServiceError('Novu', `HTTP ${error.statusCode}${hint}`);
}

function batchesOf(userIds: string[]): string[][] {
  const sorted = userIds.toSorted();
  return Array.from({ length: Math.ceil(sorted.length / RECIPIENTS_PER_TRIGGER) }, (_, batch) =>
    sorted.slice(batch * RECIPIENTS_PER_TRIGGER, (batch + 1) * RECIPIENTS_PER_TRIGGER),
  );
}

function triggerOf({ id, title, body, data, urgent }: PushMessage, to: string[]) {
  // Android's Doze holds back a push of the usual priority. The default is already high on iOS.
  const priority = urgent ? 'high' : 'default';
  return {
    workflowId: workflowFor(data.type),
    to,
    transactionId: createHash('sha256')
      .update([id, ...to].join(' '))
      .digest('hex')
      .slice(0, 32),
    payload: { ...data, title, body },
    // The device gets these as they are, untouched by the workflow's templates.
    overrides: { providers: { expo: { title, body, data, sound: 'default', priority } } },
  };
}

async function checkIntegration(novu: Novu): Promise<Finding> {
  const { result } = await novu.integrations.listActive();
  return result.some((integration) => integration.providerId === 'expo')
    ? passed('The Expo Push integration is active.')
    : failed("Add the Expo Push integration in Novu's Integration Store, and switch it on.");
}

export function novuPush(secretKey: string, serverURL: string): Push {
  const novu = new Novu({
    secretKey,
    serverURL,
    timeoutMs: CALL_TIMEOUT_MS,
    // Left alone, the SDK retries for an hour. The worker decides when to try again.
    retryConfig: { strategy: 'none' },
  });
  const triggerCall = paced(TRIGGERS_PER_SECOND);
  const subscriberCall = paced(SUBSCRIBER_CALLS_PER_SECOND);

  return {
    async send(message) {
      for (const batch of batchesOf(message.userIds)) {
        const { result } = await triggerCall(() => novu.trigger(triggerOf(message, batch)));
        // A workflow that is switched off still answers 201.
        if (result.status !== 'processed') throw new ServiceError('Novu', result.status);
      }
    },

    async setDevices(subscriberId, deviceTokens) {
      await subscriberCall(() => novu.subscribers.create({ subscriberId }));
      const credentials = { providerId: 'expo', credentials: { deviceTokens } } as const;
      await subscriberCall(() => novu.subscribers.credentials.update(credentials, subscriberId));
    },

    async forget(subscriberId) {
      await subscriberCall(() => novu.subscribers.delete(subscriberId).catch(unlessNotFound));
    },

    setUp: () => setUpWorkflows(novu).catch(explain),
    check: () => Promise.all([checkIntegration(novu), checkWorkflows(novu)]).catch(explain),
  };
}
