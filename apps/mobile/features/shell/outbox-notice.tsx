import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounced } from '@/market/hooks/debounced';
import { useOutbox } from '@/market/hooks/documents';
import { useOnline } from '@/market/session/client';
import { toast } from '@/ui/announcer';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

const showOutbox = () => router.push('/outbox');

/** What waits and what was refused, at the top of every screen. */
export function OutboxNotice(): ReactNode {
  const { t } = useTranslation('outbox');
  const online = useOnline();
  const entries = useOutbox();
  const refused = entries.findLast(({ refusal }) => refusal);
  const total = entries.filter(({ refusal }) => !refusal).length;
  // With a good signal a message is gone in a moment, and the page should not jump for it.
  const isSlow = useDebounced(total > 0) || !online;
  return (
    <>
      {refused && (
        <Banner
          kind="warning"
          message={t('refusedWhat', { what: t(`command.${refused.command.type}`) })}
        >
          <Button label={t('seeWhy')} onPress={showOutbox} />
        </Banner>
      )}
      {entries.some(({ unsaved }) => unsaved) && <Banner kind="warning" message={t('unsaved')} />}
      {total > 0 && isSlow && (
        <Button icon={CloudUpload} label={t('count', { total })} onPress={showOutbox} />
      )}
    </>
  );
}

/** Says a refusal as it comes, since the notice may be scrolled out of view. */
export function useRefusalNews(): void {
  const { t } = useTranslation('outbox');
  const refused = useOutbox().filter(({ refusal }) => refusal);
  const toldOf = useRef(refused.length);
  useEffect(() => {
    const news = refused.slice(toldOf.current).at(-1);
    if (news) toast(t('refusedWhat', { what: t(`command.${news.command.type}`) }), CircleAlert);
    toldOf.current = refused.length;
  });
}
