import { awaitOwnNews, fetchChanges } from './changes';
import type { Connection } from './connection';
import type { Clock } from './environment';
import { backoffMs } from './http';
import type { Replica } from './replica';

/** Keeps the replica up to date, and decides whether the app is online. */
export class Sync {
  private running: AbortController | undefined;

  constructor(
    private readonly connection: Connection,
    private readonly replica: Replica,
    private readonly clock: Clock,
  ) {
    connection.closed.addEventListener('abort', () => this.stop());
  }

  /** Also restarts: after a sleep or a change of network, a held poll may be dead without knowing. */
  start(): Promise<void> {
    this.stop();
    this.running = new AbortController();
    const { signal } = this.running;
    return new Promise(
      (firstTryOver) => void this.follow(signal, firstTryOver).finally(firstTryOver),
    );
  }

  /** Another request has had no answer, so the poll that is held may be dead too. */
  recheck(): void {
    if (this.running) void this.start();
  }

  stop(): void {
    this.running?.abort();
    this.running = undefined;
  }

  /** Fetches what has changed, without waiting for more. Resolves to whether it could. */
  async catchUp(signal: AbortSignal = this.connection.closed): Promise<boolean> {
    const reached =
      (await this.connection.refreshConfig(signal)) && (await this.pull(false, signal));
    if (reached) this.connection.update({ network: 'online' });
    return !!reached;
  }

  private async follow(signal: AbortSignal, firstTryOver: () => void): Promise<void> {
    let failures = 0;
    while (
      !signal.aborted &&
      this.connection.status.session === 'active' &&
      this.connection.isCurrent()
    ) {
      const reached = await this.catchUp(signal);
      if (!reached && !signal.aborted) this.connection.update({ network: 'offline' });
      firstTryOver();
      if (reached) while (await this.awaitChanges(signal)) failures = 0;
      await this.clock.sleep(backoffMs(failures++), signal);
    }
  }

  /** On the road, the whole feed would send each of a collector's own pings back to them. */
  private async awaitChanges(signal: AbortSignal): Promise<boolean> {
    const since = this.replica.cursorFor(this.epoch(), this.connection.now());
    if (since === undefined || !this.allPingsAreOwn()) return this.pull(true, signal);
    const waited = await awaitOwnNews(this.connection, { since, signal });
    return waited && this.pull(false, signal);
  }

  private allPingsAreOwn(): boolean {
    const journeys = this.replica.cache
      .ofType('request')
      .filter(({ stage }) => stage === 'travelling');
    const { userId } = this.connection.session;
    return journeys.length > 0 && journeys.every(({ buyer }) => buyer?.id === userId);
  }

  /** A sign-in starts one too: a database that forgot its user cannot say what they have lost. */
  private epoch(): string {
    const { status, session } = this.connection;
    return `${status.config?.epoch} ${session.signedInAt}`;
  }

  private async pull(wait: boolean, signal: AbortSignal): Promise<boolean> {
    const epoch = this.epoch();
    const since = this.replica.cursorFor(epoch, this.connection.now());
    const afresh = since === undefined;
    const changes = await fetchChanges(this.connection, { since, wait: wait && !afresh, signal });
    if (!changes || signal.aborted) return false;
    // Another pull may have moved the cursor, and this page could bring back what that one removed.
    const overtaken = this.replica.cursorFor(epoch, this.connection.now()) !== since;
    if (overtaken || this.epoch() !== epoch) return this.pull(false, signal);
    this.replica.advance(changes, { epoch, at: this.connection.now(), afresh });
    return changes.more ? this.pull(false, signal) : true;
  }
}
