import { LIMITS, type Report, reportSchema } from '@junk-market/domain';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandDialog } from '@/market/widgets/command-button';
import { toast } from '@/ui/announcer';
import { Choice } from '@/ui/choice';
import { TextField } from '@/ui/text-field';

interface ReportDialogProps {
  subject: Report['subject'];
  onClose(): void;
}

export function ReportDialog({ subject, onClose }: ReportDialogProps): ReactNode {
  const { t } = useTranslation(['job', 'wording']);
  const [reason, setReason] = useState<Report['reason']>();
  const [note, setNote] = useState('');
  const [tried, setTried] = useState(false);
  const prepare = () => {
    setTried(true);
    return reason && { subject, reason, note };
  };
  return (
    <CommandDialog
      command="report"
      input={prepare}
      title={t(`safety.report.${subject.kind}`)}
      message={t('safety.private')}
      confirm={{ label: t('safety.send'), icon: Flag }}
      onDone={() => toast(t('safety.sent'))}
      onClose={onClose}
    >
      <Choice
        layout="rows"
        label={t('safety.why')}
        options={reportSchema.shape.reason.options.map((value) => ({
          value,
          label: t(`safety.reasons.${value}`),
        }))}
        value={reason}
        onChange={setReason}
        error={tried && !reason ? t('wording:refusal.reasonRequired') : undefined}
      />
      <TextField
        label={t('safety.note')}
        value={note}
        onChangeText={setNote}
        maxLength={LIMITS.textLength}
        multiline
      />
    </CommandDialog>
  );
}
