import { awaitOwnNews, fetchChanges, fetchEverything } from './changes';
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

  /** Also restarts, since a long poll can drop unnoticed when the device sleeps or changes network. */
  start(): Promise<void> {
    this.stop();
    this.running = new AbortController();
    const { signal } = this.running;
    return new Promise(
      (firstTryOver) => void this.follow(signal, firstTryOver).finally(firstTryOver),
    );
  }

  /** Restarts after another request got no answer, since the long poll may have dropped too. */
  recheck(): void {
    if (this.running) void this.start();
  }

  stop(): void {
    this.running?.abort();
    this.running = undefined;
  }

  /** Fetches what has changed, without waiting for more. Resolves to whether the server answered. */
  async catchUp(signal: AbortSignal = this.connection.closed): Promise<boolean> {
    if (!(await this.connection.refreshConfig(signal))) return false;
    const reached = this.mustUpdate() || (await this.pull(false, signal));
    if (reached) this.connection.update({ network: 'online' });
    return reached;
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
      if (reached && this.mustUpdate()) return;
      if (reached) while (await this.awaitChanges(signal)) failures = 0;
      await this.clock.sleep(backoffMs(failures++), signal);
    }
  }

  private mustUpdate(): boolean {
    return this.connection.status.update === 'required';
  }

  /** A travelling collector waits on their own channel, or each ping would come back to them. */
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

  /**
   * The replica is fetched afresh whenever this changes: after a restore; after a sign-in, since the
   * database may have forgotten the user's removals; and after an update of the app, since the
   * earlier version may have skipped documents or fields.
   */
  private epoch(): string {
    const { status, session, appVersion } = this.connection;
    return `${status.config?.epoch} ${session.signedInAt} ${appVersion}`;
  }

  private async pull(wait: boolean, signal: AbortSignal): Promise<boolean> {
    const epoch = this.epoch();
    const since = this.replica.cursorFor(epoch, this.connection.now());
    const afresh = since === undefined;
    const changes = await (afresh
      ? fetchEverything(this.connection, signal)
      : fetchChanges(this.connection, { since, wait, signal }));
    if (!changes || signal.aborted) return false;
    // Another pull may have moved the cursor, and this page could bring back what that one removed.
    const overtaken = this.replica.cursorFor(epoch, this.connection.now()) !== since;
    if (overtaken || this.epoch() !== epoch) return this.pull(false, signal);
    this.replica.advance(changes, { epoch, at: this.connection.now(), afresh });
    return changes.more ? this.pull(false, signal) : true;
  }
}
