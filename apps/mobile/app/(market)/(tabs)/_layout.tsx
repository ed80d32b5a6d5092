import type { ReactNode } from 'react';
import { UnlessDeleting } from '@/features/account/deleting-screen';
import { RoleTabs } from '@/features/shell/role-tabs';

export default function TabsLayout(): ReactNode {
  return (
    <UnlessDeleting>
      <RoleTabs />
    </UnlessDeleting>
  );
}
