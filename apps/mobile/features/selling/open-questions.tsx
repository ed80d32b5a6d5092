import type { Job } from '@junk-market/client';
import { answerSchema, can, type SellerAnswer, type Topic, unanswered } from '@junk-market/domain';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { allUploaded, forgetPhotos, type PickedPhoto } from '@/market/drafts/picked-photos';
import { PhotoField } from '@/market/fields/photo-field';
import { useClient } from '@/market/session/client';
import { CommandButton } from '@/market/widgets/command-button';
import { toast } from '@/ui/announcer';
import { Choice } from '@/ui/choice';
import { Section } from '@/ui/layout';
import { Slip } from '@/ui/slip';
import { Hint } from '@/ui/text';

/** One question at a time, so that they do not push the quotes out of sight. */
export function OpenQuestions({ job: { request } }: { job: Job }): ReactNode {
  const { t } = useTranslation('doorstep', { keyPrefix: 'questions' });
  const [question] = unanswered(request.questions);
  if (!question || !can(request, 'seller', 'answerQuestion')) return null;
  return (
    <Section title={t('asked')}>
      <AnswerSlip key={question.topic} requestId={request.requestId} topic={question.topic} />
    </Section>
  );
}

function AnswerSlip({ requestId, topic }: { requestId: string; topic: Topic }): ReactNode {
  const { t } = useTranslation('doorstep', { keyPrefix: 'questions' });
  const { userId } = useClient();
  const [answer, setAnswer] = useState<SellerAnswer>();
  const [photos, setPhotos] = useState<PickedPhoto[]>([]);
  const answers = answerSchema.options.filter((value) => topic !== 'photo' || value !== 'notSure');
  const withPhoto = topic === 'photo' && answer === 'yes';
  const photoId = withPhoto && allUploaded(photos) ? photos[0]?.id : undefined;
  const finish = () => {
    forgetPhotos(userId, photos);
    toast(t('answered'));
  };
  return (
    <Slip>
      <Choice
        label={t(`topic.${topic}`)}
        value={answer}
        onChange={setAnswer}
        options={answers.map((value) => ({ value, label: t(`answer.${value}`) }))}
      />
      {withPhoto && (
        <PhotoField
          label={t('topic.photo')}
          hideLabel
          scope={requestId}
          limit={1}
          photos={photos}
          onChange={setPhotos}
        />
      )}
      <Hint text={t('forAll')} />
      {answer && (
        <CommandButton
          command="answerQuestion"
          input={{ requestId, topic, answer, photoId }}
          icon={Send}
          label={t('sendAnswer')}
          disabled={withPhoto && !photoId}
          onDone={finish}
        />
      )}
    </Slip>
  );
}
