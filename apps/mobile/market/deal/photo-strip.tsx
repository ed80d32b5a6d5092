import type { PhotoSize } from '@junk-market/domain';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '@/market/session/client';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Columns, Grid } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { Touchable } from '@/ui/touchable';

interface StoredPhotoProps extends Pick<ComponentProps<typeof Photo>, 'size'> {
  /** The id of the request that the photo belongs to, or the scope of its chat. */
  scope: string;
  photoId: string | undefined;
  label?: string;
  /** Through the console, since an operator is not in the photo's audience. */
  asOperator?: boolean;
}

function StoredPhoto(props: StoredPhotoProps): ReactNode {
  const { scope, photoId, size, label = '', asOperator } = props;
  const client = useClient();
  const download: PhotoSize = size === 'whole' ? 'full' : 'thumb';
  const sourceOf = (id: string) =>
    asOperator
      ? client.imageSource(`/api/operator/photos/${scope}/${id}/${download}`)
      : client.photoSource(scope, id, download);
  const source = photoId ? sourceOf(photoId) : undefined;
  return <Photo uri={source?.uri} cookie={source?.headers.Cookie} label={label} size={size} />;
}

/** The small picture that leads a row. */
export function RequestThumb(props: Pick<StoredPhotoProps, 'scope' | 'photoId'>): ReactNode {
  return <StoredPhoto {...props} size="thumb" />;
}

/** One thumbnail, which opens the full picture. */
export function SinglePhoto(props: Omit<StoredPhotoProps, 'size'> & { label: string }): ReactNode {
  const { label, ...photo } = props;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={label} onPress={() => setOpen(true)}>
        <StoredPhoto {...photo} />
      </Touchable>
      {isOpen && (
        <Dialog visible title={label} onClose={() => setOpen(false)}>
          <StoredPhoto {...props} size="whole" />
        </Dialog>
      )}
    </>
  );
}

interface PhotoStripProps extends Pick<StoredPhotoProps, 'scope' | 'asOperator'> {
  photoIds: readonly string[];
}

/** Thumbnails. A full picture is downloaded only when it is opened. */
export function PhotoStrip({ photoIds, ...album }: PhotoStripProps): ReactNode {
  const { t } = useTranslation('job');
  const [shown, setShown] = useState<number>();
  const total = photoIds.length;
  const nameAt = (index: number) => t('photos.numbered', { number: index + 1, total });
  const turn = (by: number) => setShown((index = 0) => (index + by + total) % total);
  if (total === 0) return null;
  return (
    <>
      <Grid of="photos" label={t('photos.title')}>
        {photoIds.map((photoId, index) => (
          <Touchable key={photoId} aria-label={nameAt(index)} onPress={() => setShown(index)}>
            <StoredPhoto {...album} photoId={photoId} />
          </Touchable>
        ))}
      </Grid>
      {shown !== undefined && (
        <Dialog visible title={nameAt(shown)} onClose={() => setShown(undefined)}>
          <StoredPhoto {...album} photoId={photoIds[shown]} size="whole" label={nameAt(shown)} />
          {total > 1 && (
            <Columns>
              <Button label={t('photos.previous')} onPress={() => turn(-1)} />
              <Button label={t('photos.next')} onPress={() => turn(1)} />
            </Columns>
          )}
        </Dialog>
      )}
    </>
  );
}
