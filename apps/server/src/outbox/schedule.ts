import { DAY, dayKey, HOUR, index } from '@junk-market/domain';
import { SCHEDULE_ID, type ScheduleMark } from '../installation';
import type { Entry } from '../records/record';
import type { Store } from '../store/store';

export interface Due {
  type: string;
  id: string;
  dueAt: number;
}

interface FollowedDay {
  start: number;
  cursor: string | undefined;
  followedSince: number;
}

/** This server's copy of the `due` indexes, from the oldest unfinished day up to today. */
export class Schedule {
  private readonly days: FollowedDay[] = [];
  private readonly entries = new Map<string, Due>();

  private readAt: number | undefined;

  constructor(private readonly store: Store) {}

  /** Reads what has changed, and gives the records that may be due. */
  async dueAt(now: number): Promise<Due[]> {
    await this.followUpTo(now);
    for (const day of this.days) await this.read(day);
    await this.dropFinishedDay(now);
    this.readAt = now;
    return [...this.entries.values()].filter(({ dueAt }) => dueAt <= now);
  }

  /** Everything that fell due before this instant is known to be done. Undefined until first read. */
  get doneUntil(): number | undefined {
    const { readAt, entries } = this;
    return readAt && [...entries.values()].reduce((at, { dueAt }) => Math.min(at, dueAt), readAt);
  }

  /** A record that has moved to a later time comes back through that day's index. */
  visited({ type, id }: Due, nextDueAt: number | undefined, now: number): void {
    if (nextDueAt === undefined || dayKey(nextDueAt) > dayKey(now))
      this.entries.delete(`${type}:${id}`);
    else this.entries.set(`${type}:${id}`, { type, id, dueAt: nextDueAt });
  }

  private async followUpTo(now: number): Promise<void> {
    const last = this.days.at(-1);
    const from = last
      ? last.start + DAY
      : ((await this.store.get<ScheduleMark>(SCHEDULE_ID))?.clearedUntil ?? now);
    for (let start = from - (from % DAY); start <= now; start += DAY) {
      this.days.push({ start, cursor: undefined, followedSince: now });
    }
  }

  private async read(day: FollowedDay): Promise<void> {
    for (let more = true; more; ) {
      const page = await this.store.changes<Entry<unknown>>([index.due(dayKey(day.start))], {
        since: day.cursor,
      });
      for (const { _id, type, id, dueAt } of page.documents) {
        if (dueAt !== undefined) this.entries.set(_id, { type, id, dueAt });
      }
      day.cursor = page.cursor;
      more = page.more;
    }
  }

  // Indexes lag and clocks differ, so a day is left only well after it has been seen empty.
  private async dropFinishedDay(now: number): Promise<void> {
    const [oldest] = this.days;
    if (!oldest || now < oldest.start + DAY + HOUR || now < oldest.followedSince + HOUR) return;
    const clearedUntil = oldest.start + DAY;
    if ([...this.entries.values()].some(({ dueAt }) => dueAt < clearedUntil)) return;
    const mark: ScheduleMark = {
      _id: SCHEDULE_ID,
      type: 'schedule',
      version: clearedUntil / DAY,
      audience: [],
      clearedUntil,
    };
    await this.store.putNewer([mark]);
    this.days.shift();
  }
}
