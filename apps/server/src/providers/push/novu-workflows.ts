import type { Novu } from '@novu/api';
import { NovuError } from '@novu/api/models/errors';
import { type Finding, failed, passed } from '../service';

const OWN_WORKFLOWS = [
  'request.nearby',
  'quote.new',
  'quote.accepted',
  'job.travelling',
  'job.arrived',
  'bill.sent',
  'bill.disputed',
  'payment.done',
  'request.cancelled',
];

/** Novu's free plan allows 20 workflows, fewer than there are events, so the rest share one. */
const SHARED_WORKFLOW = 'market.update';
const WORKFLOWS = [...OWN_WORKFLOWS, SHARED_WORKFLOW];

export function workflowFor(event: string): string {
  return OWN_WORKFLOWS.includes(event) ? event : SHARED_WORKFLOW;
}

export function unlessNotFound(error: unknown): undefined {
  if (error instanceof NovuError && error.statusCode === 404) return undefined;
  throw error;
}

async function stateOf(novu: Novu, workflowId: string): Promise<'active' | 'off' | 'missing'> {
  const found = await novu.workflows.get(workflowId).catch(unlessNotFound);
  if (!found) return 'missing';
  return found.result.active ? 'active' : 'off';
}

async function createWorkflow(novu: Novu, workflowId: string): Promise<Finding> {
  const { result } = await novu.workflows.create({
    workflowId,
    name: workflowId,
    active: true,
    validatePayload: false,
    payloadSchema: {
      type: 'object',
      properties: Object.fromEntries(
        ['title', 'body', 'requestId', 'type'].map((field) => [field, { type: 'string' }]),
      ),
    },
    steps: [
      {
        type: 'push',
        name: 'Push',
        controlValues: { subject: '{{payload.title}}', body: '{{payload.body}}' },
      },
    ],
  });
  return result.workflowId === workflowId
    ? passed(`Created ${workflowId}.`)
    : failed(`Novu named it ${result.workflowId}. Change its identifier to ${workflowId}.`);
}

async function setUpWorkflow(novu: Novu, workflowId: string): Promise<Finding> {
  const state = await stateOf(novu, workflowId);
  if (state === 'missing') return createWorkflow(novu, workflowId);
  if (state === 'active') return passed(`${workflowId} is there already.`);
  await novu.workflows.patch({ active: true }, workflowId);
  return passed(`Switched on ${workflowId}.`);
}

export async function setUpWorkflows(novu: Novu): Promise<Finding[]> {
  const findings = [];
  for (const workflowId of WORKFLOWS) findings.push(await setUpWorkflow(novu, workflowId));
  return findings;
}

export async function checkWorkflows(novu: Novu): Promise<Finding> {
  const states = await Promise.all(WORKFLOWS.map((workflowId) => stateOf(novu, workflowId)));
  const lacking = WORKFLOWS.filter((_, position) => states[position] !== 'active');
  return lacking.length === 0
    ? passed(`All ${WORKFLOWS.length} workflows are active.`)
    : failed(`Missing or switched off: ${lacking.join(', ')}. Run "junk-market setup-push".`);
}
