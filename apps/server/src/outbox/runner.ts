import { HOUR } from '@junk-market/domain';
import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import { atMost } from '../at-most';
import { GRACE_MS } from '../records/next-record';
import type { Debt } from '../records/record';

/** `later` asks to be called again after a growing wait. So does throwing, which is also logged. */
export type Settle = (debt: Debt, id: string) => Promise<'later' | undefined>;

type Outcome = 'done' | Pick<Debt, 'dueAt' | 'attempts'>;

/**
 * Runs debts, and remembers how each went until the next commit of its record writes that down.
 * Forgetting is safe: the debt is merely run again.
 */
export class Debts {
  private readonly running = new Map<string, Promise<void>>();
  private readonly outcomes = new LRUCache<string, Outcome>(atMost(50_000));

  constructor(
    private readonly settle: Settle,
    private readonly now: () => number,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** The debts that are left, with their next tries. Each is the same object unless it has been tried. */
  remaining(debts: readonly Debt[]): Debt[] {
    return debts.flatMap((debt) => {
      const outcome = this.outcomes.peek(debt.key);
      if (outcome === 'done') return [];
      return outcome && outcome.attempts > debt.attempts ? { ...debt, ...outcome } : debt;
    });
  }

  start(debt: Debt, id: string): void {
    if (this.running.has(debt.key) || this.outcomes.get(debt.key) === 'done') return;
    this.running.set(
      debt.key,
      this.run(debt, id).finally(() => this.running.delete(debt.key)),
    );
  }

  get busy(): boolean {
    return this.running.size > 0;
  }

  async idle(): Promise<void> {
    while (this.busy) await Promise.all(this.running.values());
  }

  private async run(debt: Debt, id: string): Promise<void> {
    const result = await this.settle(debt, id).catch((err: unknown) => {
      this.log.error(
        { err, effect: debt.effect.kind, attempts: debt.attempts + 1 },
        'Owed work failed, and will be tried again',
      );
      return 'later' as const;
    });
    const wait = Math.min(GRACE_MS * 2 ** debt.attempts, HOUR);
    this.outcomes.set(
      debt.key,
      result === 'later' ? { dueAt: this.now() + wait, attempts: debt.attempts + 1 } : 'done',
    );
  }
}
