import { useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Nobody reads a new button and decides to press it in less time than this. */
const QUICK_MS = 500;
const SAME_SPOT = 40;

interface Tap {
  x: number;
  y: number;
  at: number;
  control: object;
}

/** What a press's event holds, on a phone or in a browser. A key or a screen reader gives no point. */
interface Press {
  pageX?: number;
  pageY?: number;
  /** A browser's count of clicks in a row. It is 0 for a click that no pointer made. */
  detail?: number;
}

let lastTap: Tap | undefined;
let byMouse = false;

/** Notes the kind of pointer, since Safari's click calls every one a mouse. */
export function notePointer({ nativeEvent }: { nativeEvent: { pointerType: string } }): void {
  byMouse = nativeEvent.pointerType === 'mouse';
}

/**
 * Tells whether a press is the second half of a double tap, which would land on whatever the first
 * half brought up. A control that `repeats` takes any number of taps that began on it.
 */
export function useIsSecondTap(repeats: boolean): (event?: GestureResponderEvent) => boolean {
  const [control] = useState(() => ({ appearedAt: performance.now() }));
  return (event) => {
    const { pageX: x, pageY: y, detail }: Press = event?.nativeEvent ?? {};
    if (x === undefined || y === undefined || detail === 0) return false;
    const [before, at] = [lastTap, performance.now()];
    // The system counts a mouse's clicks, at the speed that its owner has set.
    const isSecond =
      !!before &&
      (byMouse
        ? (detail ?? 1) > 1
        : Math.hypot(x - before.x, y - before.y) < SAME_SPOT &&
          at - Math.max(before.at, control.appearedAt) < QUICK_MS);
    const ignored = isSecond && !(repeats && before.control === control);
    lastTap = { x, y, at, control: ignored ? before.control : control };
    return ignored;
  };
}
