import type { Job } from '@junk-market/client';
import { can, type Place } from '@junk-market/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatField } from '@/market/fields/flat-field';
import { useClient, useUser } from '@/market/session/client';
import { CommandDialog } from '@/market/widgets/command-button';
import { toast } from '@/ui/announcer';
import { Button } from '@/ui/button';

export function CorrectAddress({ job: { request, address } }: { job: Job }): ReactNode {
  const { t } = useTranslation('doorstep', { keyPrefix: 'flat' });
  const client = useClient();
  const { savedAddresses } = useUser();
  const [details, setDetails] = useState<string>();
  if (!address) return null;

  const isHere = ({ lat, lng }: Place) => lat === address.lat && lng === address.lng;
  // Otherwise the next request would start with the same mistake.
  const correctSaved = () => {
    toast(t('saved'));
    void client.send('updateProfile', {
      savedAddresses: savedAddresses.map((saved) =>
        isHere(saved.place) ? { ...saved, place: { ...saved.place, details } } : saved,
      ),
    });
  };
  return (
    <>
      {can(request, 'seller', 'correctAddress') && (
        <Button
          variant="quiet"
          icon={Pencil}
          label={t(address.details ? 'correct' : 'add')}
          onPress={() => setDetails(address.details ?? '')}
        />
      )}
      {details !== undefined && (
        <CommandDialog
          command="correctAddress"
          input={{ requestId: request.requestId, details }}
          title={t('title')}
          confirm={{ label: t('save') }}
          onDone={correctSaved}
          onClose={() => setDetails(undefined)}
        >
          <FlatField value={details} onChange={setDetails} />
        </CommandDialog>
      )}
    </>
  );
}
