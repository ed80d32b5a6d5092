import { type Approval, mayCollect } from '@junk-market/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSite } from '@/market/hooks/documents';
import { Fact } from '@/ui/fact';
import { Slip } from '@/ui/slip';
import { ActionButton } from './action';

const LOOKS = {
  waiting: { icon: Hourglass, tone: 'carbon' },
  approved: { icon: ShieldCheck, tone: 'green' },
  declined: { icon: ShieldX, tone: 'red' },
  withdrawn: { icon: ShieldX, tone: 'red' },
} as const;

export function ApprovalFact({ approval }: { approval: Approval | undefined }): ReactNode {
  const { t } = useTranslation('operator');
  if (!approval) return null;
  return (
    <Fact {...LOOKS[approval]} variant="caption" bold>
      {t(`approval.${approval}`)}
    </Fact>
  );
}

interface ApprovalActionsProps {
  person: { card: { id: string; name: string }; approval?: Approval };
}

export function ApprovalActions({ person }: ApprovalActionsProps): ReactNode {
  const target = { input: { userId: person.card.id }, about: person.card.name };
  if (mayCollect(person)) {
    return <ActionButton action="withdrawApproval" icon={ShieldX} variant="danger" {...target} />;
  }
  return (
    <>
      <ActionButton action="approveCollector" icon={ShieldCheck} {...target} />
      {person.approval === 'waiting' && (
        <ActionButton action="declineCollector" icon={ShieldX} variant="danger" {...target} />
      )}
    </>
  );
}

export function ApprovalSwitch(): ReactNode {
  const { t } = useTranslation('operator');
  const { approvalRequired } = useSite();
  return (
    <Slip>
      <Fact icon={approvalRequired ? ShieldCheck : ShieldOff}>
        {t(approvalRequired ? 'approval.on' : 'approval.off')}
      </Fact>
      <ActionButton action={approvalRequired ? 'waiveApproval' : 'requireApproval'} input={{}} />
    </Slip>
  );
}
