import { check, LIMITS, type Refusal } from '@junk-market/domain';
import {
  type ActionInput,
  type ActionName,
  operatorActions,
} from '@junk-market/domain/operator/actions';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useClient, useOnline } from '@/market/session/client';
import { randomId } from '@/platform/random';
import { toast } from '@/ui/announcer';
import { Button, type ButtonProps } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { TextField } from '@/ui/text-field';
import { CONSOLE_KEY } from './view';

type Input<N extends ActionName> = Omit<ActionInput<N>, 'commandId' | 'reason'>;

interface Acting<N extends ActionName> extends Pick<ButtonProps, 'icon' | 'variant'> {
  action: N;
  /** Whom or what it is done to, to be read once more before confirming. */
  about?: string;
  onDone?(): void;
}

type ActionDialogProps<N extends ActionName> = Acting<N> & { input: Input<N>; onClose(): void };

/** Says what follows, asks why, and acts. Every try from one dialog is the same command. */
function ActionDialog<N extends ActionName>(props: ActionDialogProps<N>): ReactNode {
  const { input, about, icon, variant, onDone, onClose } = props;
  const action: ActionName = props.action;
  const { t } = useTranslation('operator');
  const client = useClient();
  const queries = useQueryClient();
  const refusalText = useRefusalText();
  const [commandId] = useState(randomId);
  const [reason, setReason] = useState('');
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Refusal>();

  const act = async () => {
    const schemas = operatorActions[action];
    const body = check<object>(schemas.input, { ...input, commandId, reason });
    if (!body.ok) return setRefusal(body);
    setBusy(true);
    const result = await client.post(`/api/operator/${action}`, body.value, schemas);
    setRefusal(result.ok ? undefined : result);
    await Promise.all([client.start(), queries.invalidateQueries({ queryKey: [CONSOLE_KEY] })]);
    setBusy(false);
    if (!result.ok) return;
    toast(t(`did.${action}`));
    onClose();
    onDone?.();
  };

  const label = t(`action.${action}.label`);
  const ofReason = refusal?.field === 'reason';
  return (
    <Dialog
      visible
      title={about ? t('actionOn', { action: label, about }) : label}
      message={t(`action.${action}.effect`)}
      confirm={{ label, icon, busy, onPress: act, ...(variant === 'danger' && { variant }) }}
      error={ofReason ? undefined : refusalText(refusal)}
      onClose={onClose}
    >
      <TextField
        label={t('reason.label')}
        hint={t('reason.hint')}
        multiline
        maxLength={LIMITS.textLength}
        value={reason}
        onChangeText={setReason}
        error={ofReason ? refusalText(refusal) : undefined}
      />
    </Dialog>
  );
}

interface ActionButtonProps<N extends ActionName> extends Acting<N> {
  /** A function runs at the press, and stops the action by giving undefined. */
  input: Input<N> | (() => Input<N> | undefined);
  disabled?: boolean;
}

export function ActionButton<N extends ActionName>(props: ActionButtonProps<N>): ReactNode {
  const { input, disabled, action, ...acting } = props;
  const { t } = useTranslation(['operator', 'common']);
  // Held as it was at the press, so that a colleague's change cannot turn it into its opposite.
  const [asked, setAsked] = useState<{ action: N; input: Input<N> }>();
  const name: ActionName = action;
  const open = () => {
    const prepared = typeof input === 'function' ? input() : input;
    setAsked(prepared && { action, input: prepared });
  };
  return (
    <>
      <Button
        label={t(`action.${name}.label`)}
        icon={acting.icon}
        variant={acting.variant}
        disabled={disabled}
        disabledReason={useOnline() ? undefined : t('common:offline')}
        onPress={open}
      />
      {asked && <ActionDialog {...acting} {...asked} onClose={() => setAsked(undefined)} />}
    </>
  );
}
