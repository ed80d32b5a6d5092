import { addDays, wallClock } from './calendar';
import {
  type LocalWindow,
  type PickupWindow,
  spanAtOffset,
  utcOffsetOf,
  windowFault,
} from './window';

const PARTS_OF_DAY = [
  { part: 'morning', windowStart: '09:00', windowEnd: '12:00' },
  { part: 'afternoon', windowStart: '13:00', windowEnd: '17:00' },
  { part: 'evening', windowStart: '17:00', windowEnd: '19:00' },
] as const;

const DAYS = ['today', 'tomorrow'] as const;

type PartOfDay = (typeof PARTS_OF_DAY)[number]['part'];

export interface WindowPreset {
  name: `${(typeof DAYS)[number]}.${PartOfDay}`;
  part: PartOfDay;
  window: LocalWindow;
}

/** The parts of today and tomorrow that can still be asked for, by the pickup place's clock. */
export function windowPresets(now: number, utcOffsetMinutes: number): WindowPreset[] {
  const { date } = wallClock(now, utcOffsetMinutes);
  return DAYS.flatMap((day, daysAhead) =>
    PARTS_OF_DAY.map(({ part, ...times }) => ({
      name: `${day}.${part}` as const,
      part,
      window: { pickupDate: addDays(date, daysAhead), ...times },
    })),
  ).filter(({ window }) => !windowFault(spanAtOffset(window, utcOffsetMinutes), now));
}

/** The same window if it can still be asked for, or else the same hours on the first day that can. */
export function nextFittingWindow(previous: PickupWindow, now: number): LocalWindow {
  const offset = utcOffsetOf(previous);
  const { windowStart, windowEnd } = previous;
  const today = wallClock(now, offset).date;
  const on = (pickupDate: string): LocalWindow => ({ pickupDate, windowStart, windowEnd });
  return (
    [previous.pickupDate, today, addDays(today, 1)]
      .map(on)
      .find((window) => !windowFault(spanAtOffset(window, offset), now)) ?? on(addDays(today, 2))
  );
}

export function isSameWindow(a: LocalWindow, b: LocalWindow): boolean {
  return (
    a.pickupDate === b.pickupDate && a.windowStart === b.windowStart && a.windowEnd === b.windowEnd
  );
}
