import sharp from 'sharp';

export const plainPicture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'olive' } });

/** For tests that need many photos, and none in particular. */
export const SMALL_PHOTO = await plainPicture(32, 24).jpeg().toBuffer();
