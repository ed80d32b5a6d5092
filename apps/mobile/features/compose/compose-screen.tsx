import { can } from '@junk-market/domain';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteId } from '@/market/deal/job-gate';
import { useRequestDrafts } from '@/market/drafts/request-drafts';
import { useJob } from '@/market/hooks/documents';
import { useUser } from '@/market/session/client';
import { toast } from '@/ui/announcer';
import { Button } from '@/ui/button';
import { goBack, Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { blankDraft, type ChangeDraft, draftOfJob } from './draft';
import { RequestForm } from './request-form';

export function ComposeScreen(): ReactNode {
  const id = useRouteId();
  return <Composer key={id} id={id} />;
}

function Composer({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('compose');
  const job = useJob(id);
  const [latestAddress] = useUser().savedAddresses;
  const { drafts, unsaved, change, discard } = useRequestDrafts();
  // Nothing is stored before the first change, so that a look at the form leaves no draft behind.
  const [start] = useState(() => drafts[id] ?? (job ? draftOfJob(job) : blankDraft(latestAddress)));
  const draft = drafts[id] ?? start;
  const finished = useRef(false);

  const onChange: ChangeDraft = (update) => {
    if (!finished.current) change(id, (stored = start) => ({ ...stored, ...update(stored) }));
  };
  const leave = () => (draft.isEdit ? goBack(`/request/${id}`) : router.dismissTo('/home'));
  const finish = (message?: string) => {
    if (finished.current) return;
    finished.current = true;
    if (message) toast(message);
    leave();
    discard(id);
  };
  const onSent = () => finish(t(draft.isEdit ? 'changesSaved' : 'published'));

  // The feed brings the request even when the reply to Publish was lost.
  const published = job !== undefined && !draft.isEdit;
  const onPublished = useEffectEvent(onSent);
  useEffect(() => {
    if (published) onPublished();
  }, [published]);

  if (job && draft.isEdit && !can(job.request, job.role, 'edit')) return <Locked id={id} />;
  return (
    <RequestForm
      requestId={id}
      draft={draft}
      unsaved={unsaved}
      onChange={onChange}
      onSent={onSent}
      onDiscard={() => finish()}
      onSaveDraft={() => {
        onChange(() => ({}));
        toast(t('draftSaved'));
        leave();
      }}
    />
  );
}

function Locked({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('compose');
  const open = () => router.dismissTo(`/request/${id}`);
  return (
    <Screen
      title={t('editTitle')}
      back="/home"
      actions={<Button variant="primary" label={t('locked.open')} onPress={open} />}
    >
      <EmptyState icon={Lock} title={t('locked.title')} message={t('locked.message')} />
    </Screen>
  );
}
