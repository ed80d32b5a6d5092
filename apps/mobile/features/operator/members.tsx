import { LIMITS, type Refusal, type Role, signUpOf } from '@junk-market/domain';
import type { MemberCard } from '@junk-market/domain/api/sign-in';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Truck from 'lucide-react-native/icons/truck';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/language';
import { useSite } from '@/market/hooks/documents';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useSignInChange } from '@/market/sign-in/calls';
import { CodeCard } from '@/market/sign-in/code-card';
import { randomId } from '@/platform/random';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Dialog } from '@/ui/dialog';
import { Fact } from '@/ui/fact';
import { Slip } from '@/ui/slip';
import { TextField } from '@/ui/text-field';
import { ActionButton } from './action';

interface Closing {
  onClose(): void;
}

interface CardDialogProps extends Closing {
  title: string;
  message: string;
  call: { data: MemberCard | undefined; error: Refusal | null; isPending: boolean };
  onConfirm(): void;
  children: ReactNode;
}

/** A form that turns into the card that it asks for. */
function CardDialog({
  title,
  message,
  call,
  onConfirm,
  onClose,
  children,
}: CardDialogProps): ReactNode {
  const { t } = useTranslation(['operator', 'account']);
  const refusalText = useRefusalText();
  const { data: card, error, isPending: busy } = call;
  return (
    <Dialog
      visible
      title={card ? t('account:card.title', { name: card.name }) : title}
      message={card ? t('members.shownOnce') : message}
      confirm={
        card ? undefined : { label: t('members.make'), icon: IdCard, busy, onPress: onConfirm }
      }
      error={error && !error.field ? refusalText(error) : undefined}
      onClose={onClose}
    >
      {card ? <CodeCard issued={card} name={card.name} /> : children}
    </Dialog>
  );
}

function AddMemberDialog({ onClose }: Closing): ReactNode {
  const { t } = useTranslation(['operator', 'signIn']);
  const { code: locale } = useLanguage();
  const refusalText = useRefusalText();
  const [commandId] = useState(randomId);
  const [displayName, setDisplayName] = useState('');
  const [role, setRole] = useState<Role>('seller');
  const call = useSignInChange('addMember');
  const roles = [
    { value: 'seller' as const, icon: House, label: t('signIn:tryOut.seller') },
    { value: 'buyer' as const, icon: Truck, label: t('signIn:tryOut.buyer') },
  ];
  return (
    <CardDialog
      title={t('members.add')}
      message={t('members.addEffect')}
      call={call}
      onConfirm={() => call.mutate({ commandId, displayName, locale, role })}
      onClose={onClose}
    >
      <TextField
        label={t('members.name')}
        value={displayName}
        onChangeText={setDisplayName}
        maxLength={LIMITS.nameLength}
        error={call.error?.field ? refusalText(call.error) : undefined}
      />
      <Choice
        label={t('members.role')}
        layout="rows"
        options={roles}
        value={role}
        onChange={setRole}
      />
    </CardDialog>
  );
}

function NewCardDialog({ userId, onClose }: Closing & { userId: string }): ReactNode {
  const { t } = useTranslation('operator');
  const refusalText = useRefusalText();
  const [reason, setReason] = useState('');
  const call = useSignInChange('issueCard');
  return (
    <CardDialog
      title={t('members.newCard')}
      message={t('members.newCardEffect')}
      call={call}
      onConfirm={() => call.mutate({ userId, reason })}
      onClose={onClose}
    >
      <TextField
        label={t('reason.label')}
        hint={t('reason.hint')}
        multiline
        maxLength={LIMITS.textLength}
        value={reason}
        onChangeText={setReason}
        error={call.error?.field ? refusalText(call.error) : undefined}
      />
    </CardDialog>
  );
}

export function AddMemberButton(): ReactNode {
  const { t } = useTranslation('operator');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon={UserRoundPlus} label={t('members.add')} onPress={() => setOpen(true)} />
      {open && <AddMemberDialog onClose={() => setOpen(false)} />}
    </>
  );
}

export function NewCardButton({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation('operator');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon={IdCard} label={t('members.newCard')} onPress={() => setOpen(true)} />
      {open && <NewCardDialog userId={userId} onClose={() => setOpen(false)} />}
    </>
  );
}

const SIGN_UP_LOOKS = {
  anyone: { icon: UserRoundPlus, words: 'members.open' },
  providers: { icon: IdCard, words: 'members.byProvider' },
  invited: { icon: IdCard, words: 'members.closed' },
} as const;

export function SignUpSetting(): ReactNode {
  const { t } = useTranslation('operator');
  const signUp = signUpOf(useSite());
  const { icon, words } = SIGN_UP_LOOKS[signUp];
  return (
    <Slip>
      <Fact icon={icon}>{t(words)}</Fact>
      {signUp !== 'anyone' && <ActionButton action="openSignUp" input={{}} />}
      {signUp !== 'invited' && <ActionButton action="closeSignUp" input={{}} />}
    </Slip>
  );
}
