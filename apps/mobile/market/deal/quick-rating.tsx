import type { Job } from '@junk-market/client';
import { router } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDraft } from '@/market/drafts/draft';
import { useCommand } from '@/market/hooks/command';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useOtherName } from '@/market/people/person-line';

import { toast } from '@/ui/announcer';
import { Button } from '@/ui/button';
import { Columns, Stack } from '@/ui/layout';
import { StarsInput } from '@/ui/stars';

const draftSchema = z.object({ stars: z.number(), comment: z.string() });

export function useRatingDraft(requestId: string) {
  return useDraft(`rating.${requestId}`, draftSchema);
}

interface QuickRatingProps {
  job: Job;
  /** A button to set beside the one for a comment. */
  children?: ReactNode;
}

/** Five stars, each of which sends the rating, and the way to the form that takes a comment. */
export function QuickRating({ job, children }: QuickRatingProps): ReactNode {
  const { t } = useTranslation('job', { keyPrefix: 'rating' });
  const refusalText = useRefusalText();
  const name = useOtherName(job);

  const { requestId, stage } = job.request;
  const { draft, discard } = useRatingDraft(requestId);
  const { send, busy, refusal } = useCommand('rate');
  const [stars, setStars] = useState(0);
  const toForm = () => router.push(`/rate/${requestId}`);
  const rate = async (given: number) => {
    if (busy) return;
    setStars(given);
    if (!(await send({ requestId, stars: given })).ok) return setStars(0);
    discard();
    toast(t('thanks'));
  };
  // The form keeps a comment that was begun, and says when a rating is too late to count.
  if (draft?.comment || stage === 'completed') {
    return (
      <Stack gap="sm">
        <Button icon={Star} label={t('action', { name })} onPress={toForm} />
        {children}
      </Stack>
    );
  }
  return (
    <Stack gap="sm">
      <StarsInput
        label={t('tapToRate', { name })}
        value={stars}
        onChange={rate}
        error={refusalText(refusal)}
      />
      <Columns>
        <Button icon={MessageSquareText} label={t('withComment')} onPress={toForm} />
        {children}
      </Columns>
    </Stack>
  );
}
