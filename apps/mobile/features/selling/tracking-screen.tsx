import type { Job } from '@junk-market/client';
import { sightingOf } from '@junk-market/domain';
import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { DoorCode } from '@/market/deal/door-code';
import { ChatButton, JobContact } from '@/market/deal/job-contact';
import { JobGate } from '@/market/deal/job-gate';
import { JobNotices } from '@/market/deal/job-notices';
import { JobStatus } from '@/market/deal/job-status';
import { useOtherName } from '@/market/people/person-line';
import { useNow } from '@/market/session/client';
import { MarketMap } from '@/market/widgets/market-map';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Panes } from '@/ui/panes';
import { Readout } from '@/ui/readout';
import { Screen } from '@/ui/screen';
import { Slip } from '@/ui/slip';
import { useTheme } from '@/ui/theme';
import { DenyArrival } from './deny-arrival';

const CLOCK_TICK_MS = 10_000;

export function TrackingScreen(): ReactNode {
  const { t } = useTranslation('selling');
  return (
    <JobGate title={t('tracking.title')} only="seller">
      {(job) => <Tracking job={job} />}
    </JobGate>
  );
}

function Tracking({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('selling');
  const { request } = job;
  const detail = `/request/${request.requestId}` as const;
  const travelling = request.stage === 'travelling';
  return (
    <Screen
      title={t('tracking.title')}
      back={detail}
      broad={travelling}
      actions={
        travelling ? (
          <ChatButton job={job} primary />
        ) : (
          <Button
            variant="primary"
            label={t('request.see')}
            onPress={() => router.dismissTo(detail)}
          />
        )
      }
    >
      <JobNotices job={job} />
      <Panes
        first={travelling && <Approach job={job} />}
        second={
          <Slip gap="lg">
            <DoorCode job={job} />
            <JobStatus job={job} />
            <DenyArrival job={job} />
            <JobContact job={job} withoutChat={travelling} />
          </Slip>
        }
      />
      {request.stage === 'accepted' && <Banner message={t('tracking.notTravelling')} />}
    </Screen>
  );
}

function Approach({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('selling');
  const name = useOtherName(job);
  const { wide } = useTheme();
  const { request, address, ping } = job;
  return (
    <>
      <Arrival job={job} />
      <MarketMap
        label={t('tracking.map', { name })}
        size={wide ? 'large' : 'regular'}
        pin={{ point: address ?? request, label: t('request.pickupPlace') }}
        live={ping && { point: ping, label: name }}
      />
    </>
  );
}

function Arrival({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('selling');
  const format = useFormat();
  const now = useNow(CLOCK_TICK_MS);
  const name = useOtherName(job);
  const { ping, address, request } = job;
  if (!ping) return <Banner message={t('tracking.noPosition', { name })} />;
  const sighting = sightingOf(ping, address ?? request, now);
  switch (sighting.kind) {
    case 'lost':
      return (
        <Banner
          kind="warning"
          icon={MapPinOff}
          title={t('tracking.lastSeen', { ago: format.ago(ping.at, now) })}
          message={t('tracking.lastSeenHint')}
        />
      );
    case 'nearlyThere':
      return (
        <Banner kind="success" icon={DoorOpen} message={t('tracking.nearlyThere', { name })} />
      );
    case 'approaching':
      return (
        <Readout
          label={t('tracking.eta')}
          value={format.duration(sighting.etaMinutes)}
          note={t('quotes.away', { distance: format.distance(sighting.distanceKm) })}
        />
      );
  }
}
