import { forgetSharedFiles } from './files';
import { photoShelf } from './photos/shelf';
import { forgetPictures } from './picture';
import { clearDeliveredPushes } from './push';
import { accountStore } from './storage';

/** Removes all that the device holds of an account. A part that fails does not spare the rest. */
export async function wipeAccount(accountId: string): Promise<void> {
  accountStore(accountId).clear();
  await Promise.allSettled([
    photoShelf(accountId).clear(),
    forgetPictures(),
    forgetSharedFiles(),
    clearDeliveredPushes(),
  ]);
}
