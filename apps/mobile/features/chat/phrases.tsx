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
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Chip } from '@/ui/chip';
import type { Glyph } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Disclosure } from '@/ui/rows';
import { useTheme } from '@/ui/theme';
import { type Say, useTyped } from './composer';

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

/** Screen height over text scale, below which the phrases would hide the newest message. */
const SHORT_SCREEN = 640;

interface PhrasesProps {
  requestId: string;
  role: Role;
  /** There is no message for the phrases to hide. */
  isEmpty: boolean;
  say: Say;
}

export function Phrases({ requestId, role, isEmpty, say }: PhrasesProps): ReactNode {
  const { t } = useTranslation('job');
  const { cramped, textScale } = useTheme();
  const isShort = useWindowDimensions().height / textScale < SHORT_SCREEN;
  // Counting them makes the list fold again after each.
  const [timesSaid, setTimesSaid] = useState(0);
  const choose = (phrase: Phrase) => {
    say({ phrase });
    setTimesSaid(timesSaid + 1);
  };
  // While someone types, the keyboard leaves room only for the conversation.
  if (useTyped(requestId).draft?.text) return null;
  const chips = (
    <Row role="group" aria-label={t('chat.phrases')}>
      {OFFERED[role].map((phrase) => (
        <Chip
          key={phrase}
          icon={ICONS[phrase]}
          label={t(`chat.phrase.${phrase}`)}
          onPress={() => choose(phrase)}
        />
      ))}
    </Row>
  );
  if (!cramped && (!isShort || isEmpty)) return chips;
  return (
    <Disclosure key={timesSaid} label={t('chat.phrases')}>
      {chips}
    </Disclosure>
  );
}
