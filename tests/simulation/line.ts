const NEVER = () => new Promise(() => {});

/** What joins one life of a server to the database and the services. A crash cuts it for good. */
export class Line {
  private isCut = false;

  constructor(
    private readonly world,
    private readonly onCrash,
  ) {}

  async read(work, failure) {
    await this.travel();
    if (this.world.strikes('failedCall')) throw failure();
    const result = await work();
    await this.travel();
    return result;
  }

  /** When it fails, the write may have been done, may never be, or may be yet to land. */
  async write(work, failure) {
    const { world } = this;
    await this.travel();
    if (world.strikes('failedCall')) throw failure();
    if (world.strikes('lateWrite')) {
      world.clock.after(world.dice.below(15_000), work);
      throw failure();
    }
    const result = await work();
    if (world.strikes('crash')) this.crash();
    await this.travel();
    if (world.strikes('lostAnswer')) throw failure();
    return result;
  }

  crash() {
    if (!this.isCut) this.onCrash();
    this.isCut = true;
  }

  private async travel() {
    await this.world.clock.sleep(this.world.latency());
    if (this.isCut) await NEVER();
  }
}
