import { z } from 'zod';
import { discardPhoto } from '@/platform/photos';

/** The photos of a form, as its draft keeps them. */
export const pickedPhotosSchema = z.array(z.object({ id: z.string(), uploaded: z.boolean() }));
export type PickedPhoto = z.infer<typeof pickedPhotosSchema>[number];

/** Takes a function, because an upload ends long after the render that began it. */
export type ChangePhotos = (update: (photos: PickedPhoto[]) => PickedPhoto[]) => void;

export function allUploaded(photos: readonly PickedPhoto[]): boolean {
  return photos.every(({ uploaded }) => uploaded);
}

/**
 * The server drops photos that nothing uses, and names only the first that it misses. That one and
 * those taken after it are sent again from the device's copies.
 */
export function markMissing(photos: readonly PickedPhoto[], id: string | undefined): PickedPhoto[] {
  const first = photos.findIndex((photo) => photo.id === id);
  return photos.map((photo, at) => (at < first ? photo : { ...photo, uploaded: false }));
}

/** Frees the device's copies, once their form has been sent or thrown away. */
export function forgetPhotos(userId: string, photos: readonly PickedPhoto[]): void {
  void Promise.allSettled(photos.map(({ id }) => discardPhoto(userId, id)));
}
