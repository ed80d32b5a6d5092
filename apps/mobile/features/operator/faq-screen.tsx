import { faultsOf, siteSchema } from '@junk-market/domain';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LANGUAGES } from '@/i18n/languages';
import { useSite } from '@/market/hooks/documents';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Gradually } from '@/ui/gradually';
import { goBack, Screen } from '@/ui/screen';
import { Slip } from '@/ui/slip';
import { useStable } from '@/ui/stable';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { ActionButton } from './action';
import { EditNotice, useEdit } from './edit';

const SETTINGS = '/operator/settings';
const EVERY_LANGUAGE = '';

const formSchema = z.array(
  z.object({ question: z.string(), answer: z.string(), language: z.string().optional() }),
);
type Entry = z.infer<typeof formSchema>[number];

interface EntrySlipProps {
  at: number;
  entry: Entry;
  questionError: string | undefined;
  answerError: string | undefined;
  /** With no entry, it is removed. */
  onReplace(at: number, ...entry: Entry[]): void;
}

const EntrySlip = memo(function EntrySlip(props: EntrySlipProps): ReactNode {
  const { at, entry, onReplace } = props;
  const { t } = useTranslation('operator', { keyPrefix: 'faq' });
  const typed = (field: 'question' | 'answer') => ({
    label: t(field),
    value: entry[field],
    onChangeText: (text: string) => onReplace(at, { ...entry, [field]: text }),
    error: props[`${field}Error`],
  });
  const languages = LANGUAGES.map(({ code, name }) => ({ value: code, label: name }));
  return (
    <Slip accessibilityLabel={t('numbered', { number: at + 1 })}>
      <TextField {...typed('question')} />
      <TextField {...typed('answer')} multiline />
      <Choice
        label={t('language')}
        options={[{ value: EVERY_LANGUAGE, label: t('everyLanguage') }, ...languages]}
        value={entry.language ?? EVERY_LANGUAGE}
        onChange={(language) => onReplace(at, { ...entry, language: language || undefined })}
      />
      <Button variant="quiet" icon={Trash} label={t('remove')} onPress={() => onReplace(at)} />
    </Slip>
  );
});

export function FaqScreen(): ReactNode {
  const { t } = useTranslation('operator', { keyPrefix: 'faq' });
  const refusalText = useRefusalText();
  const { faq } = useSite();
  const edit = useEdit('faq', formSchema, { saved: faq, form: faq });
  const { form, change } = edit;
  const [tried, setTried] = useState(false);
  const faults = faultsOf(siteSchema.shape.faq, form);
  const errorAt = (path: string) =>
    tried ? refusalText(faults.find(({ field }) => field === path)) : undefined;
  const replace = useStable((at: number, ...next: Entry[]) =>
    change([...form.slice(0, at), ...next, ...form.slice(at + 1)]),
  );
  const prepare = () => {
    setTried(true);
    return faults.length > 0 ? undefined : { seen: edit.seen, value: form };
  };
  const finish = () => {
    edit.discard();
    goBack(SETTINGS);
  };
  return (
    <Screen
      title={t('title')}
      back={SETTINGS}
      actions={
        <>
          {tried && faults.length > 0 && (
            <Banner kind="error" message={errorAt('input') ?? t('unfinished')} />
          )}
          <ActionButton
            action="saveFaq"
            variant="primary"
            disabled={!edit.changed || edit.overtaken}
            input={prepare}
            onDone={finish}
          />
        </>
      }
    >
      <Text tone="faded">{t('about')}</Text>
      <Gradually screenful={2}>
        {form.map((entry, at) => (
          <EntrySlip
            // biome-ignore lint/suspicious/noArrayIndexKey: an entry is known by its position
            key={at}
            at={at}
            entry={entry}
            questionError={errorAt(`${at}.question`)}
            answerError={errorAt(`${at}.answer`)}
            onReplace={replace}
          />
        ))}
      </Gradually>
      <Button
        icon={Plus}
        label={t('add')}
        onPress={() => change([...form, { question: '', answer: '' }])}
      />
      <EditNotice edit={edit} />
    </Screen>
  );
}
