import { z } from 'zod';
import { type Wording, wording } from './wording/en';

export type MarketEvent = keyof Wording['event'];

export const EVENTS = Object.keys(wording.event) as MarketEvent[];
export const eventSchema = z.enum(EVENTS);

/** The Profile toggles. */
export const pushTopicSchema = z.enum(['nearby', 'quotes', 'jobs', 'messages']);
export type PushTopic = z.infer<typeof pushTopicSchema>;

export function pushTopicOf(event: MarketEvent): PushTopic {
  if (event === 'request.nearby') return 'nearby';
  if (event === 'message.new') return 'messages';
  return event.startsWith('quote.') ? 'quotes' : 'jobs';
}

/** An event that one person is to be told of. */
export interface Notice {
  userId: string;
  event: MarketEvent;
}
