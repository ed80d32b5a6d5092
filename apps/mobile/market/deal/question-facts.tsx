import type { Question } from '@junk-market/domain';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/ui/fact';

/** What collectors have asked about a request, with the seller's answers. */
export function QuestionFacts({ questions = [] }: { questions?: readonly Question[] }): ReactNode {
  const { t } = useTranslation('doorstep', { keyPrefix: 'questions' });
  const answerText = ({ topic, answer }: Question) => {
    if (!answer) return t('waiting');
    return topic === 'photo'
      ? t(answer === 'yes' ? 'photoAdded' : 'noPhoto')
      : t(`answer.${answer}`);
  };
  return questions.map((question) => (
    <Fact
      key={question.topic}
      icon={MessageCircleQuestionMark}
      tone={question.answer ? 'ink' : 'faded'}
    >
      {t('line', { question: t(`topic.${question.topic}`), answer: answerText(question) })}
    </Fact>
  ));
}
