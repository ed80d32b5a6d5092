import type { Job } from '@junk-market/client';
import { can, type Doc, SOLD, standingPayment } from '@junk-market/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { BillSlip } from '@/market/deal/bill-slip';
import { JobGate } from '@/market/deal/job-gate';
import { JobNotices } from '@/market/deal/job-notices';
import { PhotoStrip } from '@/market/deal/photo-strip';
import { useReasonText } from '@/market/deal/reasons';
import { useOtherName } from '@/market/people/person-line';
import { CommandButton } from '@/market/widgets/command-button';
import { ReadAloud } from '@/market/widgets/read-aloud';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Fact } from '@/ui/fact';
import { Section } from '@/ui/layout';
import { Panes } from '@/ui/panes';
import { Screen, type ScreenHandle } from '@/ui/screen';
import { LeaderRow } from '@/ui/slip';
import { EmptyState } from '@/ui/states';
import { BillChanges } from './bill-changes';
import { useBillFindings } from './bill-findings';
import { useBillUnderReview } from './bill-under-review';
import { BillVerdict, type MissingItemsAnswer } from './bill-verdict';
import { DenyArrival } from './deny-arrival';
import { DisputeDialog } from './dispute-dialog';
import { useMoneyDue } from './money-due';

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation('selling');
  return (
    <JobGate title={t('review.title')} only="seller">
      {(job) => <Review job={job} />}
    </JobGate>
  );
}

function Review({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('selling');
  const name = useOtherName(job);
  const { bill, earlier, isUnseen, markSeen } = useBillUnderReview(job);
  const due = useMoneyDue({ ...job, bill });
  const reason = useReasonText().ofDispute(bill);
  const screen = useRef<ScreenHandle>(null);
  const [disputing, setDisputing] = useState(false);
  const { request, acceptedQuote } = job;
  // Held by bill number, since a corrected bill may leave out something else.
  const [goneFromBill, setGoneFromBill] = useState<number>();
  const answer: MissingItemsAnswer = {
    gone: !!bill && goneFromBill === bill.number,
    onChange: (gone) => setGoneFromBill(gone ? bill?.number : undefined),
  };
  const detail = `/request/${request.requestId}` as const;
  const toDetail = () => router.dismissTo(detail);
  const answers = bill && can(request, 'seller', 'confirmBill') && (
    <>
      <CommandButton
        command="confirmBill"
        input={{
          requestId: request.requestId,
          billNumber: bill.number,
          missingItemsGone: answer.gone,
        }}
        variant="primary"
        icon={Check}
        label={t(bill.total === 0 ? 'review.confirmDonation' : 'review.confirm')}
        onDone={toDetail}
      />
      {can(request, 'seller', 'disputeBill') ? (
        <Button
          variant="danger"
          icon={Hand}
          label={t('dispute.action')}
          onPress={() => setDisputing(true)}
        />
      ) : (
        <CommandButton
          command="dropCorrection"
          input={{ requestId: request.requestId, billNumber: bill.number }}
          icon={X}
          label={t('review.keepConfirmed')}
          onDone={toDetail}
        />
      )}
    </>
  );
  const showChange = () => {
    markSeen();
    setDisputing(false);
    screen.current?.scrollToTop();
  };
  const changed = isUnseen && (
    <>
      <Banner kind="error" message={t('review.justChanged', { name })} />
      <Button icon={Eye} label={t('review.seeChange')} onPress={showChange} />
    </>
  );
  // The header stays in view, so that Confirm is never pressed with the total scrolled away.
  const subtitle =
    answers && due
      ? t('review.youReceiveFrom', { name, total: due.value })
      : bill && t('review.from', { name });
  return (
    <Screen
      ref={screen}
      title={t('review.title')}
      subtitle={subtitle}
      back={detail}
      broad
      actions={
        (answers && (changed || answers)) || <Button label={t('request.see')} onPress={toDetail} />
      }
    >
      <JobNotices job={job} />
      {bill?.status === 'disputed' && !!reason && (
        <Banner title={t('review.disputed')} message={t('review.changes.youSaid', { reason })} />
      )}
      {bill && acceptedQuote ? (
        <CheckedBill
          job={job}
          bill={bill}
          earlier={earlier}
          quote={acceptedQuote}
          answer={answer}
        />
      ) : (
        <EmptyState icon={ReceiptText} title={t('review.none')} message={t('review.noneHint')} />
      )}
      {bill && (
        <DisputeDialog
          visible={disputing && !isUnseen}
          bill={bill}
          missingItemsGone={answer.gone}
          buyerName={name}
          onDone={toDetail}
          onClose={() => setDisputing(false)}
        />
      )}
      <DenyArrival job={job} />
    </Screen>
  );
}

interface CheckedBillProps {
  job: Job;
  bill: Doc<'bill'>;
  /** The version that this one corrects. */
  earlier: Doc<'bill'> | undefined;
  quote: Doc<'quote'>;
  answer: MissingItemsAnswer;
}

function CheckedBill({ job, bill, earlier, quote, answer }: CheckedBillProps): ReactNode {
  const { t } = useTranslation('selling');
  const format = useFormat();
  const findings = useBillFindings(job, bill, quote);
  return (
    <Panes
      first={
        <>
          {bill.status === 'sent' && earlier && <BillChanges earlier={earlier} bill={bill} />}
          {bill.status === 'sent' && <BillVerdict findings={findings} answer={answer} />}
          <ReadAloud text={findings.spoken} />
        </>
      }
      second={
        <>
          <BillSlip
            bill={bill}
            payment={standingPayment(job)}
            currency={bill.currency}
            role={job.role}
            totalLabel={SOLD.includes(job.request.stage) ? t('payment.done') : undefined}
            note={(_, index) =>
              findings.flags[index]?.map((flag) => (
                <Fact key={flag} icon={TriangleAlert} tone="red" bold>
                  {flag}
                </Fact>
              ))
            }
          >
            <LeaderRow
              label={t('review.quoted')}
              value={format.money(quote.price, quote.currency)}
            />
          </BillSlip>
          {bill.scalePhotoId && (
            <Section title={t('review.scale')}>
              <PhotoStrip scope={bill.requestId} photoIds={[bill.scalePhotoId]} />
            </Section>
          )}
        </>
      }
    />
  );
}
