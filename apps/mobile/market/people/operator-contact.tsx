import { contactLinks } from '@junk-market/domain/contact-link';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openLink } from '@/platform/links';
import { Button } from '@/ui/button';
import { Slip } from '@/ui/slip';
import { Text } from '@/ui/text';

const ICONS = { call: Phone, write: Mail };

/** How to reach whoever runs this market, in their own words. */
export function OperatorContact({ contact }: { contact: string }): ReactNode {
  const { t } = useTranslation('help', { keyPrefix: 'contact' });

  return (
    <Slip>
      <Text variant="heading">{t('title')}</Text>
      <Text selectable>{contact || t('none')}</Text>
      {contactLinks(contact).map(({ kind, url }) => (
        <Button key={kind} icon={ICONS[kind]} label={t(kind)} onPress={() => openLink(url)} />
      ))}
    </Slip>
  );
}
