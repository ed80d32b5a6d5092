import { FORGOTTEN, type PersonCard, type Report } from '@junk-market/domain';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/market/session/client';
import { CommandButton, CommandDialog } from '@/market/widgets/command-button';
import { toast } from '@/ui/announcer';
import { Button, IconButton } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Stack } from '@/ui/layout';
import { ReportDialog } from './report-dialog';

interface SafetyProps {
  subject: Report['subject'];
  /** Whoever is behind the subject, who can then be blocked. */
  person?: PersonCard | undefined;
}

type Step = 'menu' | 'report' | 'block';

function SafetyButtons(props: SafetyProps & { onChoose(step: Step): void }): ReactNode {
  const { subject, person, onChoose } = props;
  const { t } = useTranslation('job');
  const isBlocked = useUser().blocked.some(({ id }) => id === person?.id);
  const blockable = person && person.id !== FORGOTTEN.id;
  return (
    <Stack gap="sm">
      <Button
        icon={Flag}
        label={t(`safety.report.${subject.kind}`)}
        onPress={() => onChoose('report')}
      />
      {blockable && isBlocked && (
        <CommandButton
          command="unblock"
          input={{ userId: person.id }}
          label={t('safety.unblock', { name: person.name })}
        />
      )}
      {blockable && !isBlocked && (
        <Button
          variant="danger"
          icon={Ban}
          label={t('safety.block', { name: person.name })}
          onPress={() => onChoose('block')}
        />
      )}
    </Stack>
  );
}

function BlockDialog({ person, onClose }: { person: PersonCard; onClose(): void }): ReactNode {
  const { t } = useTranslation('job');
  const { id, name } = person;
  const collects = useUser().roles.includes('buyer');
  return (
    <CommandDialog
      command="block"
      input={{ userId: id }}
      title={t('safety.blockTitle', { name })}
      message={
        collects
          ? `${t('safety.blockMessage')} ${t('safety.blockCounts')}`
          : t('safety.blockMessage')
      }
      confirm={{ label: t('safety.blockConfirm'), icon: Ban, variant: 'danger' }}
      onDone={() => toast(t('safety.blocked', { name }))}
      onClose={onClose}
    />
  );
}

/** Report and Block, behind a flag for a screen's header. */
export function SafetyMenu(about: SafetyProps): ReactNode {
  const { t } = useTranslation('job');
  const [step, setStep] = useState<Step>();
  const close = () => setStep(undefined);
  const title = t('safety.menu');
  return (
    <>
      <IconButton variant="quiet" icon={Flag} label={title} onPress={() => setStep('menu')} />
      <Dialog visible={step === 'menu'} title={title} onClose={close}>
        <SafetyButtons {...about} onChoose={setStep} />
      </Dialog>
      {step === 'report' && <ReportDialog subject={about.subject} onClose={close} />}
      {step === 'block' && about.person && <BlockDialog person={about.person} onClose={close} />}
    </>
  );
}
