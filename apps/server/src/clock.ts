import { MINUTE } from '@junk-market/domain';

/** A smaller step is an ordinary correction. */
const SMALLEST_JUMP = MINUTE;
export const JUMP_BELIEVED_AFTER = 5 * MINUTE;

/**
 * The system's time, except just after a jump. Deadlines cancel deals for good, so until a jump has
 * lasted, this clock goes on from where it was, by the time that the process has been running.
 */
export function steadyClock(
  systemTime: () => number = () => Date.now(),
  uptime: () => number = () => process.uptime() * 1000,
): () => number {
  let offset = systemTime() - uptime();
  let jump: { offset: number; since: number } | undefined;
  return () => {
    const [time, running] = [systemTime(), uptime()];
    const isNear = (other: number) => Math.abs(time - running - other) < SMALLEST_JUMP;
    if (!isNear(offset)) {
      if (!jump || !isNear(jump.offset)) jump = { offset: time - running, since: running };
      if (running - jump.since < JUMP_BELIEVED_AFTER) return Math.round(running + offset);
    }
    offset = time - running;
    jump = undefined;
    return time;
  };
}
