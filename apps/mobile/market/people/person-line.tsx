import type { Job } from '@junk-market/client';
import {
  FORGOTTEN,
  type PersonCard,
  type Role,
  ratingAverage,
  type Tally,
} from '@junk-market/domain';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Handshake from 'lucide-react-native/icons/handshake';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Scale from 'lucide-react-native/icons/scale';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { Avatar } from '@/ui/avatar';
import { Fact } from '@/ui/fact';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { Stars } from '@/ui/stars';
import { Figure, Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** The other party. A request with no accepted quote has none. */
export function otherParty({ role, request }: Job): PersonCard | undefined {
  return role === 'seller' ? request.buyer : request.seller;
}

/** A person's name, or a neutral word for someone whose data was purged. */
export function usePersonName(): (person: { name: string } | undefined) => string {
  const { t } = useTranslation('job');
  return useCallback((person) => person?.name || t('person.formerUser'), [t]);
}

export function useOtherName(job: Job): string {
  return usePersonName()(otherParty(job));
}

export function RatingSummary({ tally }: { tally: Tally }): ReactNode {
  const { t } = useTranslation('job');
  const format = useFormat();
  const average = ratingAverage(tally);
  if (average === undefined) {
    return (
      <Fact icon={Sparkles} variant="caption" tone="carbon" bold>
        {t('person.unrated')}
      </Fact>
    );
  }
  return (
    <Row gap="xs">
      <Stars value={average} />
      <Figure variant="caption" aria-hidden>
        {format.number(average)}
      </Figure>
      <Text variant="caption" tone="faded">
        {t('person.ratings', { count: tally.ratingCount })}
      </Text>
    </Row>
  );
}

export function VerifiedMark(): ReactNode {
  const { t } = useTranslation('job');
  return (
    <Fact icon={BadgeCheck} variant="caption" tone="green" bold>
      {t('person.verified')}
    </Fact>
  );
}

function TrackRecord({ tally, role }: { tally: Tally; role: Role }): ReactNode {
  const { t } = useTranslation('job');
  const collects = role === 'buyer';
  const look = { variant: 'caption', tone: 'faded' } as const;
  return (
    <>
      {tally.jobsDone > 0 && (
        <Fact icon={Handshake} {...look}>
          {t('person.jobsDone', { count: tally.jobsDone })}
        </Fact>
      )}
      {collects && tally.pickupsDue > 0 && (
        <Fact icon={MapPinCheck} {...look}>
          {t('person.turnedUp', { made: tally.pickupsMade, due: tally.pickupsDue })}
        </Fact>
      )}
      {collects && tally.billsPaid > 0 && (
        <Fact icon={Scale} {...look}>
          {t('person.keptQuote', { kept: tally.billsAsQuoted, paid: tally.billsPaid })}
        </Fact>
      )}
    </>
  );
}

interface PersonLineProps {
  person: PersonCard;
  /** Their part in the deal. */
  role: Role;
}

/** Who someone is and how they have dealt. It opens their record. */
export function PersonLine({ person, role }: PersonLineProps): ReactNode {
  const name = usePersonName()(person);
  const { cramped } = useTheme();
  if (person.id === FORGOTTEN.id) return <Text tone="faded">{name}</Text>;
  return (
    <Touchable onPress={() => router.push(`/person/${person.id}`)}>
      <Row wrap={false} gap="md" align="start">
        {!cramped && <Avatar name={name} url={person.avatarUrl} />}
        <Stack gap="none" grow>
          <Row>
            <Text bold>{name}</Text>
            {person.verified && <VerifiedMark />}
          </Row>
          <RatingSummary tally={person.tally} />
          <TrackRecord tally={person.tally} role={role} />
        </Stack>
        <Icon icon={ChevronRight} tone="faded" directional />
      </Row>
    </Touchable>
  );
}
