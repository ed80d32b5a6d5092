import { useEffect, useState } from 'react';
import { randomId } from '../random';
import { capturePhotos } from './capture';
import { photoStore } from './store';
import type { PhotoRequest, PickResult } from './types';

export type { PhotoRequest, PickResult, Unreadable } from './types';

/** Takes photos as shrunk JPEGs, and keeps them on the device until they are discarded. */
export async function pickPhotos(accountId: string, request: PhotoRequest): Promise<PickResult> {
  const captured = await capturePhotos(request);
  if (captured.status !== 'picked') return captured;
  const keep = async (jpeg: ArrayBuffer) => {
    const photoId = randomId();
    await photoStore(accountId).put(photoId, jpeg);
    return photoId;
  };
  try {
    const photoIds = await Promise.all(captured.jpegs.map(keep));
    return { status: 'picked', photoIds, unreadable: captured.unreadable };
  } catch {
    return { status: 'failed', cause: 'no-room' };
  }
}

/** A stored photo as a body that axios sends with progress. Undefined when it is gone. */
export function readPhoto(accountId: string, photoId: string): Promise<ArrayBuffer | undefined> {
  return photoStore(accountId).read(photoId);
}

export function discardPhoto(accountId: string, photoId: string): Promise<void> {
  return photoStore(accountId).remove(photoId);
}

/** An address for `ImageView` to show a stored photo from. Undefined while loading, or if it is gone. */
export function useStoredPhoto(accountId: string, photoId: string): string | undefined {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    let current = true;
    const showing = photoStore(accountId)
      .show(photoId)
      .catch(() => undefined);
    void showing.then((shown) => current && setUri(shown?.uri));
    return () => {
      current = false;
      void showing.then((shown) => shown?.release());
    };
  }, [accountId, photoId]);
  return uri;
}
