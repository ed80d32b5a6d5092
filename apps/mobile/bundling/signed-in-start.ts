import { activeClient } from '@/market/session/active-client';
import { firstScreenOf } from '@/market/session/first-tab';
import './market-routes';

/** Points the address at the person's first tab, which saves drawing two redirects to it. */
export function openAtFirstTab(): void {
  const user = ['/', '/start'].includes(location.pathname) ? activeClient()?.user : undefined;
  if (user) history.replaceState(null, '', firstScreenOf(user));
}
