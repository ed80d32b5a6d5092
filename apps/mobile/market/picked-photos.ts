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

/** The server drops photos that nothing uses. Marked so, one is sent again from the device's copy. */
export function markMissing(photos: readonly PickedPhoto[], id: string | undefined): PickedPhoto[] {
  return photos.map((photo) => (photo.id === id ? { id, uploaded: false } : photo));
}

/** Frees the device's copies, once their form has been sent or thrown away. */
export function forgetPhotos(userId: string, photos: readonly PickedPhoto[]): void {
  void Promise.allSettled(photos.map(({ id }) => discardPhoto(userId, id)));
}
