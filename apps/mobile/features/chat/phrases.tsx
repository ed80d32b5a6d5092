import type { Phrase, Role } from '@junk-market/domain';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '@/market/hooks/command';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useOnline } from '@/market/session/client';
import { Banner } from '@/ui/banner';
import { Chip } from '@/ui/chip';
import type { Glyph } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Disclosure } from '@/ui/rows';
import { useTheme } from '@/ui/theme';
import { useUnsent } from './composer';

const ICONS: Record<Phrase, Glyph> = {
  onMyWay: Truck,
  runningLate: ClockAlert,
  atTheDoor: DoorOpen,
  cannotFindYou: MapPinOff,
  comingDown: Footprints,
  pleaseWait: Hand,
  whenWillYouCome: Clock,
  yes: ThumbsUp,
  no: ThumbsDown,
  thanks: Heart,
};

const OFFERED: Record<Role, readonly Phrase[]> = {
  seller: ['whenWillYouCome', 'comingDown', 'pleaseWait', 'yes', 'no', 'thanks'],
  buyer: ['onMyWay', 'runningLate', 'atTheDoor', 'cannotFindYou', 'yes', 'no', 'thanks'],
};

export function Phrases({ requestId, role }: { requestId: string; role: Role }): ReactNode {
  const { t } = useTranslation('job');
  // In very large text the phrases would push the last message off the screen.
  const { cramped } = useTheme();
  const online = useOnline();
  const refusalText = useRefusalText();
  const { send, refusal } = useCommand('sendMessage');
  // While someone types, the keyboard leaves room only for the conversation.
  if (useUnsent(requestId).draft?.text) return null;
  const chips = (
    <Row role="group" aria-label={t('chat.phrases')}>
      {OFFERED[role].map((phrase) => (
        <Chip
          key={phrase}
          icon={ICONS[phrase]}
          label={t(`chat.phrase.${phrase}`)}
          disabled={!online}
          onPress={() => send({ requestId, phrase })}
        />
      ))}
    </Row>
  );
  return (
    <>
      {cramped ? <Disclosure label={t('chat.phrases')}>{chips}</Disclosure> : chips}
      <Banner kind="error" message={refusalText(refusal)} />
    </>
  );
}
