import { check, siteSchema } from '@junk-market/domain';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import BanknoteX from 'lucide-react-native/icons/banknote-x';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSite } from '@/market/hooks/documents';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { Fact } from '@/ui/fact';
import { Panes } from '@/ui/panes';
import { LinkRow } from '@/ui/rows';
import { Screen } from '@/ui/screen';
import { Slip } from '@/ui/slip';
import { TextField } from '@/ui/text-field';
import { ActionButton } from './action';
import { leaveConsole } from './console-tabs';
import { EditNotice, useEdit } from './edit';

const ACTIONS = { contact: 'saveContact', privacyNotice: 'saveNotice' } as const;
const anyText = z.string();

function TextSetting({ field }: { field: keyof typeof ACTIONS }): ReactNode {
  const { t } = useTranslation('operator', { keyPrefix: 'settings' });
  const refusalText = useRefusalText();
  const saved = useSite()[field];
  const edit = useEdit(field, anyText, { saved, form: saved });
  const checked = check(siteSchema.shape[field], edit.form);
  return (
    <Slip>
      <TextField
        label={t(`${field}.label`)}
        hint={t(`${field}.hint`)}
        multiline
        numberOfLines={field === 'contact' ? 3 : 10}
        value={edit.form}
        onChangeText={edit.change}
        error={checked.ok ? undefined : refusalText(checked)}
      />
      <ActionButton
        action={ACTIONS[field]}
        disabled={!edit.changed || edit.overtaken || !checked.ok}
        input={{ seen: edit.seen, value: edit.form }}
        onDone={edit.discard}
      />
      <EditNotice edit={edit} />
    </Slip>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('operator');
  const { cashAllowed, faq } = useSite();
  return (
    <Screen broad title={t('tabs.settings')} back={leaveConsole}>
      <Panes
        first={
          <>
            <TextSetting field="contact" />
            <Slip>
              <Fact icon={cashAllowed ? Banknote : BanknoteX}>
                {t(cashAllowed ? 'settings.cashOn' : 'settings.cashOff')}
              </Fact>
              <ActionButton action={cashAllowed ? 'banCash' : 'allowCash'} input={{}} />
            </Slip>
            <Slip>
              <LinkRow
                icon={CircleQuestionMark}
                label={t('faq.title')}
                hint={t('faq.count', { count: faq.length })}
                onPress={() => router.push('/operator/faq')}
              />
            </Slip>
          </>
        }
        second={<TextSetting field="privacyNotice" />}
      />
    </Screen>
  );
}
