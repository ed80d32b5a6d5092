import type { Refusal } from '@junk-market/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useClient, useOnline } from '@/market/session/client';
import { readPhoto } from '@/platform/photos';
import type { ChangePhotos, PickedPhoto } from './picked-photos';

/** `gone`: the device no longer has its copy. */
export type UploadFailure = Refusal | 'gone';

export interface PhotoUploads {
  sendingId: string | undefined;
  fraction: number;
  failures: Record<string, UploadFailure | undefined>;
  retry(photoId: string): void;
}

/** Sends what is not yet up, one photo at a time, so that a slow line finishes some. */
export function usePhotoUploads(
  scope: string,
  photos: readonly PickedPhoto[],
  onChange: ChangePhotos,
): PhotoUploads {
  const client = useClient();
  const online = useOnline();
  const [fraction, setFraction] = useState(0);
  const [failures, setFailures] = useState<PhotoUploads['failures']>({});
  const waiting = photos.find(({ id, uploaded }) => !uploaded && !failures[id]);
  const sendingId = online ? waiting?.id : undefined;

  const upload = useEffectEvent(async (photoId: string) => {
    const fail = (why: UploadFailure) => setFailures((known) => ({ ...known, [photoId]: why }));
    setFraction(0);
    const body = await readPhoto(client.userId, photoId).catch(() => undefined);
    if (!body) return fail('gone');
    const result = await client.uploadPhoto({ scope, photoId, body, onProgress: setFraction });
    if (!result.ok) return fail(result);
    onChange((all) => all.map((one) => (one.id === photoId ? { ...one, uploaded: true } : one)));
  });
  useEffect(() => {
    if (sendingId) void upload(sendingId);
  }, [sendingId]);
  useEffect(() => {
    if (online) setFailures({});
  }, [online]);

  const retry = (photoId: string) => setFailures((known) => ({ ...known, [photoId]: undefined }));
  return { sendingId, fraction, failures, retry };
}
