import { otherRole } from '@junk-market/domain';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, memo, type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSite } from '@/market/hooks/documents';
import { OperatorContact } from '@/market/people/operator-contact';
import { useConfig, useUser } from '@/market/session/client';
import { ReadAloud } from '@/market/widgets/read-aloud';
import { Button } from '@/ui/button';
import { Section, Stack } from '@/ui/layout';
import { Paged } from '@/ui/paging';
import { Disclosure } from '@/ui/rows';
import { Screen } from '@/ui/screen';
import { Rule, Slip } from '@/ui/slip';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { type Answer, type Topic, useAnswers } from './answers';
import { search } from './search';

export function HelpScreen(): ReactNode {
  const { t } = useTranslation(['help', 'signIn']);
  const { contact } = useSite();
  const { operator } = useConfig();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  return (
    <Screen title={t('title')} back="/profile">
      <TextField
        label={t('search')}
        icon={Search}
        keypad="search"
        value={typed}
        onChangeText={setTyped}
      />
      {query ? <Found query={query} /> : <ByTopic />}
      <OperatorContact contact={contact || operator.contact} />
      <Button variant="quiet" label={t('signIn:privacy')} onPress={() => router.push('/privacy')} />
    </Screen>
  );
}

const ByTopic = memo(function ByTopic(): ReactNode {
  const { t } = useTranslation('help');
  const { activeRole } = useUser();
  const answers = useAnswers();
  const topics: Topic[] = ['operator', activeRole, 'everyone', otherRole(activeRole)];
  return topics.map((topic) => {
    const ofTopic = answers.filter((answer) => answer.topic === topic);
    return (
      ofTopic.length > 0 && (
        <Section key={topic} title={t(`topic.${topic}`)}>
          <Answers answers={ofTopic} />
        </Section>
      )
    );
  });
});

function Found({ query }: { query: string }): ReactNode {
  const { t } = useTranslation('help');
  const found = search(useAnswers(), query);
  return (
    <>
      <Stack role="status">
        {found.length > 0 ? (
          <Text tone="faded">{t('found', { count: found.length })}</Text>
        ) : (
          <EmptyState icon={SearchX} title={t('nothing.title')} message={t('nothing.message')} />
        )}
      </Stack>
      {found.length > 0 && <Answers key={found[0]?.id} answers={found} openFirst />}
    </>
  );
}

function Answers({ answers, openFirst }: { answers: Answer[]; openFirst?: boolean }): ReactNode {
  return (
    <Slip gap="sm">
      <Paged pageSize={30}>
        {answers.map(({ id, icon, question, answer }, index) => (
          <Fragment key={id}>
            {index > 0 && <Rule />}
            <Disclosure icon={icon} label={question} initiallyOpen={openFirst && index === 0}>
              <Text selectable>{answer}</Text>
              <ReadAloud text={answer} />
            </Disclosure>
          </Fragment>
        ))}
      </Paged>
    </Slip>
  );
}
