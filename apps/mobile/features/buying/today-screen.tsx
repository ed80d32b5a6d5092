import { type Job, workingAreaOf } from '@junk-market/client';
import { type Doc, planWorkday, type Workday } from '@junk-market/domain';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useSite } from '@/market/hooks/documents';
import { useClient, useConfig, useNow, useUser } from '@/market/session/client';
import { Button } from '@/ui/button';
import { ListScreen } from '@/ui/list-screen';
import { CartScene } from '@/ui/pictures/scenes';
import { Readout } from '@/ui/readout';
import { LeaderRow, Slip } from '@/ui/slip';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { useMyQuotes } from './my-quotes';
import { usePickups } from './pickups';
import { JobRow, QuoteRow } from './today-rows';

type Heading = 'onHold' | 'toFinish' | 'later' | 'waiting';

type Entry = { key: string } & (
  | { heading: Heading }
  | { job: Job; stop?: number }
  | { quote: Doc<'quote'> }
);

function entriesOf(day: Workday<Job>, quotes: readonly Doc<'quote'>[]): Entry[] {
  const ofJob = (job: Job) => ({ key: job.request._id, job });
  const under = (heading: Heading, entries: Entry[]): Entry[] =>
    entries.length > 0 ? [{ key: heading, heading }, ...entries] : [];
  const waiting = quotes.map((quote) => ({ key: quote._id, quote }));
  return [
    ...day.round.map((job, index) => ({ ...ofJob(job), stop: index + 1 })),
    ...under('onHold', day.onHold.map(ofJob)),
    ...under('toFinish', day.toFinish.map(ofJob)),
    ...under('later', day.later.map(ofJob)),
    ...under('waiting', waiting),
  ];
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation('buying', { keyPrefix: 'today' });
  const format = useFormat();
  const client = useClient();
  const { currency, mapCentre } = useConfig();
  const { cashAllowed } = useSite();
  const user = useUser();
  const now = useNow();
  const pickups = usePickups();
  const day = useMemo(
    () => planWorkday(pickups, workingAreaOf(user)?.home ?? mapCentre, now),
    [pickups, user, mapCentre, now],
  );
  const waiting = [...useMyQuotes().values()]
    .filter(({ status, about }) => status === 'active' && about.window.endsAt > now)
    .sort((a, b) => a.about.window.startsAt - b.about.window.startsAt);

  const renderEntry = (entry: Entry): ReactElement => {
    if ('heading' in entry) return <Text variant="heading">{t(entry.heading)}</Text>;
    if ('quote' in entry) return <QuoteRow quote={entry.quote} />;
    return <JobRow job={entry.job} stop={entry.stop} />;
  };
  return (
    <ListScreen
      title={t('title')}
      singleColumn
      headerAction={
        <Button icon={ChartColumn} label={t('history')} onPress={() => router.push('/history')} />
      }
      summary={
        day.cashToBring > 0 && (
          <Readout
            label={t(cashAllowed ? 'cashToBring' : 'toPay')}
            value={format.money(day.cashToBring, currency)}
            note={t('stops', { count: day.round.length })}
          />
        )
      }
      items={entriesOf(day, waiting)}
      keyOf={({ key }) => key}
      renderItem={renderEntry}
      empty={<NoPickups />}
      footer={day.bought.jobs > 0 && <Bought {...day.bought} />}
      onRefresh={() => client.start()}
    />
  );
}

function NoPickups(): ReactNode {
  const { t } = useTranslation('buying', { keyPrefix: 'today' });
  const find = () => router.navigate('/nearby');
  return (
    <EmptyState picture={<CartScene />} title={t('empty')} message={t('emptyHint')}>
      <Button variant="primary" icon={MapPin} label={t('findRequests')} onPress={find} />
    </EmptyState>
  );
}

function Bought({ jobs, weight, money }: Workday<Job>['bought']): ReactNode {
  const { t } = useTranslation('buying', { keyPrefix: 'today' });
  const format = useFormat();
  const { currency } = useConfig();
  return (
    <Slip accessibilityLabel={t('bought')} gap="sm">
      <Text variant="heading">{t('bought')}</Text>
      <LeaderRow label={t('pickups')} value={format.number(jobs)} />
      <LeaderRow label={t('weight')} value={format.quantity(weight, 'kg')} />
      <LeaderRow strong label={t('paid')} value={format.money(money, currency)} />
    </Slip>
  );
}
