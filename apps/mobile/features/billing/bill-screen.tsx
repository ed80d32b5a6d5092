import type { Job, Submitted } from '@junk-market/client';
import { BEFORE_ARRIVAL, can } from '@junk-market/domain';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { DisputeNotice } from '@/market/deal/dispute-notice';
import { DoorCode } from '@/market/deal/door-code';
import { JobGate } from '@/market/deal/job-gate';
import { JobNotices } from '@/market/deal/job-notices';

import { PhotoField } from '@/market/fields/photo-field';
import { useOtherName } from '@/market/people/person-line';
import { useOnline } from '@/market/session/client';
import { CommandButton } from '@/market/widgets/command-button';
import { toast } from '@/ui/announcer';
import { Banner } from '@/ui/banner';
import { Screen } from '@/ui/screen';
import { LeaderRow, Slip } from '@/ui/slip';
import { AddLines } from './add-lines';
import { BackToJob } from './back-to-job';
import { LineSlip } from './line-slip';
import { QuoteNotice, QuoteReminder } from './quote-notice';
import { type BillForm, useBillForm } from './use-bill-form';

const LINES_AT_FIRST = 3;

/** A bill may be begun on the way, and sent after Arrived. */
function isWritable({ request }: Job): boolean {
  return BEFORE_ARRIVAL.includes(request.stage) || can(request, 'buyer', 'sendBill');
}

export function BillScreen(): ReactNode {
  const { t } = useTranslation('billing');
  return (
    <JobGate title={t('bill.title')} only="buyer">
      {(job) => <UntilSent job={job} />}
    </JobGate>
  );
}

/** The editor closes once the bill that it was opened for has been sent. */
function UntilSent({ job }: { job: Job }): ReactNode {
  const sent = job.bills.filter(({ status }) => status !== 'draft').length;
  const [sentBefore] = useState(sent);
  if (isWritable(job) && sent <= sentBefore) return <BillEditor job={job} />;
  return <BackToJob requestId={job.request.requestId} />;
}

function BillEditor({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('billing', { keyPrefix: 'bill' });
  const online = useOnline();
  const name = useOtherName(job);
  const form = useBillForm(job);
  const { requestId } = job.request;
  // React draws the other lines in the background, so that a long bill opens at once.
  const drawn = useDeferredValue(Infinity, LINES_AT_FIRST);
  return (
    <Screen
      title={t('title')}
      subtitle={name}
      back={`/job/${requestId}`}
      actions={<SendBar job={job} form={form} />}
    >
      <JobNotices job={job} />
      <DoorCode job={job} brief />
      <DisputeNotice job={job} />
      {job.bill?.status === 'confirmed' && <Banner message={t('needsAgreement', { name })} />}
      {form.unsaved && <Banner kind="warning" message={t('unsaved')} />}
      {!online && !form.unsaved && <Banner message={t('kept')} />}
      {form.rows.slice(0, drawn).map(({ id }, index) => (
        <LineSlip
          key={id}
          job={job}
          control={form.control}
          setValue={form.setValue}
          index={index}
          startsHere={id === form.firstToWeigh}
          onRemove={form.remove}
        />
      ))}
      <QuoteNotice job={job} form={form} />
      <AddLines form={form} />
      <Slip>
        <PhotoField
          label={t('scalePhoto')}
          scope={requestId}
          limit={1}
          photos={form.photos}
          onChange={form.changePhotos}
        />
      </Slip>
    </Screen>
  );
}

function SendBar({ job, form }: { job: Job; form: BillForm }): ReactNode {
  const { request } = job;
  const { t } = useTranslation(['billing', 'buying']);
  const format = useFormat();
  const { requestId, currency } = request;
  const finish = ({ isWaiting }: Submitted) => {
    form.finish();
    if (!isWaiting) toast(t('bill.sent'));
  };
  return (
    <>
      <LeaderRow strong label={t('bill.total')} value={format.money(form.total, currency)} />
      <QuoteReminder job={job} form={form} />
      {can(request, 'buyer', 'arrive') && (
        <CommandButton
          command="arrive"
          input={{ requestId, windowStartsAt: request.window.startsAt }}
          icon={MapPinCheck}
          label={t('buying:job.arrived')}
        />
      )}
      <CommandButton
        command="sendBill"
        input={form.prepare}
        onDone={finish}
        onRefused={form.showRefusal}
        variant="primary"
        icon={Send}
        label={t('bill.send')}
        disabledReason={can(request, 'buyer', 'sendBill') ? undefined : t('bill.notThereYet')}
      />
    </>
  );
}
