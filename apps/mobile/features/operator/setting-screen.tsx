import type { ActionName } from '@junk-market/domain/operator/actions';
import { type ComponentProps, createContext, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Progress } from '@/ui/progress';
import { goBack, Screen } from '@/ui/screen';
import { Slip } from '@/ui/slip';
import { ActionButton, type Input } from './action';
import { EditNotice } from './edit';

export const SETTINGS = '/operator/settings';

interface Step {
  number: number;
  count: number;
  back: (() => void) | undefined;
  next(): void;
}

/** Present while a setting is shown as a step of the wizard. */
export const WizardStep = createContext<Step | undefined>(undefined);

interface SettingScreenProps<N extends ActionName> {
  title: string;
  action: N;
  /** Runs at the press, and stops the action by giving undefined. */
  input(): Input<N> | undefined;
  edit: ComponentProps<typeof EditNotice>['edit'];
  /** In place of the action's own words. */
  saveLabel?: string;
  /** The change is not ready to be saved yet. */
  waiting?: boolean;
  children: ReactNode;
}

/** One of the market's settings, by itself or as a step of the wizard. */
export function SettingScreen<N extends ActionName>(props: SettingScreenProps<N>): ReactNode {
  const { title, action, input, edit, saveLabel, waiting, children } = props;
  const { t } = useTranslation('operator', { keyPrefix: 'wizard' });
  const step = useContext(WizardStep);
  const onDone = () => {
    edit.discard();
    if (step) step.next();
    else goBack(SETTINGS);
  };
  const actions =
    step && !edit.changed ? (
      <Button variant="primary" label={t('next')} onPress={step.next} />
    ) : (
      <ActionButton
        action={action}
        variant="primary"
        label={step ? t('saveAndNext') : saveLabel}
        disabled={!edit.changed || edit.overtaken || waiting}
        input={input}
        onDone={onDone}
      />
    );
  const progress = step && t('step', { number: step.number, total: step.count });
  return (
    <Screen title={title} subtitle={progress} back={step ? step.back : SETTINGS} actions={actions}>
      {step && progress && <Progress label={progress} step={step.number} steps={step.count} />}
      <Slip>{children}</Slip>
      <EditNotice edit={edit} />
    </Screen>
  );
}
