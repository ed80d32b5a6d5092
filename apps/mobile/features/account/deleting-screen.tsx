import type { Job } from '@junk-market/client';
import { can, DAY, MONEY_OWED } from '@junk-market/domain';
import { Redirect, router, usePathname, useSegments } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useAmountDue } from '@/market/deal/amount-due';
import { useJobs } from '@/market/hooks/documents';
import { useUser } from '@/market/session/client';
import { LinkRow } from '@/ui/rows';
import { Screen } from '@/ui/screen';
import { Slip } from '@/ui/slip';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { SignOutButton } from './sign-out';

const PURGED_WITHIN = 30 * DAY;

function useUnsettledJobs(): Job[] {
  return useJobs().filter(
    ({ request, role }) =>
      MONEY_OWED.includes(request.stage) || can(request, role, 'answerPayment'),
  );
}

function settlingPath({ role, request }: Job): string {
  return `/${role === 'seller' ? 'request' : 'pay'}/${request.requestId}`;
}

/** Leads back to the tabs from every screen but those that settle money. */
export function KeepToSettling(): ReactNode {
  const path = usePathname();
  const segments: string[] = useSegments();
  const settling = useUnsettledJobs().some((job) => settlingPath(job) === path);
  return settling || segments.includes('(tabs)') ? null : <Redirect href="/profile" />;
}

/** Takes the place of the tabs while the account is being deleted. */
export function UnlessDeleting({ children }: { children: ReactNode }): ReactNode {
  const { deletionRequestedAt } = useUser();
  return deletionRequestedAt === undefined ? (
    children
  ) : (
    <DeletingScreen since={deletionRequestedAt} />
  );
}

function DeletingScreen({ since }: { since: number }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const format = useFormat();
  const unsettled = useUnsettledJobs();
  return (
    <Screen title={t('common:appName')} actions={<SignOutButton />}>
      <EmptyState
        icon={UserRoundX}
        title={t('deleting.title')}
        message={t('deleting.message', { date: format.date(since + PURGED_WITHIN) })}
      />
      {unsettled.length > 0 && (
        <Slip>
          <Text variant="heading">{t('deleting.settle')}</Text>
          {unsettled.map((job) => (
            <UnsettledRow key={job.request.requestId} job={job} />
          ))}
        </Slip>
      )}
    </Screen>
  );
}

function UnsettledRow({ job }: { job: Job }): ReactNode {
  const { request, role } = job;
  const { t } = useTranslation('account', { keyPrefix: 'deleting' });
  const { value: amount } = useAmountDue(job);
  const selling = role === 'seller';
  return (
    <LinkRow
      icon={HandCoins}
      label={t(selling ? 'receive' : 'pay', { amount })}
      hint={selling ? request.buyer?.name : request.seller.name}
      onPress={() => router.push(settlingPath(job))}
    />
  );
}
