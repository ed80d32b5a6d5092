import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/banner';
import { Choice } from '@/ui/choice';
import type { BillFindings } from './bill-findings';

/** The seller's answer about quoted items that the bill leaves out. */
export interface MissingItemsAnswer {
  gone: boolean;
  onChange(gone: boolean): void;
}

interface BillVerdictProps {
  findings: BillFindings;
  answer: MissingItemsAnswer;
}

/** Stands above the bill, since Confirm is in reach before a long bill has been scrolled through. */
export function BillVerdict({ findings, answer }: BillVerdictProps): ReactNode {
  const { t } = useTranslation('selling', { keyPrefix: 'review' });
  const { warnings, missing, unchecked, flags } = findings;
  const count = flags.filter((ofLine) => ofLine.length > 0).length;
  if (warnings.length + unchecked.length + count === 0 && !missing) {
    return <Banner kind="success" message={t('allWell')} />;
  }
  return (
    <>
      {warnings.map((warning) => (
        <Banner key={warning.title} kind="warning" {...warning} />
      ))}
      {warnings.length === 0 && count > 0 && (
        <Banner kind="warning" message={t('flagged', { count })} />
      )}
      {missing && (
        <Banner kind="warning" {...missing}>
          <Choice
            label={t('stillHave.question')}
            options={[
              { value: false, label: t('stillHave.yes') },
              { value: true, label: t('stillHave.no') },
            ]}
            value={answer.gone}
            onChange={answer.onChange}
          />
        </Banner>
      )}
      <Banner title={t('unchecked.title')} message={unchecked.join('\n\n')} />
    </>
  );
}
