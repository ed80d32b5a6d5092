// What a collector can ask before quoting. Both questions and answers are codes, so each side reads
// them in its own language, and neither can carry an address or an insult.
import { z } from 'zod';
import { LIMITS } from '../limits';

export const topicSchema = z.enum(['dry', 'sorted', 'works', 'packed', 'photo']);
export type Topic = z.infer<typeof topicSchema>;

export const answerSchema = z.enum(['yes', 'no', 'notSure']);
export type SellerAnswer = z.infer<typeof answerSchema>;

/** It does not say who asked. "Yes" to `photo` means that the request has one more photo. */
export const questionSchema = z.object({ topic: topicSchema, answer: answerSchema.optional() });
export type Question = z.infer<typeof questionSchema>;

/** Each is asked once for everyone, which bounds what the seller hears and what neighbours download. */
export function topicsToAsk(questions: readonly Question[] = [], photoCount: number): Topic[] {
  return topicSchema.options.filter(
    (topic) =>
      !questions.some((question) => question.topic === topic) &&
      (topic !== 'photo' || photoCount < LIMITS.photosPerRequest),
  );
}

export function unanswered<Q extends Question>(questions: readonly Q[] = []): Q[] {
  return questions.filter(({ answer }) => !answer);
}
