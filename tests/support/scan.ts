import jsQR from 'jsqr';
import type { Locator } from 'playwright-core';
import sharp from 'sharp';

/** What a camera reads from a QR code on the screen. */
export async function scan(code: Locator): Promise<string | undefined> {
  const picture = sharp(await code.first().screenshot()).resize(600);
  const { data, info } = await picture.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
