import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { unwrap } from '@/market/hooks/server-query';
import { useClient } from '@/market/session/client';
import { MoreButton } from '@/market/widgets/more-button';
import { ListScreen } from '@/ui/list-screen';
import { EmptyState, ErrorState, LoadingState } from '@/ui/states';

import { LogSlip } from './log-slip';
import { ask, CONSOLE_KEY, useRefreshOnFocus } from './view';

export function LogScreen(): ReactNode {
  const { t } = useTranslation('operator');
  const client = useClient();
  const refusalText = useRefusalText();
  useRefreshOnFocus('log');
  const log = useInfiniteQuery({
    queryKey: [CONSOLE_KEY, 'log'],
    queryFn: ({ pageParam }) => unwrap(ask(client, 'log', { month: pageParam })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ earlierMonth }) => earlierMonth,
  });
  const settled = log.error ? (
    <ErrorState message={refusalText(log.error)} onRetry={log.refetch} />
  ) : (
    <EmptyState title={t('log.empty')} />
  );
  return (
    <ListScreen
      singleColumn
      title={t('tabs.log')}
      back="/operator/settings"
      items={log.data?.pages.flatMap(({ rows }) => rows) ?? []}
      keyOf={({ id }) => id}
      renderItem={(row) => <LogSlip row={row} />}
      empty={log.isPending ? <LoadingState /> : settled}
      footer={<MoreButton label={t('log.earlier')} pages={log} />}
      onRefresh={log.refetch}
    />
  );
}
