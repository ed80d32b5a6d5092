/** Runs the tasks of one key one after another, so that a server does not race itself. */
export class KeyedMutex {
  private readonly lastOf = new Map<string, Promise<unknown>>();

  async run<T>(key: string, task: () => Promise<T>): Promise<T> {
    const turn = this.lastOf.get(key)?.then(task, task) ?? task();
    this.lastOf.set(key, turn);
    try {
      return await turn;
    } finally {
      if (this.lastOf.get(key) === turn) this.lastOf.delete(key);
    }
  }
}
