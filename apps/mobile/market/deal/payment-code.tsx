import { PROFILE_PHOTOS } from '@junk-market/domain';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { forgetPhotos, type PickedPhoto } from '@/market/drafts/picked-photos';
import { PhotoField } from '@/market/fields/photo-field';
import { useCommand } from '@/market/hooks/command';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useClient, useOnline, useUser } from '@/market/session/client';
import { toast } from '@/ui/announcer';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { Photo } from '@/ui/photo';

/** The picture of my own payment QR code: shown, added or removed. */
export function PaymentCode(): ReactNode {
  const { t } = useTranslation(['pickers', 'common']);
  const refusalText = useRefusalText();
  const client = useClient();
  const online = useOnline();
  const { paymentCodePhotoId } = useUser();
  const { send, busy, refusal } = useCommand('setPaymentCode');
  const [photos, setPhotos] = useState<PickedPhoto[]>([]);
  const uploadedId = photos.find(({ uploaded }) => uploaded)?.id;

  const adopt = useEffectEvent(async (photoId: string) => {
    if ((await send({ photoId })).ok) toast(t('paymentCode.saved'));
    forgetPhotos(client.userId, photos);
    setPhotos([]);
  });
  useEffect(() => {
    if (uploadedId) void adopt(uploadedId);
  }, [uploadedId]);

  const code = paymentCodePhotoId && client.photoSource(PROFILE_PHOTOS, paymentCodePhotoId, 'full');
  return (
    <Stack>
      {code ? (
        <>
          <Photo
            size="whole"
            uri={code.uri}
            cookie={code.headers.Cookie}
            label={t('paymentCode.label')}
          />
          <Button
            icon={Trash}
            label={t('paymentCode.remove')}
            busy={busy}
            disabledReason={online ? undefined : t('common:offline')}
            onPress={() => send({ photoId: null })}
          />
        </>
      ) : (
        <PhotoField
          label={t('paymentCode.label')}
          hideLabel
          hint={t('paymentCode.about')}
          scope={PROFILE_PHOTOS}
          limit={1}
          photos={photos}
          onChange={setPhotos}
        />
      )}
      <Banner kind="error" message={refusalText(refusal)} />
    </Stack>
  );
}
