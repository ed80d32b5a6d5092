import { storedSession } from '@junk-market/client/session';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { environment } from '@/market/session/environment';

export function RootRedirect(): ReactNode {
  return <Redirect href={storedSession(environment) ? '/start' : '/sign-in'} />;
}
