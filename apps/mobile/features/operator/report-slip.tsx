import { chatScope } from '@junk-market/domain';
import type { ReportRow } from '@junk-market/domain/operator/records';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { PhotoStrip } from '@/market/deal/photo-strip';
import { useNow } from '@/market/session/client';
import { Row, Stack } from '@/ui/layout';
import { Rule, Slip } from '@/ui/slip';
import { Stamp } from '@/ui/stamp';
import { Text } from '@/ui/text';
import { ActionButton } from './action';
import { DealLink, PersonLink } from './links';

function Quotation({ label, text }: { label: string; text: string | undefined }): ReactNode {
  if (!text) return null;
  return (
    <Stack gap="none">
      <Text variant="caption" tone="faded">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Stack>
  );
}

export function ReportSlip({ report }: { report: ReportRow }): ReactNode {
  const { t } = useTranslation(['operator', 'job']);
  const format = useFormat();
  const now = useNow();
  const { id, subject, rating, withheld, resolved } = report;
  const reason = t(`job:safety.reasons.${report.reason}`);
  return (
    <Slip gap="sm" accessibilityLabel={reason}>
      <Row justify="between">
        {resolved ? (
          <Stamp icon={Check} tone="faded" label={t('report.resolved')} />
        ) : (
          <Stamp icon={Flag} tone="red" label={t(`report.kind.${subject.kind}`)} />
        )}
        <Text variant="caption" tone="faded">
          {format.ago(report.createdAt, now)}
        </Text>
      </Row>
      <Text bold>{reason}</Text>
      <Quotation label={t('report.message')} text={report.message} />
      {subject.kind === 'message' && report.photoId && (
        <PhotoStrip asOperator scope={chatScope(subject.requestId)} photoIds={[report.photoId]} />
      )}
      {subject.kind === 'comment' && (
        <Quotation label={t('report.comment')} text={subject.comment} />
      )}
      {withheld && <Text tone="faded">{t('job:rating.withheld')}</Text>}
      <Quotation label={t('report.note')} text={report.note} />
      <Rule />
      <Stack gap="none">
        <PersonLink person={report.reported} hint={t('report.reported')} />
        <PersonLink person={report.reporter} hint={t('report.reporter')} />
        {'requestId' in subject && <DealLink requestId={subject.requestId} />}
        {rating && <DealLink requestId={rating.requestId} />}
      </Stack>
      {rating && !withheld && (
        <ActionButton action="removeComment" icon={EyeOff} variant="danger" input={rating} />
      )}
      {!resolved && <ActionButton action="resolveReport" icon={Check} input={{ reportId: id }} />}
    </Slip>
  );
}
