import type { ReactNode } from 'react';
import { AccountGate } from '@/features/account/account-gate';
import { EventNews } from '@/features/inbox/event-news';
import { OnDevice } from '@/features/shell/on-device';
import { SignedIn } from '@/features/shell/signed-in';
import { StackNavigator } from '@/ui/stack-navigator';

export default function MarketLayout(): ReactNode {
  return (
    <SignedIn>
      <AccountGate>
        <OnDevice>
          <StackNavigator />
        </OnDevice>
        <EventNews />
      </AccountGate>
    </SignedIn>
  );
}
