import { useState } from 'react';
import type { Press } from './press';
import { useStable } from './stable';

/** Safari lacks this, and opens a keyboard or a file chooser only within the tap itself. */
const canWait = 'scheduler' in globalThis;

/**
 * A quick tap is over before the pressed look is drawn, and on a cheap phone the action may then
 * hold the page for a long while. So the look is painted first, and the action runs a frame later.
 */
export function usePress(action: () => void): Press {
  const [pending, setPending] = useState(false);
  const latestAction = useStable(action);
  const act = () => {
    latestAction();
    setPending(false);
  };
  return {
    pending,
    press({ nativeEvent }) {
      const byFinger = 'pointerType' in nativeEvent && nativeEvent.pointerType === 'touch';
      if (!byFinger || !canWait) return action();
      setPending(true);
      requestAnimationFrame(() => setTimeout(act));
    },
  };
}
