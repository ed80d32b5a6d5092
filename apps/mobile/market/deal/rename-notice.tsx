import type { Job } from '@junk-market/client';
import { otherRole } from '@junk-market/domain';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOtherName } from '@/market/people/person-line';
import { Fact } from '@/ui/fact';

/** Stays for the rest of the job, so that a new name cannot pass for another person. */
export function RenameNotice({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('contact');
  const name = useOtherName(job);
  const former = job.contact?.formerNames?.[otherRole(job.role)];
  if (!former) return null;
  return (
    <Fact icon={UserPen} variant="caption" tone="red" bold>
      {t('renamed', { former, name })}
    </Fact>
  );
}
