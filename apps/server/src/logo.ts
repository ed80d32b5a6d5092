import { logoUrlOf, type Site } from '@junk-market/domain';
import type { Attachment, Store } from './store/store';

/** A launcher may cut a maskable icon to a circle, so the logo fills less of it. */
const ICONS = {
  'icon-192.png': { side: 192, share: 1 },
  'icon-512.png': { side: 512, share: 1 },
  'maskable-192.png': { side: 192, share: 0.7 },
  'maskable-512.png': { side: 512, share: 0.7 },
};
export type IconName = keyof typeof ICONS;
export const ICON_NAMES = Object.keys(ICONS) as IconName[];

const documentOf = (logoId: string) => `logo:${logoId}`;

/** The logo, or else the app's own icon. */
export function iconUrl({ logoId }: Site, name: IconName): string {
  return logoId ? logoUrlOf(logoId, name) : `/icons/${name}`;
}

async function drawIcon(picture: Buffer, name: IconName): Promise<Attachment> {
  const { default: sharp } = await import('sharp');
  const { side, share } = ICONS[name];
  const edge = Math.round((side * (1 - share)) / 2);
  const data = await sharp(picture)
    .resize(side - 2 * edge, side - 2 * edge, { fit: 'contain', background: 'white' })
    .extend({ top: edge, bottom: edge, left: edge, right: edge, background: 'white' })
    .png({ palette: true, effort: 3 })
    .toBuffer();
  return { contentType: 'image/png', data };
}

/** The logo is the market's, so it is kept apart from the photo of whoever uploaded it. */
export async function storeLogo(store: Store, logoId: string, picture: Buffer): Promise<void> {
  const icons = ICON_NAMES.map(async (name) => [name, await drawIcon(picture, name)] as const);
  await store.createWithAttachments(
    { _id: documentOf(logoId), type: 'logo', version: 1, audience: [] },
    Object.fromEntries(await Promise.all(icons)),
  );
}

export function removeLogo(store: Store, logoId: string): Promise<void> {
  return store.remove([documentOf(logoId)]);
}

export async function readIcon(
  store: Store,
  { logoId }: Site,
  name: IconName,
): Promise<Attachment | undefined> {
  return logoId ? store.getAttachment(documentOf(logoId), name) : undefined;
}
