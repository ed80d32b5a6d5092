import type { Job } from '@junk-market/client';
import type { Refusal } from '@junk-market/domain';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRatingDraft } from '@/market/deal/quick-rating';
import { SaleRatings } from '@/market/deal/rating-note';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { otherParty, useOtherName } from '@/market/people/person-line';
import { CommandButton } from '@/market/widgets/command-button';
import { Avatar } from '@/ui/avatar';
import { Banner } from '@/ui/banner';
import { Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Rule, Slip } from '@/ui/slip';
import { StarsInput } from '@/ui/stars';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

const BLANK = { stars: 0, comment: '' };
const MEANINGS = ['none', 'bad', 'poor', 'fair', 'good', 'great'] as const;

export function RatingForm({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('job');
  const refusalText = useRefusalText();
  const name = useOtherName(job);
  const { requestId, stage } = job.request;
  const { draft = BLANK, save, discard } = useRatingDraft(requestId);
  const [fault, setFault] = useState<Refusal>();
  const change = (changes: Partial<typeof BLANK>) => {
    setFault(undefined);
    save({ ...draft, ...changes });
  };
  const showBesideField = (refusal: Refusal) => {
    setFault(refusal);
    return refusal.field === 'stars' || refusal.field === 'comment';
  };
  const errorOf = (field: string) => (fault?.field === field ? refusalText(fault) : undefined);
  const isLate = job.ratings.some(({ by }) => by !== job.role);
  const question = t('rating.question', { name });
  return (
    <Screen
      title={t('rating.title')}
      back
      actions={
        <CommandButton
          command="rate"
          input={{ requestId, ...draft }}
          variant="primary"
          icon={Star}
          label={t('rating.send')}
          onDone={discard}
          onRefused={showBesideField}
        />
      }
    >
      {isLate && <Banner message={t('rating.willNotCount', { name })} />}
      <Slip>
        <Stack align="center">
          <Avatar name={name} url={otherParty(job)?.avatarUrl} large />
          <Text variant="heading" align="center">
            {question}
          </Text>
        </Stack>
        <StarsInput
          label={question}
          hideLabel
          value={draft.stars}
          onChange={(stars) => change({ stars })}
          error={errorOf('stars')}
        />
        <Text bold align="center" tone={draft.stars ? 'ink' : 'faded'}>
          {t(`rating.meaning.${MEANINGS[draft.stars] ?? 'none'}`)}
        </Text>
        <Rule />
        <TextField
          label={t('rating.comment')}
          hint={isLate ? undefined : t('rating.commentHint')}
          multiline
          value={draft.comment}
          onChangeText={(comment) => change({ comment })}
          error={errorOf('comment')}
        />
      </Slip>
      {stage === 'paid' && <Text tone="faded">{t('rating.hidden')}</Text>}
      <SaleRatings ratings={job.ratings} role={job.role} name={name} />
    </Screen>
  );
}
