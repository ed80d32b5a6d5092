/** Enough for a code that fills a third of a screenshot, and it bounds the search's time. */
const SIDE = 1000;

/** The text of the QR code in a stored photo, if it shows one. */
export async function readQrCode(photo: Buffer): Promise<string | undefined> {
  const [{ default: sharp }, { default: jsQR }] = await Promise.all([
    import('sharp'),
    import('jsqr'),
  ]);
  const { data, info } = await sharp(photo)
    .resize(SIDE, SIDE, { fit: 'inside', withoutEnlargement: true })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
