import type { Job } from '@junk-market/client';
import { can, otherRole, SOLD } from '@junk-market/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JobGate } from '@/market/deal/job-gate';
import { StatusStamp } from '@/market/deal/job-status';
import { SaleRatings } from '@/market/deal/rating-note';
import { useOtherName } from '@/market/people/person-line';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { SuccessScene } from '@/ui/pictures/scenes';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { RatingForm } from './rating-form';

function Rated({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('job');
  const name = useOtherName(job);
  const { request, ratings, role } = job;
  const theyRated = ratings.some(({ by }) => by === otherRole(role));
  const pending = request.unreachable ? 'chat.unreachable' : 'rating.waiting';
  const whyNot = request.stage === 'completed' ? 'rating.notRated' : pending;
  const leave = () => router.dismissTo('/start');
  return (
    <Screen
      title={t('rating.title')}
      back
      actions={<Button variant="primary" icon={Check} label={t('rating.done')} onPress={leave} />}
    >
      <Stack align="center">
        <SuccessScene />
        <Text variant="heading" align="center">
          {t('rating.thanks')}
        </Text>
        <StatusStamp job={job} />
      </Stack>
      <SaleRatings ratings={ratings} role={role} name={name} />
      <Banner message={theyRated ? undefined : t(whyNot, { name })} />
    </Screen>
  );
}

function Rate({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('job');
  if (can(job.request, job.role, 'rate')) return <RatingForm job={job} />;
  if (SOLD.includes(job.request.stage)) return <Rated job={job} />;
  return (
    <Screen title={t('rating.title')} back>
      <EmptyState
        icon={Star}
        title={t('rating.notYet.title')}
        message={t('rating.notYet.message')}
      />
    </Screen>
  );
}

export function RateScreen(): ReactNode {
  const { t } = useTranslation('job');
  return <JobGate title={t('rating.title')}>{(job) => <Rate job={job} />}</JobGate>;
}
