import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { qrSvg } from './qr';

test.each(['https://market.example.org/', 'upi://pay?pa=a@b&pn=मालती&am=12.50', '0'.repeat(600)])(
  'a scanner reads back what was drawn (%#)',
  async (text) => {
    const { data, info } = await sharp(Buffer.from(qrSvg(text)))
      .resize(500)
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe(text);
  },
);
