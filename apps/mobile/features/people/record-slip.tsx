import type { PersonCard } from '@junk-market/domain';
import Handshake from 'lucide-react-native/icons/handshake';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { RatingSummary, VerifiedMark } from '@/market/people/person-line';
import { Avatar } from '@/ui/avatar';
import { Stack } from '@/ui/layout';
import { LeaderRow, Rule, Slip } from '@/ui/slip';
import { Text } from '@/ui/text';

export function RecordSlip({ card }: { card: PersonCard }): ReactNode {
  const { t } = useTranslation('history');
  const format = useFormat();
  const { name, avatarUrl, verified, tally } = card;
  const shares = [
    { key: 'turnedUp', icon: MapPinCheck, part: tally.pickupsMade, whole: tally.pickupsDue },
    { key: 'keptQuote', icon: Scale, part: tally.billsAsQuoted, whole: tally.billsPaid },
  ] as const;
  return (
    <Slip>
      <Stack align="center" gap="sm">
        <Avatar name={name} url={avatarUrl} large />
        <Text variant="heading" align="center">
          {name}
        </Text>
        <RatingSummary tally={tally} />
        {verified && (
          <Stack align="center" gap="none">
            <VerifiedMark />
            <Text variant="caption" tone="faded" align="center">
              {t('record.verified')}
            </Text>
          </Stack>
        )}
      </Stack>
      <Rule />
      <LeaderRow
        icon={Handshake}
        label={t('record.jobsDone')}
        value={format.number(tally.jobsDone)}
      />
      {shares
        .filter(({ whole }) => whole > 0)
        .map(({ key, icon, part, whole }) => (
          <LeaderRow
            key={key}
            icon={icon}
            label={t(`record.${key}`)}
            value={t('record.share', { part, whole })}
          />
        ))}
    </Slip>
  );
}
