import { type Doc, type Topic, topicsToAsk } from '@junk-market/domain';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandDialog } from '@/market/widgets/command-button';
import { toast } from '@/ui/announcer';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';

export function AskQuestion({ listing }: { listing: Doc<'listing'> }): ReactNode {
  const { t } = useTranslation('doorstep', { keyPrefix: 'questions' });
  const { requestId, questions, photos } = listing;
  const topics = topicsToAsk(questions, photos.length);
  const [topic, setTopic] = useState<Topic>();
  return (
    <>
      {topics.length > 0 && (
        <Button
          variant="quiet"
          icon={MessageCircleQuestionMark}
          label={t('ask')}
          onPress={() => setTopic(topics[0])}
        />
      )}
      {topic && (
        <CommandDialog
          command="askQuestion"
          input={{ requestId, topic }}
          title={t('ask')}
          message={t('forAll')}
          confirm={{ label: t('send') }}
          onDone={() => toast(t('sent'))}
          onClose={() => setTopic(undefined)}
        >
          <Choice
            label={t('ask')}
            hideLabel
            layout="rows"
            value={topic}
            onChange={setTopic}
            options={topics.map((value) => ({ value, label: t(`topic.${value}`) }))}
          />
        </CommandDialog>
      )}
    </>
  );
}
