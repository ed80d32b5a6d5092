import {
  type AccountCommand,
  documentId,
  ok,
  PROFILE_PHOTOS,
  type Result,
  refuse,
  transferSchemeOf,
} from '@junk-market/domain';
import { idInCode } from '@junk-market/domain/transfer/codes';
import { parseTransferId } from '@junk-market/domain/transfer/ids';
import type { Market } from '../market';
import { missingPhoto } from './photos';
import { readQrCode } from './read-qr-code';

/** The id that a command gives, typed or in a picture. A picture without one is still a code. */
export async function transferIdIn(
  market: Market,
  ownerId: string,
  command: AccountCommand,
): Promise<Result<string | undefined>> {
  const scheme = transferSchemeOf(market.settings.CURRENCY);
  if (command.type === 'setTransferId') {
    const parsed = scheme
      ? parseTransferId(scheme, command.transferId)
      : refuse('noTransferScheme');
    return parsed.ok ? parsed : { ...parsed, field: 'transferId' };
  }
  if (command.type !== 'setPaymentCode' || !command.photoId) return ok(undefined);
  const missing = await missingPhoto(market, { scope: PROFILE_PHOTOS, ownerId }, [command.photoId]);
  if (missing || !scheme) return missing ?? ok(undefined);
  const photo = documentId.photo(PROFILE_PHOTOS, command.photoId);
  const picture = await market.store.getAttachment(photo, 'full');
  const text = picture && (await readQrCode(picture.data));
  const parsed = parseTransferId(scheme, (text && idInCode(scheme, text)) ?? '');
  return parsed.ok ? parsed : ok(undefined);
}
