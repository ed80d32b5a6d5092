import { LIMITS } from '../../limits';
import { ok, refuse } from '../../refusal';
import { amend, type Steps, tell } from '../deal';
import { topicsToAsk, unanswered } from '../questions';
import { bidderArea } from './quotes';

export const questionSteps: Steps<'askQuestion' | 'answerQuestion'> = {
  askQuestion(deal, { topic }, facts) {
    const { questions = [], photoIds } = deal;
    const area = bidderArea(deal, facts);
    if (!area.ok) return area;
    if (!topicsToAsk(questions, photoIds.length).includes(topic)) return refuse('changed');
    return ok({
      changes: { questions: [...questions, { topic, askerId: facts.actor.id }] },
      // A seller who ignores one question is not told of the next.
      notices: unanswered(questions).length > 0 ? [] : tell(deal, 'seller', 'quote.question'),
    });
  },

  answerQuestion(deal, { topic, answer, photoId }) {
    const { questions = [], quotes } = deal;
    const question = unanswered(questions).find((each) => each.topic === topic);
    if (!question) return refuse('changed');
    const photoIds = [...deal.photoIds];
    if (topic === 'photo' && answer === 'yes') {
      if (!photoId || photoIds.includes(photoId)) return refuse('photoRequired');
      const max = LIMITS.photosPerRequest;
      if (photoIds.push(photoId) > max) return refuse('tooMany', { max });
    }
    // The answer may change what a quote is worth.
    const bidderIds = quotes.flatMap(({ status, buyer }) => (status === 'active' ? buyer.id : []));
    const userIds = new Set([question.askerId ?? [], bidderIds].flat());
    return ok({
      changes: { photoIds, questions: amend(questions, question, { answer }) },
      notices: [...userIds].map((userId) => ({ userId, event: 'quote.answered' })),
    });
  },
};
