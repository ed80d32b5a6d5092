import type { Role } from '@junk-market/domain';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useLanguage } from '@/i18n/language';
import { useDraft } from '@/market/drafts/draft';
import { useSite } from '@/market/hooks/documents';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

const closedSchema = z.array(z.string());

/** The newest of the operators' notices to this role that has not been closed on this device. */
export function Announcements({ to: role }: { to: Role }): ReactNode {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const { announcements = [], language = 'en' } = useSite();
  const { draft: closed = [], save } = useDraft('closedAnnouncements', closedSchema);
  const shown = announcements.find(
    ({ id, to }) => [role, 'both'].includes(to) && !closed.includes(id),
  );
  if (!shown) return null;
  const { texts } = shown;
  const close = () =>
    save(announcements.map(({ id }) => id).filter((id) => id === shown.id || closed.includes(id)));
  return (
    <Banner
      icon={Megaphone}
      title={t('appName')}
      message={texts[code] ?? texts[language] ?? Object.values(texts)[0]}
    >
      <Button label={t('close')} onPress={close} />
    </Banner>
  );
}
