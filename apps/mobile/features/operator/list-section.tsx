import { Children, type ReactNode } from 'react';
import { Section } from '@/ui/layout';
import { Paged } from '@/ui/paging';
import { Text } from '@/ui/text';

interface ListSectionProps {
  title: string;
  /** Said when there are no children. Without it, an empty section is left out. */
  empty?: string;
  children: ReactNode;
}

export function ListSection({ title, empty, children }: ListSectionProps): ReactNode {
  const filled = Children.toArray(children).length > 0;
  if (!filled && !empty) return null;
  return (
    <Section title={title}>
      {filled ? <Paged pageSize={25}>{children}</Paged> : <Text tone="faded">{empty}</Text>}
    </Section>
  );
}
