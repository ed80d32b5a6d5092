import { MINUTE } from '@junk-market/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/ui/text';
import { ApprovalActions } from './approval';
import { ListSection } from './list-section';
import { PersonSlip } from './person-slip';
import { Loaded, useView } from './view';

const SHOWN = 3;

/** The collectors who have waited longest for approval. Nothing is drawn while none waits. */
export function Applicants(): ReactNode {
  const { t } = useTranslation('operator', { keyPrefix: 'approval' });
  const view = useView('people', { list: 'waiting', text: '' }, MINUTE);
  if (view.isPending) return null;
  return (
    <Loaded view={view}>
      {({ rows }) => (
        <ListSection title={t('waiting')}>
          {rows.slice(0, SHOWN).map((person) => (
            <PersonSlip key={person.card.id} person={person}>
              <ApprovalActions person={person} />
            </PersonSlip>
          ))}
          {rows.length > SHOWN && <Text tone="faded">{t('others')}</Text>}
        </ListSection>
      )}
    </Loaded>
  );
}
