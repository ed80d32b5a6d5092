import { workingAreaOf } from '@junk-market/client';
import type { Preferences, Refusal } from '@junk-market/domain';
import { useRef, useState } from 'react';
import { useUser } from '@/market/session/client';
import { useCommand } from './command';

type Change = Partial<Preferences>;

export interface PreferenceControls {
  /** What is saved, with the changes that are still on their way. */
  preferences: Preferences;
  change(part: Change): void;
  /** Why the last change was taken back. */
  refusal: Refusal | undefined;
}

/** For switches and steppers, which answer at once and save without a button. */
export function usePreferences(): PreferenceControls {
  const user = useUser();
  const { send, refusal } = useCommand('updateProfile');
  const [shown, setShown] = useState<Change>();
  const queue = useRef<{ waiting?: Change; sending?: boolean }>({}).current;
  // One command is sent at a time, to keep taps in order. Changes made meanwhile go together.
  const change = async (part: Change) => {
    setShown((last) => ({ ...last, ...part }));
    queue.waiting = { ...queue.waiting, ...part };
    if (queue.sending) return;
    queue.sending = true;
    while (queue.waiting) {
      const next: Change = queue.waiting;
      queue.waiting = undefined;
      await send(next);
    }
    queue.sending = false;
    setShown(undefined);
  };
  return { preferences: { ...user, area: workingAreaOf(user), ...shown }, change, refusal };
}
