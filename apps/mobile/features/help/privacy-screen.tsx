import type { ServerConfig } from '@junk-market/domain/api/config';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/language';
import { OperatorContact } from '@/market/people/operator-contact';
import { usePublicConfig } from '@/market/session/public-config';
import { Section } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Slip } from '@/ui/slip';
import { ErrorState, LoadingState } from '@/ui/states';
import { Text } from '@/ui/text';

const PARTS = ['kept', 'seen', 'location', 'services', 'rights'] as const;

/** Open to anyone, signed in or not, as the app stores require. */
export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('signIn');
  const { config, state, ask } = usePublicConfig();
  const waiting = state === 'asking' ? <LoadingState /> : <ErrorState onRetry={ask} />;
  return (
    <Screen title={t('privacy')} back>
      {config ? <Notice {...config.operator} /> : waiting}
    </Screen>
  );
}

function Notice({ contact, ...notices }: ServerConfig['operator']): ReactNode {
  const { code } = useLanguage();
  const privacyNotice = notices.privacyNotices?.[code] || notices.privacyNotice;
  const { t } = useTranslation('help', { keyPrefix: 'privacy' });
  return (
    <>
      <Slip gap="xl">
        {privacyNotice ? (
          <Text selectable>{privacyNotice}</Text>
        ) : (
          PARTS.map((part) => (
            <Section key={part} title={t(`${part}.title`)}>
              <Text selectable>{t(`${part}.text`)}</Text>
            </Section>
          ))
        )}
      </Slip>
      <OperatorContact contact={contact} />
    </>
  );
}
