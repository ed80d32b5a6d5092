import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openLink } from '@/platform/links';
import { Button } from '@/ui/button';
import { Slip } from '@/ui/slip';
import { Text } from '@/ui/text';

function linkIn(contact: string): string | undefined {
  const email = /[\w.+-]+@[\w-]+(\.[\w-]+)+/.exec(contact)?.[0];
  return email ? `mailto:${email}` : /https?:\/\/\S*[\w/]/.exec(contact)?.[0];
}

/** How to reach whoever runs this market, in their own words. */
export function OperatorContact({ contact }: { contact: string }): ReactNode {
  const { t } = useTranslation('help', { keyPrefix: 'contact' });
  const link = linkIn(contact);
  return (
    <Slip>
      <Text variant="heading">{t('title')}</Text>
      <Text selectable>{contact || t('none')}</Text>
      {link && <Button icon={Mail} label={t('write')} onPress={() => openLink(link)} />}
    </Slip>
  );
}
